import type { Timestamp as FirestoreTimestamp } from 'firebase-admin/firestore';
import type {
  AmountsByCurrency,
  Notification,
  OperationInput,
  Payment,
  PaymentFields,
  PlainDate,
  Submission,
  Timestamp,
} from '../../../domain';

// No client may read or write the records in this file.

interface Expiring {
  /** Firestore's TTL policy removes the record some time after this. */
  deleteAt: Date | FirestoreTimestamp;
}

export type DeviceDescription = OperationInput<'openSession'>['device'];

export interface Credential {
  signInProvider: string;
  credentialId: string;
}

export interface Session extends Expiring {
  id: string;
  uid: string;
  orgId: string;
  device: DeviceDescription;
  /** Null when a device key opened the session. */
  credential: Credential | null;
  /** A suspension ends the session but keeps the record, so the app can learn why. */
  isLive: boolean;
  enrollmentTicketHash: string | null;
  startedAt: Timestamp;
  endsAt: Timestamp;
}

export interface DeviceKey extends Expiring {
  id: string;
  uid: string;
  orgId: string;
  device: DeviceDescription;
  publicKey: string;
  renewedAt: Timestamp;
  expiresAt: Timestamp;
}

export interface Challenge extends Expiring {
  keyId: string;
  expiresAt: Timestamp;
}

export type SpentProof = Expiring;

export interface Activation extends Expiring {
  codeHash: string;
  attemptCount: number;
  /** Blocks a second use while the Auth account is being set up. */
  lockedUntil: Timestamp;
  expiresAt: Timestamp;
}

export interface RateLimit extends Expiring {
  requestCount: number;
  windowEndsAt: Timestamp;
}

export interface UserIdReservation {
  uid: string;
  reservedAt: Timestamp;
}

export interface MarketSettings {
  /** By ISO country code. An unlisted market has biometrics off. */
  biometrics: Record<string, boolean>;
}

export type Evidence =
  | { kind: 'token'; credential: Credential; authTime: Timestamp }
  | {
      kind: 'signature';
      publicKey: string;
      message: string;
      signature: string;
    };

export interface NotificationEvent extends Pick<
  Notification,
  'kind' | 'paymentId' | 'userRequestId'
> {
  recipients: string[];
}

export interface Receipt {
  uid: string;
  /** Null when `resolveRequest` closed the request ID before the request arrived. */
  request: { operation: string; inputHash: string; resultJson: string } | null;
  evidence: Evidence | null;
  events: NotificationEvent[];
  at: Timestamp;
}

/** The order to the bank for one released payment. Its ID is the payment's. */
export interface Instruction extends PaymentFields {
  id: string;
  orgId: string;
  debtorName: string;
  debitAccountNumber: string;
  debitBankCode: string;
  debitCurrency: string;
  executionDate: PlainDate;
  releasedBy: string;
  releasedAt: Timestamp;
  /** The pain.001 message that carries it. */
  messageId: string | null;
  bookedAt: Timestamp | null;
}

export interface PayeeSubmission extends Submission {
  paymentId: string;
  /** A hash of amount, currency and reference. */
  fingerprint: string;
  releasedAt: Timestamp | null;
}

export interface PayeeAccount {
  largestPaid: AmountsByCurrency;
  submissions: PayeeSubmission[];
}

export interface PayeeName {
  paidCount: number;
  lastAccount: string;
}

export const PAYEE_PAYMENT_FIELDS = [
  'id',
  'orgId',
  'status',
  'payeeAccountKey',
  'payeeNameKey',
  'beneficiaryAccount',
  'amount',
  'currency',
  'reference',
  'reportingAmount',
  'createdAt',
  'updatedAt',
] as const;

/** The part of a payment that payee history needs. */
export type PayeePayment = Pick<Payment, (typeof PAYEE_PAYMENT_FIELDS)[number]>;

/** Releases that are not in the payee records yet. Its ID is the organization's. */
export interface ReleaseJournal {
  payments: PayeePayment[];
}
