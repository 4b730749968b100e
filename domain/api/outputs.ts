import type { Timestamp } from '../dates';
import type { ErrorCode } from '../errors';
import type { SsoSettings } from '../records/organization';
import type { Payment } from '../records/payment';
import type { Role } from '../records/user';
import type { OperationName } from './inputs';

/** The custom claims in a session's ID token. */
export interface SessionClaims {
  sessionId: string;
  sessionEndsAt: Timestamp;
  /** Set on the Auth account, so a token refresh updates them. */
  orgId?: string;
  roles?: Role[];
}

export interface SignInOptions {
  biometricsAllowed: boolean;
  /** Whether the `keyId` in the request is enrolled, unexpired and enabled. */
  isKeyValid: boolean;
  sso: SsoSettings | null;
}

export interface OpenedSession {
  customToken: string;
  uid: string;
  sessionId: string;
  startedAt: Timestamp;
  endsAt: Timestamp;
  /** Permits one enrollment shortly after a password or single sign-on. */
  enrollmentTicket: string | null;
}

export interface UserDevice {
  id: string;
  name: string;
  platform: 'ios' | 'android';
  isTablet?: boolean;
  hasBiometrics: boolean;
  lastSignInAt: Timestamp;
}

export type DecisionResult =
  | { paymentId: string; ok: true; payment: Payment }
  /** `payment` is the current record, or null when the caller may not see it. */
  | { paymentId: string; ok: false; error: ErrorCode; payment: Payment | null };

export interface IssuedActivation {
  uid: string;
  /** Null in a repeated request, because only the code's hash is stored. */
  activationCode: string | null;
  expiresAt: Timestamp;
}

export type RequestOutcome =
  { isApplied: true; result: unknown } | { isApplied: false };

interface Outputs {
  getSignInOptions: SignInOptions;
  createChallenge: { challenge: string };
  openSession: OpenedSession;
  requestAccess: { code: string };
  requestRoles: { code: string };
  resolveRequest: RequestOutcome;
  enrollDevice: { keyId: string };
  listDevices: { devices: UserDevice[] };
  savePayment: { payment: Payment };
  cancelPayment: { payment: Payment };
  decidePayments: { results: DecisionResult[] };
  addUser: IssuedActivation;
  reissueActivationCode: IssuedActivation;
}

export type OperationOutput<Name extends OperationName> =
  Name extends keyof Outputs ? Outputs[Name] : null;
