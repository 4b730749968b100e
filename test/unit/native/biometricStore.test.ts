import {
  createKeychainError,
  keychainItems,
  keychainModule,
  resetKeychainModule,
} from './support/keychainModule';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  SECURITY_LEVEL,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createBiometricStore } from '../../../src/native/biometricStore';
import { createInstallation } from '../../../src/native/installation';
import { createMemoryStorage } from './support/memoryStorage';

const PROMPT = { title: 'Zahlung freigeben', cancelLabel: 'Abbrechen' };
const {
  getGenericPasswordForOptions: readItem,
  getSupportedBiometryType,
  resetGenericPasswordForOptions: resetItem,
  setGenericPasswordForOptions: writeItem,
} = keychainModule;

let store;

function createStoreForNewInstallation() {
  return createBiometricStore(createInstallation(createMemoryStorage()));
}

beforeEach(() => {
  resetKeychainModule();
  store = createStoreForNewInstallation();
});

describe('getKind', () => {
  test.each([
    [BIOMETRY_TYPE.FACE_ID, 'faceId'],
    [BIOMETRY_TYPE.TOUCH_ID, 'touchId'],
    [BIOMETRY_TYPE.OPTIC_ID, 'iris'],
    [BIOMETRY_TYPE.FINGERPRINT, 'fingerprint'],
    [BIOMETRY_TYPE.FACE, 'face'],
    [BIOMETRY_TYPE.IRIS, 'iris'],
    [null, null],
  ])('maps %s to %s', async (biometryType, expectedKind) => {
    getSupportedBiometryType.mockResolvedValueOnce(biometryType);
    expect(await store.getKind()).toBe(expectedKind);
  });

  test('resolves to null when the library rejects', async () => {
    getSupportedBiometryType.mockRejectedValueOnce(
      createKeychainError(ERROR_CODE.INTERNAL_ERROR)
    );
    expect(await store.getKind()).toBeNull();
  });
});

describe('writeSecret', () => {
  test('requires the current biometrics and hardware-backed storage', async () => {
    await store.writeSecret('secret', PROMPT);

    const [options] = writeItem.mock.lastCall;
    expect(options).toMatchObject({
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      securityLevel: SECURITY_LEVEL.SECURE_HARDWARE,
      storage: STORAGE_TYPE.AES_GCM,
    });
  });

  test('resets the previous item before it writes', async () => {
    await store.writeSecret('previous secret', PROMPT);
    jest.clearAllMocks();

    await store.writeSecret('secret', PROMPT);

    expect(resetItem.mock.invocationCallOrder[0]).toBeLessThan(
      writeItem.mock.invocationCallOrder[0]
    );
  });

  test('deletes the item when the read-back is cancelled', async () => {
    readItem.mockRejectedValueOnce(
      createKeychainError(ERROR_CODE.AUTH_CANCELED)
    );
    await expect(store.writeSecret('secret', PROMPT)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(keychainItems.size).toBe(0);
  });

  test('rejects when the read-back returns another value', async () => {
    readItem.mockResolvedValueOnce({ password: 'another secret' });
    await expect(store.writeSecret('secret', PROMPT)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('readSecret', () => {
  beforeEach(() => store.writeSecret('secret', PROMPT));

  test('returns the stored secret', async () => {
    expect(await store.readSecret(PROMPT)).toBe('secret');
  });

  test('passes the translated text to the system prompt', async () => {
    await store.readSecret({ title: 'Se connecter', cancelLabel: 'Annuler' });

    const [options] = readItem.mock.lastCall;
    expect(options.authenticationPrompt).toEqual({
      title: 'Se connecter',
      cancel: 'Annuler',
    });
  });

  test('reports a deleted secret as invalidated', async () => {
    await store.deleteSecret();
    await expect(store.readSecret(PROMPT)).rejects.toMatchObject({
      code: 'invalidated',
    });
  });

  test('reports the secret of an earlier installation as invalidated', async () => {
    await expect(
      createStoreForNewInstallation().readSecret(PROMPT)
    ).rejects.toMatchObject({ code: 'invalidated' });
  });

  const EXPECTED_CODES = {
    [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
    [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
    [ERROR_CODE.AUTH_ERROR]: 'mismatch',
    [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'lockout',
    [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'lockout',
    [ERROR_CODE.AUTH_INVALIDATED]: 'invalidated',
    [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'unavailable',
    [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
    [ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE]: 'unavailable',
    [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
    [ERROR_CODE.BIOMETRIC_VENDOR_ERROR]: 'unavailable',
    [ERROR_CODE.INTERNAL_ERROR]: 'unavailable',
    [ERROR_CODE.INVALID_PARAMETERS]: 'unavailable',
    [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
    [ERROR_CODE.STORAGE_ACCESS_ERROR]: 'unavailable',
  };

  // Iterates over the library's enum, so a code that an upgrade adds fails here.
  test.each(Object.values(ERROR_CODE))(
    'maps the error code %s',
    async (keychainCode) => {
      readItem.mockRejectedValueOnce(createKeychainError(keychainCode));
      await expect(store.readSecret(PROMPT)).rejects.toMatchObject({
        code: EXPECTED_CODES[keychainCode],
      });
    }
  );
});
