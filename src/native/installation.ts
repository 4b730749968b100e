import uuid from 'react-native-uuid';
import type { KeyValueStore } from '../services/device';
import { clearKeychain } from './keychain';

const INSTALLATION_ID_KEY = 'device.installationId';

export interface Installation {
  /**
   * Resolves to the installation id. Await it before every keychain access:
   * iOS keychain items outlive an uninstall, and the first launch deletes them.
   */
  initialize(): Promise<string>;
}

async function loadInstallationId(storage: KeyValueStore): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  // The id is written last, so an interrupted first launch clears the keychain again.
  await clearKeychain();
  const newId = uuid.v4();
  await storage.setItem(INSTALLATION_ID_KEY, newId);
  return newId;
}

export function createInstallation(storage: KeyValueStore): Installation {
  let idPromise: Promise<string> | null = null;

  return {
    initialize() {
      idPromise ??= loadInstallationId(storage).catch((error: unknown) => {
        // A failure is not cached: the next call retries.
        idPromise = null;
        throw error;
      });
      return idPromise;
    },
  };
}
