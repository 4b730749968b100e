import Big from 'big.js';
import type { DocumentReference } from 'firebase-admin/firestore';
import {
  DUPLICATE_WINDOW_MS,
  toComparisonKey,
  type PayeeHistory,
  type Timestamp,
} from '../../../domain';
import { hashValues } from '../core/crypto';
import type {
  PayeeAccount,
  PayeeName,
  PayeePayment,
  PayeeSubmission,
} from '../core/records';
import type { BufferedTransaction } from '../core/transaction';

// Keeps the record under Firestore's 1 MiB document limit.
const MAX_SUBMISSION_COUNT = 5000;
const FINGERPRINT_LENGTH = 16;

export function getPayeeRefs(
  { collections }: BufferedTransaction,
  { orgId, payeeAccountKey, payeeNameKey }: PayeePayment
): [
  account: DocumentReference<PayeeAccount>,
  name: DocumentReference<PayeeName>,
] {
  return [
    collections.payeeAccounts.doc(hashValues(orgId, payeeAccountKey)),
    collections.payeeNames.doc(hashValues(orgId, payeeNameKey)),
  ];
}

function getFingerprint({ amount, currency, reference }: PayeePayment): string {
  return hashValues(amount, currency, toComparisonKey(reference)).slice(
    0,
    FINGERPRINT_LENGTH
  );
}

function getLastActivityTime({ at, releasedAt }: PayeeSubmission): Timestamp {
  return releasedAt ?? at;
}

/** Omits submissions too old to affect any signal. */
async function readPayeeAccount(
  transaction: BufferedTransaction,
  accountRef: DocumentReference<PayeeAccount>
): Promise<PayeeAccount> {
  const account = await transaction.read(accountRef);
  return {
    largestPaid: account?.largestPaid ?? {},
    submissions: (account?.submissions ?? []).filter(
      (submission) =>
        transaction.now - getLastActivityTime(submission) <= DUPLICATE_WINDOW_MS
    ),
  };
}

export async function readPayeeHistory(
  transaction: BufferedTransaction,
  payment: PayeePayment
): Promise<PayeeHistory> {
  const [accountRef, nameRef] = getPayeeRefs(transaction, payment);
  await transaction.preload([accountRef, nameRef]);
  const account = await readPayeeAccount(transaction, accountRef);
  const fingerprint = getFingerprint(payment);
  return {
    ...account,
    name: await transaction.read(nameRef),
    duplicateTimes: account.submissions
      .filter((submission) => submission.fingerprint === fingerprint)
      .map(getLastActivityTime),
  };
}

function putSubmission(
  submissions: PayeeSubmission[],
  payment: PayeePayment
): PayeeSubmission[] {
  const isReleased = payment.status === 'released';
  const existing = submissions.find(
    ({ paymentId }) => paymentId === payment.id
  );
  const submission: PayeeSubmission = {
    paymentId: payment.id,
    fingerprint: getFingerprint(payment),
    reportingAmount: payment.reportingAmount,
    at: isReleased ? (existing?.at ?? payment.createdAt) : payment.updatedAt,
    releasedAt: isReleased ? payment.updatedAt : null,
  };
  return [
    ...submissions.filter((other) => other !== existing),
    submission,
  ].slice(-MAX_SUBMISSION_COUNT);
}

export async function recordSubmission(
  transaction: BufferedTransaction,
  payment: PayeePayment
): Promise<void> {
  const [accountRef] = getPayeeRefs(transaction, payment);
  const { largestPaid, submissions } = await readPayeeAccount(
    transaction,
    accountRef
  );
  transaction.set(accountRef, {
    largestPaid,
    submissions: putSubmission(submissions, payment),
  });
}

export async function recordRejection(
  transaction: BufferedTransaction,
  payment: PayeePayment
): Promise<void> {
  const [accountRef] = getPayeeRefs(transaction, payment);
  const { largestPaid, submissions } = await readPayeeAccount(
    transaction,
    accountRef
  );
  transaction.set(accountRef, {
    largestPaid,
    submissions: submissions.filter(
      ({ paymentId }) => paymentId !== payment.id
    ),
  });
}

export async function recordRelease(
  transaction: BufferedTransaction,
  payment: PayeePayment
): Promise<void> {
  const { amount, currency, beneficiaryAccount } = payment;
  const [accountRef, nameRef] = getPayeeRefs(transaction, payment);
  const { largestPaid, submissions } = await readPayeeAccount(
    transaction,
    accountRef
  );
  const isLargest = Big(amount).gt(largestPaid[currency] ?? 0);
  transaction.set(accountRef, {
    largestPaid: isLargest
      ? { ...largestPaid, [currency]: amount }
      : largestPaid,
    submissions: putSubmission(submissions, payment),
  });
  const name = await transaction.read(nameRef);
  transaction.set(nameRef, {
    paidCount: (name?.paidCount ?? 0) + 1,
    lastAccount: beneficiaryAccount,
  });
}
