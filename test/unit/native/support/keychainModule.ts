import { NativeModules } from 'react-native';

/** Stored values, by keychain service. */
export const keychainItems = new Map();

/** Replaces only the native module. Import it before react-native-keychain loads. */
export const keychainModule = {
  setGenericPasswordForOptions: jest.fn(
    async ({ service }, _username, password) => {
      keychainItems.set(service, password);
      return { service };
    }
  ),
  getGenericPasswordForOptions: jest.fn(async ({ service }) =>
    keychainItems.has(service)
      ? { password: keychainItems.get(service) }
      : false
  ),
  resetGenericPasswordForOptions: jest.fn(async ({ service }) => {
    keychainItems.delete(service);
    return true;
  }),
  getAllGenericPasswordServices: jest.fn(async () => [...keychainItems.keys()]),
  getSupportedBiometryType: jest.fn(async () => null),
};

NativeModules.RNKeychainManager = keychainModule;

export function resetKeychainModule() {
  keychainItems.clear();
  jest.clearAllMocks();
}

export function createKeychainError(code) {
  return Object.assign(new Error('Keychain error'), { code });
}
