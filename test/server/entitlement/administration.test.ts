import { createUserRequest } from '../../support/accessRequests';
import {
  CHANGE_REASON,
  inviteUser,
  reinstateUser,
  setRoles,
  signOutUser,
  suspendUser,
} from '../../support/administration';
import { readDocuments } from '../../support/documents';
import { createIsolatedContext } from '../../support/isolatedContext';
import { expectRefusal, getSortedOutcomes } from '../../support/outcomes';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;

beforeEach(async () => {
  team = await createTeam({}, { context, hasAccount: false });
});

async function readRoster() {
  return (await team.collections.organizations.doc(team.orgId).get()).get(
    'roster'
  );
}

function demoteUser(administrator, user) {
  return setRoles(administrator, user, ['viewer']);
}

test('each change is recorded with who and why, in order of time', async () => {
  const member = await inviteUser(team.admin, 'member');
  await setRoles(team.admin, member, ['releaser']);
  await suspendUser(team.admin, member);
  await reinstateUser(team.admin, member);
  await signOutUser(team.admin, member);

  const actor = { actorId: team.admin.uid, actorName: 'Name of admin' };
  expect(
    await readDocuments(
      team.collections.getUserChanges(member.uid).orderBy('at')
    )
  ).toMatchObject([
    { ...actor, kind: 'added', roles: ['viewer'] },
    ...['roles_changed', 'suspended', 'reinstated', 'signed_out'].map(
      (kind) => ({ ...actor, kind, roles: ['releaser'], reason: CHANGE_REASON })
    ),
  ]);
});

test('the roster follows roles and suspension', async () => {
  const member = await inviteUser(team.admin, 'member', ['authorizer']);
  const emptyRoster = {
    administrators: [team.admin.uid],
    authorizers: [],
    releasers: [],
    suspended: [],
  };

  expect(await readRoster()).toEqual({
    ...emptyRoster,
    authorizers: [member.uid],
  });
  await setRoles(team.admin, member, ['releaser']);
  expect(await readRoster()).toEqual({
    ...emptyRoster,
    releasers: [member.uid],
  });
  await suspendUser(team.admin, member);
  expect(await readRoster()).toEqual({
    ...emptyRoster,
    suspended: [member.uid],
  });
});

test.each([
  ['addUser', { userId: 'someone', displayName: 'Someone', roles: ['viewer'] }],
  ['approveUserRequest', { userRequestId: 'any', roles: ['viewer'] }],
  ['reissueActivationCode', { uid: 'any' }],
  ['setUserRoles', { uid: 'any', roles: ['viewer'], reason: CHANGE_REASON }],
  ['reinstateUser', { uid: 'any', reason: CHANGE_REASON }],
  ['unlockSession', {}],
])('%s needs step-up', async (name, fields) => {
  await expectRefusal(team.admin.sendRequest(name, fields), 'proof_required');
});

describe.each([
  ['setUserRoles', demoteUser],
  ['suspendUser', suspendUser],
  ['reinstateUser', reinstateUser],
])('%s', (_name, changeUser) => {
  test("is refused on the administrator's own record", async () => {
    await expectRefusal(changeUser(team.admin, team.admin), 'own_entitlement');
  });

  test('does not bypass a pending request', async () => {
    const { userRef } = await createUserRequest(team, 'newcomer');

    await expectRefusal(
      changeUser(team.admin, { uid: userRef }),
      'user_changed'
    );
  });
});

test.each([
  ['suspend', suspendUser, 'not_entitled'],
  ['demote', demoteUser, 'missing_role'],
])(
  'two administrators who %s each other leave one',
  async (_action, changeUser, refusalCode) => {
    const admin2 = await team.addMember('admin2', ['administrator']);

    const outcomes = await getSortedOutcomes([
      changeUser(team.admin, admin2),
      changeUser(admin2, team.admin),
    ]);

    expect(outcomes).toEqual([refusalCode, 'ok']);
    expect((await readRoster()).administrators).toHaveLength(1);
  }
);
