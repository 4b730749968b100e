import { randomUUID } from 'node:crypto';
import { toDecisionItem } from '../../../domain';
import { PASSWORD } from '../../support/team';

/** For each callable, an input that its schema accepts. None ends the sender's session. */
export function buildWellFormedInputs(team, draft) {
  const { orgId } = team;
  const { keyId, device } = team.initiator;
  const requestId = randomUUID();
  const roles = ['viewer'];
  const reason = 'A reason';
  const profile = { userId: randomUUID(), displayName: 'Someone' };
  const tokenProof = { kind: 'token', idToken: 'not.a.token' };
  const signatureProof = team.initiator.signMessage('another message');
  const reviewedDraft = { paymentId: draft.id, version: draft.version };
  const userChange = { requestId, uid: 'unknown', reason };

  return {
    getSignInOptions: { orgId, keyId },
    createChallenge: { keyId },
    openSession: { orgId, proof: tokenProof, enrolledKeyId: keyId, device },
    requestAccess: { orgId, ...profile, password: PASSWORD, roles },
    activateAccount: {
      orgId,
      userId: 'admin',
      code: 'AAAA',
      credential: { kind: 'password', password: PASSWORD },
    },
    closeSession: {},
    requestRoles: { requestId, roles, profile },
    unlockSession: { requestId, proof: signatureProof },
    refreshClaims: {},
    resolveRequest: { unresolvedRequestId: requestId },
    enrollDevice: {
      publicKey: team.initiator.getPublicKey(),
      enrollmentTicket: 'unknown',
      proof: tokenProof,
    },
    disableBiometrics: {},
    changePassword: { newPassword: PASSWORD, proof: tokenProof },
    listDevices: {},
    removeDevice: { deviceId: 'unknown' },
    savePayment: {
      requestId,
      draft: null,
      fields: team.buildFields(),
      submit: true,
    },
    cancelPayment: { requestId, ...reviewedDraft },
    decidePayments: {
      requestId,
      action: 'reject',
      items: [toDecisionItem(draft, draft.amount)],
      reason,
    },
    approveUserRequest: { requestId, userRequestId: 'unknown', roles },
    rejectUserRequest: { requestId, userRequestId: 'unknown', reason },
    addUser: { requestId, ...profile, roles },
    reissueActivationCode: { requestId, uid: 'unknown' },
    setUserRoles: { ...userChange, roles },
    suspendUser: userChange,
    reinstateUser: userChange,
    signOutUser: userChange,
  };
}
