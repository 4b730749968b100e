import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import type { KeyValueStore } from '../device';

// The React Native build exports this function, but the package's types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage
  ): Persistence;
}

/** Keeps the session's refresh token in the keychain. */
export function createKeychainPersistence(
  secureStorage: KeyValueStore
): Persistence {
  return getReactNativePersistence(secureStorage);
}
