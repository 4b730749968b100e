import { Actor, waitForNextSecond } from '../../../dev/actors/Actor';
import { requestIdToken } from '../../../dev/actors/authApi';
import { httpTransport } from '../../../dev/actors/transports';
import { signInAs } from '../../support/accessRequests';
import { expectRefusal, getOutcome } from '../../support/outcomes';
import {
  createUnspentProof,
  openSession,
  signInOnNewDevice,
  signInWithKey,
} from '../../support/sessions';
import { createTeam } from '../../support/team';

const NEW_PASSWORD = 'another-long-password';

let team;

beforeAll(async () => {
  team = await createTeam(
    { viewer: ['viewer'] },
    { transport: httpTransport, hasAccount: false }
  );
});

describe('a password proof', () => {
  test('opens one session only', async () => {
    const proof = await createUnspentProof(team.viewer);
    await openSession(team.viewer, proof);

    await expectRefusal(openSession(team.viewer, proof), 'proof_spent');
  });

  test("is refused in another user's session", async () => {
    const proof = await createUnspentProof(team.admin);

    await expectRefusal(
      team.viewer.sendRequest('unlockSession', { proof }),
      'proof_invalid'
    );
  });

  test('opens no session in another organization', async () => {
    const { orgId } = await createTeam({}, { hasAccount: false });

    await expectRefusal(
      openSession(team.viewer, await createUnspentProof(team.viewer), {
        orgId,
      }),
      'proof_invalid'
    );
  });

  test("is refused after the password was replaced with only a session's token", async () => {
    const victim = await team.addMember('victim', ['authorizer']);
    await waitForNextSecond();
    await requestIdToken('update', {
      idToken: victim.session.idToken,
      password: NEW_PASSWORD,
    });
    const impostor = new Actor(
      { ...victim.login, password: NEW_PASSWORD },
      httpTransport
    );
    const proof = await impostor.createPasswordProof();

    await expectRefusal(
      victim.sendRequest('unlockSession', { proof }),
      'proof_invalid'
    );
    await expectRefusal(openSession(impostor, proof), 'proof_invalid');
  });
});

describe("a session's own token", () => {
  test.each([
    ['step up', (proof) => team.viewer.sendRequest('unlockSession', { proof })],
    ['open a session', (proof) => openSession(team.viewer, proof)],
  ])('cannot %s', async (_description, sendProof) => {
    await signInWithKey(team.viewer);

    await expectRefusal(
      sendProof({ kind: 'token', idToken: team.viewer.session.idToken }),
      'proof_invalid'
    );
  });
});

describe('changePassword', () => {
  const input = { newPassword: NEW_PASSWORD };

  test('is refused without a proof', async () => {
    await expectRefusal(
      team.viewer.callOperation('changePassword', input),
      'proof_required'
    );
  });

  test('does not accept a device key as proof', async () => {
    const proof = team.viewer.signIntent('changePassword', input);

    await expectRefusal(
      team.viewer.callOperation('changePassword', { ...input, proof }),
      'invalid_input'
    );
  });

  describe('once applied', () => {
    let phone;
    let tablet;
    let earlierProof;

    beforeAll(async () => {
      phone = await team.addMember('changer', ['viewer']);
      tablet = await signInOnNewDevice(phone);
      await tablet.enrollDevice();
      earlierProof = await createUnspentProof(phone);
      await phone.callOperation('changePassword', {
        ...input,
        proof: await createUnspentProof(phone),
      });
    });

    test('has ended every session', async () => {
      await expectRefusal(
        phone.callOperation('listDevices', {}),
        'session_ended'
      );
      await expectRefusal(
        tablet.callOperation('listDevices', {}),
        'session_ended'
      );
    });

    test('lets the new password sign in', async () => {
      expect(
        (await signInAs(team, 'changer', { password: NEW_PASSWORD })).uid
      ).toBe(phone.uid);
    });

    test('refuses the old password', async () => {
      await expect(signInAs(team, 'changer')).rejects.toThrow(
        'INVALID_PASSWORD'
      );
    });

    test('refuses an unspent proof of the old password', async () => {
      await expectRefusal(openSession(phone, earlierProof), 'proof_invalid');
    });

    test('has kept only the key of the device that changed it', async () => {
      expect(await getOutcome(signInWithKey(phone))).toBe('ok');
      await expectRefusal(signInWithKey(tablet), 'biometric_key_invalid');
    });
  });
});
