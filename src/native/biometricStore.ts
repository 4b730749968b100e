import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  SECURITY_LEVEL,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import {
  BiometricError,
  type BiometricErrorCode,
  type BiometricKind,
  type BiometricPrompt,
  type BiometricStore,
} from '../services/device';
import type { Installation } from './installation';
import { BIOMETRIC_SERVICE, writeKeychainItem } from './keychain';

const KIND_BY_BIOMETRY_TYPE: Record<BIOMETRY_TYPE, BiometricKind> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'iris',
};

function mapKeychainError(error: unknown): BiometricErrorCode {
  const keychainCode =
    error instanceof Error && 'code' in error ? error.code : null;
  switch (keychainCode) {
    case ERROR_CODE.AUTH_CANCELED:
    case ERROR_CODE.BIOMETRIC_TIMEOUT:
      return 'cancelled';
    case ERROR_CODE.AUTH_ERROR:
      return 'mismatch';
    case ERROR_CODE.BIOMETRIC_LOCKOUT:
    case ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT:
      return 'lockout';
    case ERROR_CODE.AUTH_INVALIDATED:
      return 'invalidated';
    default:
      return 'unavailable';
  }
}

function getItemOptions(prompt: BiometricPrompt): GetOptions {
  return {
    service: BIOMETRIC_SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title: prompt.title, cancel: prompt.cancelLabel },
  };
}

async function getKind(): Promise<BiometricKind | null> {
  const biometryType = await getSupportedBiometryType().catch(() => null);
  return biometryType ? KIND_BY_BIOMETRY_TYPE[biometryType] : null;
}

async function readSecret(prompt: BiometricPrompt): Promise<string> {
  const item = await getGenericPassword(getItemOptions(prompt));
  // iOS reports the item as missing after the enrolled biometrics change.
  if (!item) {
    throw new BiometricError('invalidated');
  }
  return item.password;
}

async function deleteSecret(): Promise<void> {
  await resetGenericPassword({ service: BIOMETRIC_SERVICE });
}

async function writeSecret(
  secret: string,
  prompt: BiometricPrompt
): Promise<void> {
  // Without a reset, Android reuses the previous enrollment's Keystore key.
  await deleteSecret();
  try {
    await writeKeychainItem(secret, {
      ...getItemOptions(prompt),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      securityLevel: SECURITY_LEVEL.SECURE_HARDWARE,
      // If `storage` is omitted, Android can select a cipher without authentication.
      storage: STORAGE_TYPE.AES_GCM,
    });
    // iOS writes without a prompt, so only a read verifies the enrollment.
    if ((await readSecret(prompt)) !== secret) {
      throw new BiometricError('unavailable');
    }
  } catch (error) {
    await deleteSecret();
    throw error;
  }
}

export function createBiometricStore(
  installation: Installation
): BiometricStore {
  async function runOperation<Result>(
    operation: () => Promise<Result>
  ): Promise<Result> {
    try {
      await installation.initialize();
      return await operation();
    } catch (error) {
      throw error instanceof BiometricError
        ? error
        : new BiometricError(mapKeychainError(error));
    }
  }

  return {
    getKind,
    readSecret: (prompt) => runOperation(() => readSecret(prompt)),
    writeSecret: (secret, prompt) =>
      runOperation(() => writeSecret(secret, prompt)),
    deleteSecret: () => runOperation(deleteSecret),
  };
}
