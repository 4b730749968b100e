import {
  createKeychainError,
  keychainItems,
  keychainModule,
  resetKeychainModule,
} from './support/keychainModule';
import { ERROR_CODE } from 'react-native-keychain';
import { createInstallation } from '../../../src/native/installation';
import { BIOMETRIC_SERVICE } from '../../../src/native/keychain';
import { createMemoryStorage } from './support/memoryStorage';

let storage;

beforeEach(() => {
  resetKeychainModule();
  storage = createMemoryStorage();
});

test('the first launch deletes the keychain items of an earlier installation', async () => {
  keychainItems.set('previous-session', 'token');
  await createInstallation(storage).initialize();
  expect(keychainItems.size).toBe(0);
});

test('the first launch lists keychain items without a prompt', async () => {
  await createInstallation(storage).initialize();
  expect(keychainModule.getAllGenericPasswordServices).toHaveBeenCalledWith({
    skipUIAuth: true,
  });
});

test('the first launch deletes the biometric item, which iOS omits from the list', async () => {
  keychainItems.set(BIOMETRIC_SERVICE, 'secret');
  keychainModule.getAllGenericPasswordServices.mockResolvedValueOnce([]);
  await createInstallation(storage).initialize();
  expect(keychainItems.size).toBe(0);
});

test('a later launch keeps the keychain items', async () => {
  await createInstallation(storage).initialize();
  keychainItems.set('session', 'token');
  await createInstallation(storage).initialize();
  expect(keychainItems.get('session')).toBe('token');
});

test('the id is stable across launches', async () => {
  const firstId = await createInstallation(storage).initialize();
  expect(await createInstallation(storage).initialize()).toBe(firstId);
});

test('concurrent calls resolve to the same id', async () => {
  const installation = createInstallation(storage);
  const [firstId, secondId] = await Promise.all([
    installation.initialize(),
    installation.initialize(),
  ]);
  expect(secondId).toBe(firstId);
});

test('a failed deletion is retried by the next call', async () => {
  keychainItems.set('previous-session', 'token');
  keychainModule.resetGenericPasswordForOptions.mockRejectedValueOnce(
    createKeychainError(ERROR_CODE.STORAGE_ACCESS_ERROR)
  );
  const installation = createInstallation(storage);

  await expect(installation.initialize()).rejects.toThrow('Keychain error');
  await installation.initialize();

  expect(keychainItems.size).toBe(0);
});
