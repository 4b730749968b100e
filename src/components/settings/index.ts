export { ChangePasswordScreen } from './ChangePasswordScreen';
export { DevicesScreen } from './DevicesScreen';
export { SettingsScreen } from './SettingsScreen';
