import { getDeviceTokenId, MINUTE_MS } from '../../../domain';
import { resetPassword } from '../../../functions/src/access/operatorOperations';
import { signOutUser, suspendUser } from '../../support/administration';
import { readDocuments } from '../../support/documents';
import { createIsolatedContext } from '../../support/isolatedContext';
import { expectRefusal, getOutcome } from '../../support/outcomes';
import {
  createChallengeProof,
  openSession,
  signInOnNewDevice,
  signInWithKey,
} from '../../support/sessions';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;
let phone;
let memberCount = 0;

beforeAll(async () => {
  team = await createTeam({}, { context, hasAccount: false });
});

beforeEach(async () => {
  memberCount += 1;
  phone = await team.addMember(`member${memberCount}`, ['viewer']);
});
afterEach(() => context.resetClock());

async function listKeyIds() {
  const keys = await readDocuments(
    team.collections.deviceKeys.where('uid', '==', phone.uid)
  );
  return keys.map(({ id }) => id);
}

async function registerDeviceToken({ uid, device }) {
  const tokenRef = team.collections.deviceTokens.doc(
    getDeviceTokenId(uid, device.id)
  );
  await tokenRef.set({
    id: tokenRef.id,
    userId: uid,
    pushToken: 'token',
    platform: 'ios',
    lastSeen: 0,
  });
  return tokenRef;
}

describe('enrollment', () => {
  test('is refused with a ticket that was used', async () => {
    await expectRefusal(phone.enrollDevice(), 'proof_required');
  });

  test('is refused in a session that a key opened', async () => {
    await signInWithKey(phone);

    await expectRefusal(phone.enrollDevice(), 'proof_required');
  });

  test("is refused with another session's ticket", async () => {
    const tablet = await signInOnNewDevice(phone);
    tablet.session.enrollmentTicket = phone.session.enrollmentTicket;

    await expectRefusal(tablet.enrollDevice(), 'proof_required');
  });

  test('is refused with a ticket that is 10 minutes old', async () => {
    const tablet = await signInOnNewDevice(team.admin);
    context.advanceClock(10 * MINUTE_MS);

    await expectRefusal(tablet.enrollDevice(), 'proof_required');
  });

  test("with a password proof replaces the device's key", async () => {
    const { keyId } = await phone.callWithPassword('enrollDevice', {
      publicKey: phone.getPublicKey(),
    });

    expect(await listKeyIds()).toEqual([keyId]);
  });

  test('of a public key that is not a curve point yields no valid proof', async () => {
    const { keyId } = await phone.callWithPassword('enrollDevice', {
      publicKey: `02${'00'.repeat(31)}`,
    });
    phone.keyId = keyId;

    await expectRefusal(signInWithKey(phone), 'proof_invalid');
  });

  test('ends with disableBiometrics, which clears biometricEnabled', async () => {
    await phone.callOperation('disableBiometrics', {});

    expect(await listKeyIds()).toEqual([]);
    expect((await team.readUser(phone.uid)).biometricEnabled).toBe(false);
  });

  test('ends when someone else signs in on the device', async () => {
    await team.admin.callWithPassword('openSession', {
      orgId: team.orgId,
      device: phone.device,
      enrolledKeyId: phone.keyId,
    });

    expect(await listKeyIds()).toEqual([]);
  });

  test('remains when its owner signs in again', async () => {
    await openSession(phone, await createChallengeProof(phone), {
      enrolledKeyId: phone.keyId,
    });

    expect(await listKeyIds()).toEqual([phone.keyId]);
  });
});

test('listDevices lists each device once, latest sign-in first', async () => {
  await signInWithKey(phone);
  const tablet = await signInOnNewDevice(phone);

  expect((await phone.callOperation('listDevices', {})).devices).toMatchObject([
    { ...tablet.device, hasBiometrics: false },
    { ...phone.device, hasBiometrics: true },
  ]);
});

test("removeDevice leaves the user's other devices signed in", async () => {
  const tablet = await signInOnNewDevice(phone);

  await phone.callOperation('removeDevice', { deviceId: tablet.device.id });

  expect((await phone.callOperation('listDevices', {})).devices).toMatchObject([
    { id: phone.device.id, hasBiometrics: true },
  ]);
});

test("removeDevice does not reach another user's device", async () => {
  await team.admin.callOperation('removeDevice', { deviceId: phone.device.id });

  expect(await getOutcome(phone.sendWithProof('unlockSession', {}))).toBe('ok');
});

test('closeSession deletes the device token and keeps the key', async () => {
  const tokenRef = await registerDeviceToken(phone);

  await phone.callOperation('closeSession', {});

  expect((await tokenRef.get()).exists).toBe(false);
  expect(await listKeyIds()).toEqual([phone.keyId]);
});

test.each([
  [
    'removeDevice',
    () => phone.callOperation('removeDevice', { deviceId: phone.device.id }),
  ],
  ['signOutUser', () => signOutUser(team.admin, phone)],
  ['suspendUser', () => suspendUser(team.admin, phone)],
  ['resetPassword', () => resetPassword(context, phone.login)],
])('%s deletes the key and the device token', async (_operation, signOut) => {
  const tokenRef = await registerDeviceToken(phone);

  await signOut();

  expect((await tokenRef.get()).exists).toBe(false);
  expect(await listKeyIds()).toEqual([]);
});
