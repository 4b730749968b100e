import { AppError, type UserRequest } from '../../../domain';
import { getCollections } from '../core/collections';
import { syncClaims } from './authAccounts';
import { defineGuardedOperation, requireProof, type Scope } from './guard';
import { applyUserChange } from './userChanges';

async function closeUserRequest(
  { transaction, user }: Scope,
  userRequestId: string,
  outcome: Pick<UserRequest, 'status' | 'reason'>
): Promise<UserRequest> {
  const requestRef = transaction.collections.userRequests.doc(userRequestId);
  const request = await transaction.read(requestRef);
  if (request?.orgId !== user.orgId) {
    throw new AppError('not_found');
  }
  if (request.status !== 'pending') {
    throw new AppError('already_decided');
  }
  transaction.set(requestRef, {
    ...request,
    ...outcome,
    decidedBy: user.id,
    decidedByName: user.displayName,
    decidedAt: transaction.now,
  });
  return request;
}

export const approveUserRequest = defineGuardedOperation({
  name: 'approveUserRequest',
  access: 'administrator',
  async execute(scope, { userRequestId, roles }) {
    requireProof(scope);
    const request = await closeUserRequest(scope, userRequestId, {
      status: 'approved',
      reason: null,
    });
    if (!roles.every((role) => request.requestedRoles.includes(role))) {
      throw new AppError(
        'invalid_input',
        'roles must be a subset of requestedRoles'
      );
    }
    await applyUserChange(scope.transaction, {
      uid: request.userRef,
      kind: 'approved',
      actor: scope.user,
      changes: { status: 'active', roles, requestCode: null },
    });
    return null;
  },
  async afterCommit(context, { userRequestId }) {
    const request = await getCollections(context.db)
      .userRequests.doc(userRequestId)
      .get();
    await syncClaims(context, request.get('userRef'));
  },
});

export const rejectUserRequest = defineGuardedOperation({
  name: 'rejectUserRequest',
  access: 'administrator',
  async execute(scope, { userRequestId, reason }) {
    const request = await closeUserRequest(scope, userRequestId, {
      status: 'rejected',
      reason,
    });
    await applyUserChange(scope.transaction, {
      uid: request.userRef,
      kind: 'rejected',
      actor: scope.user,
      reason,
      changes: {
        status: 'rejected',
        requestCode: null,
        rejectionReason: reason,
      },
    });
    return null;
  },
});
