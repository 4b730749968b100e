export const CHANGE_REASON = 'Quarterly access review';

export function inviteUser(administrator, userId, roles = ['viewer']) {
  return administrator.sendWithProof('addUser', {
    userId,
    displayName: `Name of ${userId}`,
    roles,
  });
}

export function setRoles(administrator, { uid }, roles) {
  return administrator.sendWithProof('setUserRoles', {
    uid,
    roles,
    reason: CHANGE_REASON,
  });
}

export function suspendUser(administrator, { uid }) {
  return administrator.sendRequest('suspendUser', {
    uid,
    reason: CHANGE_REASON,
  });
}

export function reinstateUser(administrator, { uid }) {
  return administrator.sendWithProof('reinstateUser', {
    uid,
    reason: CHANGE_REASON,
  });
}

export function signOutUser(administrator, { uid }) {
  return administrator.sendRequest('signOutUser', {
    uid,
    reason: CHANGE_REASON,
  });
}
