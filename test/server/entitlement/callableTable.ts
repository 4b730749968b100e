import { randomUUID } from 'node:crypto';
import {
  approveRequest,
  createUserRequest,
  rejectRequest,
} from '../../support/accessRequests';
import {
  inviteUser,
  reinstateUser,
  setRoles,
  signOutUser,
  suspendUser,
} from '../../support/administration';
import { cancelDraft } from '../../support/payments';
import { PASSWORD } from '../../support/team';
import { ENTITLED, WITHOUT_ENTITLEMENT, WITHOUT_SESSION } from './callers';

function mapToOutcome(callerNames, outcome) {
  return Object.fromEntries(callerNames.map((name) => [name, outcome]));
}

const EVERYONE = [...WITHOUT_SESSION, ...WITHOUT_ENTITLEMENT, ...ENTITLED];
const ANY_CALLER = mapToOutcome(EVERYONE, 'ok');
const ANY_SESSION = {
  ...ANY_CALLER,
  ...mapToOutcome(WITHOUT_SESSION, 'session_ended'),
  suspendedInSession: 'not_entitled',
};
const ANY_ROLE = {
  ...ANY_SESSION,
  ...mapToOutcome(WITHOUT_ENTITLEMENT, 'not_entitled'),
};
const NO_ROLE = { ...ANY_ROLE, ...mapToOutcome(ENTITLED, 'missing_role') };

/** The outcomes of an action on one of the organization's records. */
function allowOnly(callerName) {
  return { ...NO_ROLE, foreignAdministrator: 'not_found', [callerName]: 'ok' };
}

function submitPayment(team, { initiator }) {
  return initiator.submitPayment(team.buildFields());
}

function inviteColleague(team) {
  return inviteUser(team.admin, randomUUID());
}

function defineAdministration(name, send, createTarget = inviteColleague) {
  return { name, createTarget, send, expected: allowOnly('administrator') };
}

function defineCall(name, expected, buildInput = () => ({})) {
  return {
    name,
    expected,
    send: (caller, team) => caller.callOperation(name, buildInput(team)),
  };
}

/**
 * Every caller runs `send` on the result of `createTarget`, or else on the team.
 * A row with `changesCallers` invalidates its callers' sessions, keys or statuses.
 */
export const CALLABLE_TABLE = [
  defineCall('getSignInOptions', ANY_CALLER, ({ orgId }) => ({ orgId })),
  defineCall('createChallenge', ANY_CALLER, ({ admin }) => ({
    keyId: admin.keyId,
  })),
  defineCall(
    'requestAccess',
    mapToOutcome(EVERYONE, 'access_request_refused'),
    () => ({
      orgId: randomUUID(),
      userId: 'someone',
      displayName: 'Someone',
      password: PASSWORD,
      roles: ['viewer'],
    })
  ),
  defineCall(
    'activateAccount',
    mapToOutcome(EVERYONE, 'activation_failed'),
    ({ orgId }) => ({
      orgId,
      userId: 'admin',
      code: 'AAAA-AAAA-AAAA',
      credential: { kind: 'password', password: PASSWORD },
    })
  ),
  {
    name: 'openSession',
    send: (caller, { orgId }) =>
      caller.callWithPassword('openSession', { orgId, device: caller.device }),
    expected: { ...ANY_CALLER, foreignAdministrator: 'proof_invalid' },
  },

  defineCall('resolveRequest', ANY_SESSION, () => ({
    unresolvedRequestId: randomUUID(),
  })),
  defineCall('refreshClaims', ANY_ROLE),
  defineCall('listDevices', ANY_ROLE),
  defineCall('removeDevice', ANY_ROLE, () => ({ deviceId: randomUUID() })),
  {
    name: 'unlockSession',
    send: (caller) => caller.sendWithProof('unlockSession', {}),
    expected: ANY_ROLE,
  },
  {
    name: 'enrollDevice',
    async send(caller) {
      const { keyId } = await caller.callWithPassword('enrollDevice', {
        publicKey: caller.getPublicKey(),
      });
      caller.keyId = keyId;
    },
    expected: ANY_ROLE,
  },
  {
    name: 'disableBiometrics',
    async send(caller) {
      await caller.callOperation('disableBiometrics', {});
      caller.keyId = null;
    },
    expected: ANY_ROLE,
  },

  {
    name: 'savePayment',
    send: (caller, team) => caller.submitPayment(team.buildFields()),
    expected: { ...NO_ROLE, initiator: 'ok' },
  },
  {
    name: 'cancelPayment',
    createTarget: (team, { initiator }) =>
      initiator.saveDraft(team.buildFields()),
    send: cancelDraft,
    expected: allowOnly('initiator'),
  },
  {
    name: 'decidePayments',
    createTarget: submitPayment,
    send: (caller, payment) => caller.decidePayment('authorize', payment),
    expected: allowOnly('authorizer'),
  },
  {
    name: 'decidePayments',
    createTarget: async (team, callers) =>
      callers.authorizer.decidePayment(
        'authorize',
        await submitPayment(team, callers)
      ),
    send: (caller, payment) => caller.decidePayment('release', payment),
    expected: allowOnly('releaser'),
  },

  {
    name: 'addUser',
    send: (caller) => inviteUser(caller, randomUUID()),
    expected: { ...NO_ROLE, administrator: 'ok', foreignAdministrator: 'ok' },
  },
  defineAdministration('approveUserRequest', approveRequest, (team) =>
    createUserRequest(team, randomUUID())
  ),
  defineAdministration('rejectUserRequest', rejectRequest, (team) =>
    createUserRequest(team, randomUUID())
  ),
  defineAdministration('reissueActivationCode', (caller, { uid }) =>
    caller.sendWithProof('reissueActivationCode', { uid })
  ),
  defineAdministration('setUserRoles', (caller, colleague) =>
    setRoles(caller, colleague, ['releaser'])
  ),
  defineAdministration('suspendUser', suspendUser),
  defineAdministration('signOutUser', signOutUser),
  defineAdministration('reinstateUser', reinstateUser, async (team) => {
    const colleague = await inviteColleague(team);
    await suspendUser(team.admin, colleague);
    return colleague;
  }),

  { ...defineCall('closeSession', ANY_SESSION), changesCallers: true },
  {
    name: 'requestRoles',
    changesCallers: true,
    send: (caller) =>
      caller.sendRequest('requestRoles', {
        roles: ['administrator'],
        profile: { userId: randomUUID(), displayName: 'Someone' },
      }),
    expected: {
      ...ANY_SESSION,
      ...mapToOutcome([...ENTITLED, 'requested', 'suspended'], 'user_changed'),
      noRecord: 'access_request_refused',
    },
  },
  {
    name: 'changePassword',
    changesCallers: true,
    send: (caller) =>
      caller.callWithPassword('changePassword', {
        newPassword: 'another-long-password',
      }),
    expected: ANY_ROLE,
  },
];
