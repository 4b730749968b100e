import {
  createAdministrator,
  createOrganization,
  freeUserId,
  resetPassword,
  setMarketBiometrics,
} from '../../../functions/src/access/operatorOperations';
import {
  activateAccount,
  createUserRequest,
  readUserRequest,
  rejectRequest,
  signInAs,
} from '../../support/accessRequests';
import { setRoles, suspendUser } from '../../support/administration';
import { createIsolatedContext } from '../../support/isolatedContext';
import { expectRefusal } from '../../support/outcomes';
import { BIOMETRIC_MARKET, createTeam } from '../../support/team';

const NEW_PASSWORD = 'another-long-password';

const context = createIsolatedContext();
let team;

beforeAll(async () => {
  team = await createTeam({}, { context, hasAccount: false });
});

test('createOrganization does not overwrite an organization', async () => {
  const fields = {
    id: team.orgId,
    name: 'Other',
    market: 'FR',
    reportingCurrency: 'JPY',
    timeZone: 'UTC',
  };

  await expectRefusal(createOrganization(context, fields), 'invalid_input');
});

test('createAdministrator refuses an unknown organization', async () => {
  await expectRefusal(
    createAdministrator(context, {
      orgId: 'unknown',
      userId: 'admin',
      displayName: 'Admin',
    }),
    'not_found'
  );
});

test('setMarketBiometrics keeps the other markets', async () => {
  await setMarketBiometrics(context, 'FR', false);

  expect(
    (await team.collections.marketSettings.get()).get('biometrics')
  ).toEqual({ [BIOMETRIC_MARKET]: true, FR: false });
});

describe('resetPassword', () => {
  async function addResetMember(userId) {
    const member = await team.addMember(userId, ['authorizer']);
    const { activationCode } = await resetPassword(context, member.login);
    return { member, activationCode };
  }

  test('invalidates the old password at once', async () => {
    const { member } = await addResetMember('reset1');

    await expectRefusal(member.signIn(), 'proof_invalid');
  });

  test('issues a code that restores the same user with their roles', async () => {
    const { member, activationCode } = await addResetMember('reset2');

    await activateAccount(team, 'reset2', activationCode, NEW_PASSWORD);

    expect(
      (await signInAs(team, 'reset2', { password: NEW_PASSWORD })).uid
    ).toBe(member.uid);
    expect((await context.auth.getUser(member.uid)).customClaims.roles).toEqual(
      ['authorizer']
    );
  });

  test('does not let an administrator obtain a code for the user', async () => {
    const { member } = await addResetMember('reset3');

    await expectRefusal(
      team.admin.sendWithProof('reissueActivationCode', { uid: member.uid }),
      'user_changed'
    );
  });

  test('does not end a suspension', async () => {
    const { member, activationCode } = await addResetMember('reset4');
    await suspendUser(team.admin, member);

    await activateAccount(team, 'reset4', activationCode);

    expect((await team.readUser(member.uid)).status).toBe('suspended');
  });

  test('refuses an unknown user', async () => {
    await expectRefusal(
      resetPassword(context, team.buildLogin('unknown')),
      'not_found'
    );
  });
});

describe('freeUserId', () => {
  test('deletes a rejected requester, so that another person can take the user ID', async () => {
    const request = await createUserRequest(team, 'contested');
    await rejectRequest(team.admin, request);

    await freeUserId(context, team.buildLogin('contested'));

    expect(await team.readUser(request.userRef)).toBeUndefined();
    expect(await readUserRequest(team, request.code)).toBeUndefined();
    expect((await team.addMember('contested', ['viewer'])).uid).not.toBe(
      request.userRef
    );
  });

  test('keeps a user who ever held a role', async () => {
    const member = await team.addMember('former', ['viewer']);
    await setRoles(team.admin, member, []);

    await expectRefusal(freeUserId(context, member.login), 'user_changed');
  });
});
