import { Actor } from '../../../dev/actors/Actor';
import { requestIdToken } from '../../../dev/actors/authApi';
import { httpTransport } from '../../../dev/actors/transports';
import { getAccountEmail } from '../../../domain';
import {
  createUserRequest,
  rejectRequest,
  signInAs,
} from '../../support/accessRequests';
import { setRoles, suspendUser } from '../../support/administration';
import { createTeam, PASSWORD } from '../../support/team';

export const WITHOUT_SESSION = [
  'signedOut',
  'passwordTokenOnly',
  'endedSession',
  'expiredSession',
];
export const WITHOUT_ENTITLEMENT = [
  'noRecord',
  'requested',
  'rejected',
  'suspended',
  'suspendedInSession',
  'noRole',
];
export const ENTITLED = [
  'initiator',
  'authorizer',
  'releaser',
  'viewer',
  'staleClaims',
  'administrator',
  'foreignAdministrator',
];

const PRIVILEGED_ROLES = [
  'initiator',
  'authorizer',
  'releaser',
  'administrator',
];

/** Adds a privileged member, whose ID token keeps its claims after `changeMember`. */
async function addChangedMember(team, userId, changeMember) {
  const member = await team.addMember(userId, PRIVILEGED_ROLES);
  await changeMember(member);
  return member;
}

async function createCallersWithoutSession(team) {
  const passwordTokenOnly = new Actor(team.admin.login, httpTransport);
  passwordTokenOnly.session = await passwordTokenOnly.createPasswordProof();
  return {
    signedOut: new Actor(
      (await team.addMember('signed-out', PRIVILEGED_ROLES)).login,
      httpTransport
    ),
    passwordTokenOnly,
    endedSession: await addChangedMember(team, 'ended', (member) =>
      member.callOperation('closeSession', {})
    ),
    expiredSession: await addChangedMember(team, 'expired', ({ session }) =>
      team.collections.sessions
        .doc(session.sessionId)
        .update({ endsAt: Date.now() })
    ),
  };
}

async function createCallersWithoutEntitlement(team) {
  const suspendedInSession = await addChangedMember(
    team,
    'suspended',
    (member) => suspendUser(team.admin, member)
  );
  await requestIdToken('signUp', {
    email: getAccountEmail(team.orgId, 'no-record'),
    password: PASSWORD,
  });
  await createUserRequest(team, 'requested');
  await rejectRequest(team.admin, await createUserRequest(team, 'rejected'));
  return {
    suspendedInSession,
    noRecord: await signInAs(team, 'no-record'),
    requested: await signInAs(team, 'requested'),
    rejected: await signInAs(team, 'rejected'),
    noRole: await addChangedMember(team, 'no-role', (member) =>
      setRoles(team.admin, member, [])
    ),
    suspended: await signInAs(team, 'suspended'),
  };
}

async function createEntitledCallers(team) {
  return {
    initiator: await team.addMember('initiator', ['initiator']),
    authorizer: await team.addMember('authorizer', ['authorizer']),
    releaser: await team.addMember('releaser', ['releaser']),
    viewer: await team.addMember('viewer', ['viewer']),
    administrator: await team.addMember('administrator', ['administrator']),
    staleClaims: await addChangedMember(team, 'demoted', (member) =>
      setRoles(team.admin, member, ['viewer'])
    ),
    foreignAdministrator: (await createTeam({}, { hasAccount: false })).admin,
  };
}

/** One actor for each kind of caller. Each calls the Functions emulator over HTTP. */
export async function createCallers(team) {
  const callers = {
    ...(await createCallersWithoutSession(team)),
    ...(await createCallersWithoutEntitlement(team)),
    ...(await createEntitledCallers(team)),
  };
  for (const caller of Object.values(callers)) {
    caller.transport = httpTransport;
  }
  return callers;
}
