import {
  AppError,
  getDeviceTokenId,
  isEntitled,
  PASSWORD_PROVIDER,
} from '../../../domain';
import { getCollections } from '../core/collections';
import { getReceiptRef } from '../core/receipts';
import { getPasswordCredential, syncClaims } from './authAccounts';
import { renewKey } from './deviceKeys';
import { defineGuardedOperation, requireProof } from './guard';
import { listSessions, signOutDevices } from './sessions';

export const closeSession = defineGuardedOperation({
  name: 'closeSession',
  access: 'session',
  async execute({ transaction, session }) {
    const { sessions, deviceTokens } = transaction.collections;
    transaction.delete(sessions.doc(session.id));
    transaction.delete(
      deviceTokens.doc(getDeviceTokenId(session.uid, session.device.id))
    );
    return null;
  },
});

/** Confirms who is at the lock screen. It does not extend the session. */
export const unlockSession = defineGuardedOperation({
  name: 'unlockSession',
  access: 'entitled',
  async execute(scope) {
    requireProof(scope);
    if (scope.evidence?.kind === 'token') {
      await renewKey(scope.transaction, scope.user.id, scope.session.device.id);
    }
    return null;
  },
});

/** The app calls this when its claims differ from its User record. */
export const refreshClaims = defineGuardedOperation({
  name: 'refreshClaims',
  access: 'entitled',
  execute: async () => null,
  afterCommit: (context, _input, uid) => syncClaims(context, uid),
});

/**
 * Tells whether a request whose reply was lost took effect. If it did not, its
 * ID is closed, so that a copy still in transit cannot take effect afterwards.
 */
export const resolveRequest = defineGuardedOperation({
  name: 'resolveRequest',
  access: 'session',
  async execute(
    { transaction, user, session: { uid } },
    { unresolvedRequestId }
  ) {
    const receiptRef = getReceiptRef(
      transaction.collections,
      uid,
      unresolvedRequestId
    );
    const receipt = await transaction.read(receiptRef);
    if (receipt?.request) {
      // Every other stored result is data that only an entitled user may see.
      if (!isEntitled(user) && receipt.request.operation !== 'requestRoles') {
        throw new AppError('not_entitled');
      }
      return {
        isApplied: true,
        result: JSON.parse(receipt.request.resultJson),
      };
    }
    transaction.set(receiptRef, {
      uid,
      request: null,
      evidence: null,
      events: [],
      at: transaction.now,
    });
    return { isApplied: false };
  },
});

/**
 * Firebase revokes every refresh token on a password change, so this session
 * ends too and the app opens a new one. Only this device's key remains.
 */
export const changePassword = defineGuardedOperation({
  name: 'changePassword',
  access: 'entitled',
  async execute(scope) {
    const { transaction, user, session } = scope;
    requireProof(scope);
    if (user.signInProvider !== PASSWORD_PROVIDER) {
      throw new AppError(
        'invalid_input',
        'A single sign-on user has no password'
      );
    }
    await signOutDevices(
      transaction,
      user.id,
      (deviceId) => deviceId !== session.device.id
    );
    for (const { id } of await listSessions(transaction, user.id)) {
      transaction.delete(transaction.collections.sessions.doc(id));
    }
    return null;
  },
  async afterCommit({ auth, db }, { newPassword }, uid) {
    const { credentialId } = getPasswordCredential(
      await auth.updateUser(uid, { password: newPassword })
    );
    await getCollections(db).users.doc(uid).update({ credentialId });
  },
});
