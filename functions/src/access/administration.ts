import {
  AppError,
  type IssuedActivation,
  type User,
  type UserStatus,
} from '../../../domain';
import type { ServerContext } from '../core/context';
import { createInvitedUser, issueActivationCode } from './activation';
import { syncClaims } from './authAccounts';
import { defineGuardedOperation, requireProof, type Scope } from './guard';
import { signOutDevices } from './sessions';
import { applyUserChange } from './userChanges';

/**
 * Nobody changes their own entitlement, and the transaction also reads the
 * actor's record. So an organization always keeps an administrator.
 */
async function readColleague(
  { transaction, user }: Scope,
  uid: string,
  expectedStatus: UserStatus
): Promise<User> {
  if (uid === user.id) {
    throw new AppError('own_entitlement');
  }
  const colleague = await transaction.read(
    transaction.collections.users.doc(uid)
  );
  if (colleague?.orgId !== user.orgId) {
    throw new AppError('not_found');
  }
  if (colleague.status !== expectedStatus) {
    throw new AppError(
      'user_changed',
      `Expected status=${expectedStatus}, found ${colleague.status}`
    );
  }
  return colleague;
}

function redactActivationCode(result: IssuedActivation): IssuedActivation {
  return { ...result, activationCode: null };
}

function syncColleagueClaims(
  context: ServerContext,
  { uid }: { uid: string }
): Promise<void> {
  return syncClaims(context, uid);
}

export const addUser = defineGuardedOperation({
  name: 'addUser',
  access: 'administrator',
  async execute(scope, { userId, displayName, roles }) {
    requireProof(scope);
    const { transaction, user } = scope;
    return createInvitedUser(
      transaction,
      { orgId: user.orgId, userId, displayName },
      roles,
      user
    );
  },
  redactResult: redactActivationCode,
});

/** Only before the first activation: a later code would let an administrator act as the user. */
export const reissueActivationCode = defineGuardedOperation({
  name: 'reissueActivationCode',
  access: 'administrator',
  async execute(scope, { uid }) {
    requireProof(scope);
    const colleague = await readColleague(scope, uid, 'active');
    if (colleague.activatedAt !== null) {
      throw new AppError('user_changed', 'The user has already activated');
    }
    await applyUserChange(scope.transaction, {
      uid,
      kind: 'code_reissued',
      actor: scope.user,
    });
    return issueActivationCode(scope.transaction, uid);
  },
  redactResult: redactActivationCode,
});

export const setUserRoles = defineGuardedOperation({
  name: 'setUserRoles',
  access: 'administrator',
  async execute(scope, { uid, roles, reason }) {
    requireProof(scope);
    await readColleague(scope, uid, 'active');
    await applyUserChange(scope.transaction, {
      uid,
      kind: 'roles_changed',
      actor: scope.user,
      reason,
      changes: { roles },
    });
    return null;
  },
  afterCommit: syncColleagueClaims,
});

export const suspendUser = defineGuardedOperation({
  name: 'suspendUser',
  access: 'administrator',
  async execute(scope, { uid, reason }) {
    await readColleague(scope, uid, 'active');
    await applyUserChange(scope.transaction, {
      uid,
      kind: 'suspended',
      actor: scope.user,
      reason,
      changes: { status: 'suspended' },
    });
    await signOutDevices(scope.transaction, uid);
    return null;
  },
  afterCommit: syncColleagueClaims,
});

export const reinstateUser = defineGuardedOperation({
  name: 'reinstateUser',
  access: 'administrator',
  async execute(scope, { uid, reason }) {
    requireProof(scope);
    await readColleague(scope, uid, 'suspended');
    await applyUserChange(scope.transaction, {
      uid,
      kind: 'reinstated',
      actor: scope.user,
      reason,
      changes: { status: 'active' },
    });
    return null;
  },
  afterCommit: syncColleagueClaims,
});

export const signOutUser = defineGuardedOperation({
  name: 'signOutUser',
  access: 'administrator',
  async execute(scope, { uid, reason }) {
    await readColleague(scope, uid, 'active');
    await applyUserChange(scope.transaction, {
      uid,
      kind: 'signed_out',
      actor: scope.user,
      reason,
    });
    await signOutDevices(scope.transaction, uid);
    return null;
  },
});
