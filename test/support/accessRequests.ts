import { readDocuments } from './documents';
import { signInOnNewDevice } from './sessions';
import { PASSWORD } from './team';

export function requestAccess(team, userId, overrides = {}) {
  return team.admin.transport('requestAccess', {
    ...team.buildLogin(userId),
    displayName: `Name of ${userId}`,
    roles: ['viewer'],
    ...overrides,
  });
}

/** Returns the UserRequest record. */
export async function createUserRequest(team, userId, overrides) {
  const { code } = await requestAccess(team, userId, overrides);
  return readUserRequest(team, code);
}

export async function readUserRequest(team, code) {
  const [request] = await readDocuments(
    team.collections.userRequests
      .where('orgId', '==', team.orgId)
      .where('code', '==', code)
  );
  return request;
}

export function approveRequest(
  administrator,
  request,
  roles = request.requestedRoles
) {
  return administrator.sendWithProof('approveUserRequest', {
    userRequestId: request.id,
    roles,
  });
}

export function rejectRequest(
  administrator,
  request,
  reason = 'Unknown person'
) {
  return administrator.sendRequest('rejectUserRequest', {
    userRequestId: request.id,
    reason,
  });
}

export function signInAs(team, userId, loginOverrides = {}) {
  return signInOnNewDevice({
    login: { ...team.buildLogin(userId), ...loginOverrides },
    transport: team.admin.transport,
  });
}

export function activateAccount(team, userId, code, password = PASSWORD) {
  return team.admin.transport('activateAccount', {
    orgId: team.orgId,
    userId,
    code,
    credential: { kind: 'password', password },
  });
}
