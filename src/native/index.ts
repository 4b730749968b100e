export { createNativeDevice } from './createNativeDevice';
export { parseSettings } from './settings';
