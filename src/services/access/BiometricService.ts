import * as ed25519 from '@noble/ed25519';
import { sha512 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';
import {
  AppError,
  getErrorCode,
  MAX_FAILED_ATTEMPTS,
  type ErrorCode,
  type SignatureProof,
  type SignInOptions,
} from '../../../domain';
import { i18n } from '../../i18n';
import { useProfileStore, type Profile } from '../../stores/profileStore';
import { useSessionStore } from '../../stores/sessionStore';
import { ignoreError } from '../async';
import {
  BiometricError,
  type BiometricKind,
  type BiometricPrompt,
  type Device,
} from '../device';
import type { ApiService } from '../firebase/ApiService';

const KEY_BYTE_COUNT = 32;

// The library's default is WebCrypto, which Hermes lacks.
ed25519.hashes.sha512 = sha512;

/** Why an enrolled device cannot use biometrics now. Null when it can. */
export function getBiometricDenial(
  {
    enrollment,
    biometricsAllowed,
  }: Pick<Profile, 'enrollment' | 'biometricsAllowed'>,
  kind: BiometricKind | null
): ErrorCode | null {
  if (!biometricsAllowed) {
    return 'biometrics_not_allowed';
  }
  if (enrollment && enrollment.failureCount >= MAX_FAILED_ATTEMPTS) {
    return 'biometrics_blocked';
  }
  return kind ? null : 'biometrics_unavailable';
}

function getPrompt(): BiometricPrompt {
  return {
    title: i18n.t('biometrics.prompt'),
    cancelLabel: i18n.t('common.cancel'),
  };
}

function setFailureCount(failureCount: number): void {
  useProfileStore.setState(({ enrollment }) => ({
    enrollment: enrollment && { ...enrollment, failureCount },
  }));
}

/** Owns the device key and the count of failed prompts. */
export class BiometricService {
  constructor(
    private readonly device: Pick<Device, 'biometrics' | 'getRandomBytes'>,
    private readonly api: ApiService
  ) {}

  async detectKind(): Promise<void> {
    useSessionStore.setState({
      biometricKind: await this.device.biometrics.getKind().catch(() => null),
    });
  }

  /** Also deletes this device's enrollment if the server no longer accepts its key. */
  async fetchSignInOptions(orgId: string): Promise<SignInOptions> {
    const { enrollment } = useProfileStore.getState();
    const keyId = enrollment?.orgId === orgId ? enrollment.keyId : null;
    const options = await this.api.callOperation('getSignInOptions', {
      orgId,
      keyId,
    });
    const profile = useProfileStore.getState();
    if (profile.session?.orgId === orgId) {
      useProfileStore.setState({
        biometricsAllowed: options.biometricsAllowed,
      });
    }
    if (keyId === profile.enrollment?.keyId && !options.isKeyValid) {
      await this.deleteEnrollment();
    }
    return options;
  }

  /** Stores a new private key behind biometrics, and returns its public key. */
  async createKey(): Promise<string> {
    const privateKey = this.device.getRandomBytes(KEY_BYTE_COUNT);
    try {
      await this.device.biometrics.writeSecret(
        hex.encode(privateKey),
        getPrompt()
      );
    } catch (error) {
      throw new AppError(await this.recordPromptFailure(error));
    }
    return hex.encode(ed25519.getPublicKey(privateKey));
  }

  async signMessage(message: string): Promise<SignatureProof> {
    const profile = useProfileStore.getState();
    const denial = getBiometricDenial(
      profile,
      useSessionStore.getState().biometricKind
    );
    if (denial || !profile.enrollment) {
      throw new AppError(denial ?? 'biometric_key_invalid');
    }
    let privateKey: string;
    try {
      privateKey = await this.device.biometrics.readSecret(getPrompt());
    } catch (error) {
      throw new AppError(await this.recordPromptFailure(error));
    }
    setFailureCount(0);
    const signature = ed25519.sign(
      utf8.decode(message),
      hex.decode(privateKey)
    );
    return {
      kind: 'signature',
      keyId: profile.enrollment.keyId,
      signature: hex.encode(signature),
    };
  }

  /** A password or single sign-on lifts the block from failed prompts. */
  resetFailureCount(): void {
    setFailureCount(0);
  }

  /** Stops offering biometrics after the server has refused them. */
  async applyRefusal(error: unknown): Promise<void> {
    const code = getErrorCode(error);
    if (code === 'biometrics_not_allowed') {
      useProfileStore.setState({ biometricsAllowed: false });
    } else if (code === 'biometric_key_invalid') {
      await this.deleteEnrollment();
    }
  }

  async deleteEnrollment(): Promise<void> {
    useProfileStore.setState({ enrollment: null });
    await this.device.biometrics.deleteSecret().catch(ignoreError);
  }

  private async recordPromptFailure(error: unknown): Promise<ErrorCode> {
    if (!(error instanceof BiometricError)) {
      return 'unexpected';
    }
    switch (error.code) {
      case 'cancelled':
        return 'biometric_cancelled';
      case 'unavailable':
        return 'biometrics_unavailable';
      case 'invalidated':
        await this.deleteEnrollment();
        return 'biometric_key_invalid';
      case 'lockout':
        setFailureCount(MAX_FAILED_ATTEMPTS);
        return 'biometrics_blocked';
      case 'mismatch': {
        const failureCount =
          (useProfileStore.getState().enrollment?.failureCount ?? 0) + 1;
        setFailureCount(failureCount);
        return failureCount < MAX_FAILED_ATTEMPTS
          ? 'biometric_mismatch'
          : 'biometrics_blocked';
      }
    }
  }
}
