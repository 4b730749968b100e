import type { Timestamp } from '../dates';
import type { Locale } from '../locales';

export const ROLES = [
  'initiator',
  'authorizer',
  'releaser',
  'viewer',
  'administrator',
] as const;

export type Role = (typeof ROLES)[number];
export type UserStatus = 'requested' | 'active' | 'rejected' | 'suspended';

export const PASSWORD_PROVIDER = 'password';

/** The only User fields that the owner writes. */
export interface Preferences {
  locale: Locale | null;
  notificationsEnabled: boolean;
  /** Null follows the organization's reporting currency. */
  reportingCurrency: string | null;
}

export interface User extends Preferences {
  /** The Firebase Auth uid. */
  id: string;
  orgId: string;
  /** The ID typed at sign-in. */
  userId: string;
  displayName: string;
  roles: Role[];
  status: UserStatus;
  biometricEnabled: boolean;
  /** The only provider whose proofs count. Null while an activation is outstanding. */
  signInProvider: string | null;
  /** The single sign-on subject, or when the server last set the password. */
  credentialId: string | null;
  /** Null until the user sets their first credential. */
  activatedAt: Timestamp | null;
  /** The comparison code of the pending request. */
  requestCode: string | null;
  rejectionReason: string | null;
  /** Changing this makes Firestore re-evaluate the user's open listeners. */
  sessionsEndedAt: Timestamp | null;
  createdAt: Timestamp;
}

export interface UserRequest {
  id: string;
  orgId: string;
  /** The requester's uid. */
  userRef: string;
  userId: string;
  displayName: string;
  requestedRoles: Role[];
  code: string;
  status: 'pending' | 'approved' | 'rejected';
  decidedBy: string | null;
  decidedByName: string | null;
  reason: string | null;
  decidedAt: Timestamp | null;
  createdAt: Timestamp;
}

export type UserChangeKind =
  | 'added'
  | 'approved'
  | 'rejected'
  | 'roles_changed'
  | 'suspended'
  | 'reinstated'
  | 'signed_out'
  | 'code_reissued'
  | 'password_reset';

export interface UserChange {
  id: string;
  orgId: string;
  kind: UserChangeKind;
  /** The user's roles after the change. */
  roles: Role[];
  /** Null for the bank's operator. */
  actorId: string | null;
  actorName: string | null;
  reason: string | null;
  at: Timestamp;
}
