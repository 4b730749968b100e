import { create } from 'zustand';
import type { User } from '../../domain';
import type { BiometricKind } from '../services/device';

export type SessionPhase =
  'starting' | 'signedOut' | 'checking' | 'denied' | 'entitled';
export type SignOutReason =
  'expired' | 'ended' | 'password_changed' | 'too_many_attempts';

interface SessionState {
  phase: SessionPhase;
  /** Null in the `denied` phase when the account has no User record. */
  user: User | null;
  isLocked: boolean;
  /** Why the last session ended, unless the user ended it. */
  signOutReason: SignOutReason | null;
  /** Set while biometric enrollment is on offer. */
  enrollmentTicket: string | null;
  /** Null when the device has no usable biometrics. */
  biometricKind: BiometricKind | null;
}

export const useSessionStore = create<SessionState>(() => ({
  phase: 'starting',
  user: null,
  isLocked: false,
  signOutReason: null,
  enrollmentTicket: null,
  biometricKind: null,
}));
