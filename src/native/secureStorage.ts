import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStore } from '../services/device';
import type { Installation } from './installation';
import { writeKeychainItem } from './keychain';

/** A keychain service holds one item, so each key has its own service. */
function getServiceName(key: string): string {
  return `countersign.storage.${key}`;
}

export function createSecureStorage(installation: Installation): KeyValueStore {
  return {
    async getItem(key) {
      await installation.initialize();
      const item = await getGenericPassword({ service: getServiceName(key) });
      return item ? item.password : null;
    },

    async setItem(key, value) {
      await installation.initialize();
      await writeKeychainItem(value, {
        service: getServiceName(key),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async removeItem(key) {
      await installation.initialize();
      await resetGenericPassword({ service: getServiceName(key) });
    },
  };
}
