import type { KeyValueStore } from '../../../src/services/device';
import { getSettings } from './controls';

function createStore(getStorageKey: (key: string) => string): KeyValueStore {
  return {
    getItem: async (key) => sessionStorage.getItem(getStorageKey(key)),
    setItem: async (key, value) =>
      sessionStorage.setItem(getStorageKey(key), value),
    removeItem: async (key) => sessionStorage.removeItem(getStorageKey(key)),
  };
}

export const storage = createStore((key) => `storage:${key}`);

export const secureStorage = createStore((key) => {
  if (getSettings().isKeychainBroken) {
    throw new Error('Keychain failure: isKeychainBroken=true');
  }
  return `keychain:${key}`;
});
