import { MINUTE_MS, type UserDevice } from '../../../domain';
import { generateId, hashValues } from '../core/crypto';
import {
  getKeyLifetime,
  listKeys,
  removeKeys,
  requireBiometricMarket,
} from './deviceKeys';
import { defineGuardedOperation, requireProof, type Scope } from './guard';
import { listSessions, signOutDevices } from './sessions';
import { updateUser } from './users';

const ENROLLMENT_TICKET_LIFETIME_MS = 10 * MINUTE_MS;

function isTicketValid(
  { session, transaction }: Scope,
  ticket: string
): boolean {
  return (
    session.enrollmentTicketHash === hashValues(ticket) &&
    transaction.now < session.startedAt + ENROLLMENT_TICKET_LIFETIME_MS
  );
}

/** A key can authorize payments, so a session's token alone cannot register one. */
export const enrollDevice = defineGuardedOperation({
  name: 'enrollDevice',
  access: 'entitled',
  async execute(scope, { publicKey, enrollmentTicket }) {
    const { transaction, session, user, organization } = scope;
    const { sessions, deviceKeys } = transaction.collections;
    await requireBiometricMarket(transaction, organization);
    if (!enrollmentTicket || !isTicketValid(scope, enrollmentTicket)) {
      requireProof(scope);
    }
    transaction.set(sessions.doc(session.id), {
      ...session,
      enrollmentTicketHash: null,
    });

    await removeKeys(
      transaction,
      user.id,
      (deviceId) => deviceId === session.device.id
    );
    const keyId = generateId();
    transaction.set(deviceKeys.doc(keyId), {
      id: keyId,
      uid: user.id,
      orgId: user.orgId,
      device: session.device,
      publicKey,
      ...getKeyLifetime(transaction.now),
    });
    await updateUser(transaction, user.id, { biometricEnabled: true });
    return { keyId };
  },
});

export const disableBiometrics = defineGuardedOperation({
  name: 'disableBiometrics',
  access: 'entitled',
  async execute({ transaction, session, user }) {
    await removeKeys(
      transaction,
      user.id,
      (deviceId) => deviceId === session.device.id
    );
    return null;
  },
});

/** Lists each device that has a live session or a key. */
export const listDevices = defineGuardedOperation({
  name: 'listDevices',
  access: 'entitled',
  async execute({ transaction, user }) {
    const [keys, sessions] = await Promise.all([
      listKeys(transaction, user.id),
      listSessions(transaction, user.id),
    ]);
    const signIns = [
      ...keys.map(({ device, renewedAt }) => ({
        ...device,
        lastSignInAt: renewedAt,
      })),
      ...sessions.map(({ device, startedAt }) => ({
        ...device,
        lastSignInAt: startedAt,
      })),
    ].sort((left, right) => right.lastSignInAt - left.lastSignInAt);

    const devicesById = new Map<string, UserDevice>();
    for (const signIn of signIns) {
      if (!devicesById.has(signIn.id)) {
        const hasBiometrics = keys.some(
          ({ device }) => device.id === signIn.id
        );
        devicesById.set(signIn.id, { ...signIn, hasBiometrics });
      }
    }
    return { devices: [...devicesById.values()] };
  },
});

export const removeDevice = defineGuardedOperation({
  name: 'removeDevice',
  access: 'entitled',
  async execute({ transaction, user }, input) {
    await signOutDevices(
      transaction,
      user.id,
      (deviceId) => deviceId === input.deviceId
    );
    return null;
  },
});
