import {
  AppError,
  DAY_MS,
  type Organization,
  type Timestamp,
  type User,
} from '../../../domain';
import type { DeviceKey } from '../core/records';
import type { BufferedTransaction } from '../core/transaction';
import { updateUser } from './users';

const KEY_LIFETIME_MS = 30 * DAY_MS;

export async function isBiometricMarket(
  transaction: BufferedTransaction,
  organization: Organization | null
): Promise<boolean> {
  const settings = await transaction.read(
    transaction.collections.marketSettings
  );
  return (
    organization !== null && settings?.biometrics[organization.market] === true
  );
}

export async function requireBiometricMarket(
  transaction: BufferedTransaction,
  organization: Organization | null
): Promise<void> {
  if (!(await isBiometricMarket(transaction, organization))) {
    throw new AppError('biometrics_not_allowed');
  }
}

export function isKeyValid(
  key: DeviceKey,
  user: User | null,
  now: Timestamp
): boolean {
  return key.uid === user?.id && user.biometricEnabled && now < key.expiresAt;
}

export async function readValidKey(
  transaction: BufferedTransaction,
  keyId: string
): Promise<DeviceKey | null> {
  const { deviceKeys, users } = transaction.collections;
  const key = await transaction.read(deviceKeys.doc(keyId));
  const user = key && (await transaction.read(users.doc(key.uid)));
  return key && isKeyValid(key, user, transaction.now) ? key : null;
}

export function getKeyLifetime(
  now: Timestamp
): Pick<DeviceKey, 'renewedAt' | 'expiresAt' | 'deleteAt'> {
  const expiresAt = now + KEY_LIFETIME_MS;
  return { renewedAt: now, expiresAt, deleteAt: new Date(expiresAt) };
}

/** The user's unexpired keys. */
export async function listKeys(
  transaction: BufferedTransaction,
  uid: string
): Promise<DeviceKey[]> {
  const keys = await transaction.runQuery(
    transaction.collections.deviceKeys.where('uid', '==', uid)
  );
  return keys.filter((key) => transaction.now < key.expiresAt);
}

/** Restarts the lifetime of a device's key after a password or single sign-on there. */
export async function renewKey(
  transaction: BufferedTransaction,
  uid: string,
  deviceId: string
): Promise<void> {
  const key = (await listKeys(transaction, uid)).find(
    ({ device }) => device.id === deviceId
  );
  if (key) {
    transaction.set(transaction.collections.deviceKeys.doc(key.id), {
      ...key,
      ...getKeyLifetime(transaction.now),
    });
  }
}

export async function removeKeys(
  transaction: BufferedTransaction,
  uid: string,
  matchesDevice: (deviceId: string) => boolean
): Promise<void> {
  const keys = await listKeys(transaction, uid);
  const removedKeys = keys.filter(({ device }) => matchesDevice(device.id));
  for (const key of removedKeys) {
    transaction.delete(transaction.collections.deviceKeys.doc(key.id));
  }
  await updateUser(transaction, uid, {
    biometricEnabled: removedKeys.length < keys.length,
  });
}
