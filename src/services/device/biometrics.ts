export type BiometricKind =
  'faceId' | 'touchId' | 'fingerprint' | 'face' | 'iris';

export type BiometricErrorCode =
  /** The user dismissed the prompt. */
  | 'cancelled'
  /** The prompt ended without a match. */
  | 'mismatch'
  /** The operating system locked the sensor after repeated mismatches. */
  | 'lockout'
  /** The secret is missing, or the enrolled biometrics changed. */
  | 'invalidated'
  /** No sensor, nothing enrolled, permission refused, or a keychain failure. */
  | 'unavailable';

export class BiometricError extends Error {
  readonly code: BiometricErrorCode;

  constructor(code: BiometricErrorCode) {
    super(`Biometric operation failed: code=${code}`);
    this.code = code;
  }
}

/** Translated text for the system prompt. */
export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** Holds one biometric-gated secret. Methods reject with `BiometricError`. */
export interface BiometricStore {
  /** Resolves to null when biometrics are unavailable for any reason. */
  getKind(): Promise<BiometricKind | null>;
  /** Replaces the secret, and resolves once a prompt has read it back. */
  writeSecret(secret: string, prompt: BiometricPrompt): Promise<void>;
  readSecret(prompt: BiometricPrompt): Promise<string>;
  deleteSecret(): Promise<void>;
}
