import {
  createDirectTransport,
  httpTransport,
} from '../../../dev/actors/transports';
import { HOUR_MS, MINUTE_MS } from '../../../domain';
import { resetPassword } from '../../../functions/src/access/operatorOperations';
import {
  reinstateUser,
  setRoles,
  signOutUser,
  suspendUser,
} from '../../support/administration';
import { getClientReadStatus } from '../../support/documents';
import { getOutcome } from '../../support/outcomes';
import { createChallengeProof, openSession } from '../../support/sessions';
import { createTeam } from '../../support/team';

const FULL_ACCESS = { callable: 'ok', organization: 200, ownRecord: 200 };
const OWN_RECORD_ONLY = {
  callable: 'not_entitled',
  organization: 403,
  ownRecord: 200,
};
const NO_ACCESS = {
  callable: 'session_ended',
  organization: 403,
  ownRecord: 403,
};

let team;
let member;
let memberCount = 0;

beforeAll(async () => {
  team = await createTeam({}, { hasAccount: false });
});

beforeEach(async () => {
  memberCount += 1;
  member = await team.addMember(`member${memberCount}`, ['viewer']);
});

/** What the member's ID token gets from the callables and from the rules. */
async function getAccess() {
  return {
    callable: await getOutcome(
      httpTransport('listDevices', {}, member.session)
    ),
    organization: await getClientReadStatus(
      member,
      `organizations/${team.orgId}`
    ),
    ownRecord: await getClientReadStatus(member, `users/${member.uid}`),
  };
}

async function signInEarlier(ageMs) {
  const transport = createDirectTransport({
    ...team.context,
    now: () => Date.now() - ageMs,
  });
  await member.adoptSession(
    await openSession(
      { ...member, transport },
      await createChallengeProof(member)
    )
  );
}

test('a session works until 8 hours have passed', async () => {
  await signInEarlier(8 * HOUR_MS - MINUTE_MS);

  expect(await getAccess()).toEqual(FULL_ACCESS);
});

test.each([
  ['8 hours', () => signInEarlier(8 * HOUR_MS)],
  ['sign-out', () => member.callOperation('closeSession', {})],
  [
    "its device's removal",
    () => member.callOperation('removeDevice', { deviceId: member.device.id }),
  ],
  ['sign-out by an administrator', () => signOutUser(team.admin, member)],
  ['a password reset', () => resetPassword(team.context, member.login)],
])(
  'rules and callables refuse a session after %s',
  async (_description, endSession) => {
    await endSession();

    expect(await getAccess()).toEqual(NO_ACCESS);
  }
);

test.each([
  ['suspension', () => suspendUser(team.admin, member)],
  ['the loss of every role', () => setRoles(team.admin, member, [])],
])(
  'after %s a session reads only its own record',
  async (_description, removeEntitlement) => {
    await removeEntitlement();

    expect(await getAccess()).toEqual(OWN_RECORD_ONLY);
  }
);

test('reinstatement does not restore a session', async () => {
  await suspendUser(team.admin, member);
  await reinstateUser(team.admin, member);

  expect(await getAccess()).toEqual(NO_ACCESS);
});

test('step-up does not extend a session', async () => {
  await member.sendWithProof('unlockSession', {});

  const session = await team.collections.sessions
    .doc(member.session.sessionId)
    .get();
  expect(session.get('endsAt')).toBe(member.session.startedAt + 8 * HOUR_MS);
});
