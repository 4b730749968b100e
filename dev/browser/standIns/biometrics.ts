import {
  BiometricError,
  type BiometricErrorCode,
  type BiometricPrompt,
  type BiometricStore,
} from '../../../src/services/device';
import { getSettings } from './controls';
import { secureStorage } from './storage';

const SECRET_KEY = 'biometricSecret';
const ERROR_CODES_BY_LABEL: Record<string, BiometricErrorCode | null> = {
  'Match': null,
  'No match': 'mismatch',
  'Cancel': 'cancelled',
};

async function showPrompt({ title }: BiometricPrompt): Promise<void> {
  if (getSettings().isBiometricPermissionRefused) {
    throw new BiometricError('unavailable');
  }
  const dialog = Object.assign(document.createElement('dialog'), {
    className: 'stand-in',
    ariaLabel: 'Biometric stand-in',
  });
  dialog.append(
    Object.assign(document.createElement('p'), { textContent: title }),
    ...Object.keys(ERROR_CODES_BY_LABEL).map((label) =>
      Object.assign(document.createElement('button'), {
        textContent: label,
        onclick: () => dialog.close(label),
      })
    )
  );
  document.body.append(dialog);
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();

  const errorCode = ERROR_CODES_BY_LABEL[dialog.returnValue || 'Cancel'];
  if (errorCode) {
    throw new BiometricError(errorCode);
  }
}

export const biometrics: BiometricStore = {
  getKind: async () => getSettings().biometricKind,
  async writeSecret(secret, prompt) {
    await showPrompt(prompt);
    await secureStorage.setItem(SECRET_KEY, secret);
  },
  async readSecret(prompt) {
    const secret = await secureStorage.getItem(SECRET_KEY);
    if (!secret) {
      throw new BiometricError('invalidated');
    }
    await showPrompt(prompt);
    return secret;
  },
  deleteSecret: () => secureStorage.removeItem(SECRET_KEY),
};
