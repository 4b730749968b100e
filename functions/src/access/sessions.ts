import { getDeviceTokenId, type User } from '../../../domain';
import type { Session } from '../core/records';
import type { BufferedTransaction } from '../core/transaction';
import { removeKeys } from './deviceKeys';
import { updateUser } from './users';

/** The user's live sessions. */
export async function listSessions(
  transaction: BufferedTransaction,
  uid: string
): Promise<Session[]> {
  const sessions = await transaction.runQuery(
    transaction.collections.sessions.where('uid', '==', uid)
  );
  return sessions.filter(
    ({ isLive, endsAt }) => isLive && transaction.now < endsAt
  );
}

/**
 * An account without a User record can open a session in any organization, with
 * any credential. Only sessions that match the new record may inherit its roles.
 */
export async function endUnregisteredSessions(
  transaction: BufferedTransaction,
  user: User
): Promise<void> {
  for (const { id, orgId, credential } of await listSessions(
    transaction,
    user.id
  )) {
    const isRegistered =
      orgId === user.orgId &&
      credential?.signInProvider === user.signInProvider &&
      credential.credentialId === user.credentialId;
    if (!isRegistered) {
      transaction.delete(transaction.collections.sessions.doc(id));
    }
  }
}

/** Ends the user's sessions, keys and device tokens on each matching device. */
export async function signOutDevices(
  transaction: BufferedTransaction,
  uid: string,
  matchesDevice: (deviceId: string) => boolean = () => true
): Promise<void> {
  const { sessions, deviceTokens } = transaction.collections;
  const user = await updateUser(transaction, uid, {
    sessionsEndedAt: transaction.now,
  });
  await removeKeys(transaction, uid, matchesDevice);

  const liveSessions = await listSessions(transaction, uid);
  for (const session of liveSessions.filter(({ device }) =>
    matchesDevice(device.id)
  )) {
    if (user.status === 'suspended') {
      transaction.set(sessions.doc(session.id), { ...session, isLive: false });
    } else {
      transaction.delete(sessions.doc(session.id));
    }
  }

  const tokenIdPrefix = getDeviceTokenId(uid, '');
  for (const token of await transaction.runQuery(
    deviceTokens.where('userId', '==', uid)
  )) {
    if (matchesDevice(token.id.slice(tokenIdPrefix.length))) {
      transaction.delete(deviceTokens.doc(token.id));
    }
  }
}
