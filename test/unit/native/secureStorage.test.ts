import { keychainModule, resetKeychainModule } from './support/keychainModule';
import { ACCESSIBLE, STORAGE_TYPE } from 'react-native-keychain';
import { createInstallation } from '../../../src/native/installation';
import { createSecureStorage } from '../../../src/native/secureStorage';
import { createMemoryStorage } from './support/memoryStorage';

let secureStorage;

function createStorageForNewInstallation() {
  return createSecureStorage(createInstallation(createMemoryStorage()));
}

beforeEach(() => {
  resetKeychainModule();
  secureStorage = createStorageForNewInstallation();
});

test('writes a device-only item that needs no prompt', async () => {
  await secureStorage.setItem('session', 'token');

  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  expect(options).not.toHaveProperty('accessControl');
});

test("Firebase Auth's availability probe does not overwrite another key", async () => {
  await secureStorage.setItem('session', 'token');
  await secureStorage.setItem('__sak', '1');
  await secureStorage.removeItem('__sak');
  expect(await secureStorage.getItem('session')).toBe('token');
});

test('a removed key reads as null', async () => {
  await secureStorage.setItem('session', 'token');
  await secureStorage.removeItem('session');
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('the first read after a reinstall does not return an earlier value', async () => {
  await secureStorage.setItem('session', 'token');
  expect(await createStorageForNewInstallation().getItem('session')).toBeNull();
});

test('rejects when the library resolves a write to false', async () => {
  keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow(
    'Keychain write failed'
  );
});
