import { getDeviceTokenId } from '../../../domain';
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
