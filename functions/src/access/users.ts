import type { DocumentReference } from 'firebase-admin/firestore';
import {
  AppError,
  MINUTE_MS,
  type Timestamp,
  type User,
} from '../../../domain';
import type { UserIdReservation } from '../core/records';
import type { BufferedTransaction } from '../core/transaction';

/** Longer than a function can run, so that a crashed request frees what it held. */
export const LEASE_DURATION_MS = 2 * MINUTE_MS;

type Login = Pick<User, 'orgId' | 'userId'>;

export function buildUser(
  fields: Login & Pick<User, 'id' | 'displayName'>,
  now: Timestamp
): User {
  return {
    id: fields.id,
    orgId: fields.orgId,
    userId: fields.userId,
    displayName: fields.displayName,
    roles: [],
    status: 'requested',
    locale: null,
    notificationsEnabled: true,
    reportingCurrency: null,
    biometricEnabled: false,
    signInProvider: null,
    credentialId: null,
    activatedAt: null,
    requestCode: null,
    rejectionReason: null,
    sessionsEndedAt: null,
    createdAt: now,
  };
}

export async function updateUser(
  transaction: BufferedTransaction,
  uid: string,
  changes: Partial<User>
): Promise<User> {
  const userRef = transaction.collections.users.doc(uid);
  const user = await transaction.read(userRef);
  if (!user) {
    throw new AppError('not_found', `No user has uid=${uid}`);
  }
  const updatedUser = { ...user, ...changes };
  transaction.set(userRef, updatedUser);
  return updatedUser;
}

export function getReservationRef(
  transaction: BufferedTransaction,
  { orgId, userId }: Login
): DocumentReference<UserIdReservation> {
  return transaction.collections.userIds.doc(`${orgId}:${userId}`);
}

export async function findUser(
  transaction: BufferedTransaction,
  login: Login
): Promise<User | null> {
  const reservation = await transaction.read(
    getReservationRef(transaction, login)
  );
  return (
    reservation &&
    transaction.read(transaction.collections.users.doc(reservation.uid))
  );
}

/** Returns false when the user ID belongs to a user, or to a request in progress. */
export async function reserveUserId(
  transaction: BufferedTransaction,
  user: User
): Promise<boolean> {
  const reservationRef = getReservationRef(transaction, user);
  const reservation = await transaction.read(reservationRef);
  const isLeased =
    reservation !== null &&
    transaction.now < reservation.reservedAt + LEASE_DURATION_MS;
  if (isLeased || (await findUser(transaction, user))) {
    return false;
  }
  transaction.set(reservationRef, {
    uid: user.id,
    reservedAt: transaction.now,
  });
  return true;
}
