import {
  AppError,
  type OperationInput,
  type Role,
  type User,
} from '../../../domain';
import { generateCode, generateId } from '../core/crypto';
import { definePublicOperation } from '../core/operation';
import { getReceiptRef } from '../core/receipts';
import type { NotificationEvent } from '../core/records';
import { runTransaction, type BufferedTransaction } from '../core/transaction';
import { createPasswordAccount } from './authAccounts';
import { defineGuardedOperation, type Scope } from './guard';
import { readOrganization } from './organizations';
import { isOrganizationProvider } from './proof';
import { consumeHourlyLimit } from './rateLimit';
import { endUnregisteredSessions } from './sessions';
import { buildUser, reserveUserId } from './users';

const REQUEST_CODE_LENGTH = 6;
const HOURLY_REQUEST_LIMIT = { user: 3, ipAddress: 10, organization: 50 };

async function createUserRequest(
  transaction: BufferedTransaction,
  user: User,
  requestedRoles: Role[]
): Promise<{ code: string; event: NotificationEvent }> {
  const { users, userRequests } = transaction.collections;
  const { roster } = await readOrganization(transaction, user.orgId);
  const id = generateId();
  const code = generateCode(REQUEST_CODE_LENGTH);
  transaction.set(users.doc(user.id), {
    ...user,
    status: 'requested',
    requestCode: code,
    rejectionReason: null,
  });
  transaction.set(userRequests.doc(id), {
    id,
    orgId: user.orgId,
    userRef: user.id,
    userId: user.userId,
    displayName: user.displayName,
    requestedRoles,
    code,
    status: 'pending',
    decidedBy: null,
    decidedByName: null,
    reason: null,
    decidedAt: null,
    createdAt: transaction.now,
  });
  return {
    code,
    event: {
      kind: 'user_request',
      paymentId: null,
      userRequestId: id,
      recipients: roster.administrators,
    },
  };
}

/** An unknown organization and a taken user ID get the same refusal. */
export const requestAccess = definePublicOperation(
  'requestAccess',
  async (context, input, caller) => {
    const { orgId } = input;
    const user = buildUser({ ...input, id: generateId() }, context.now());
    const isReserved = await runTransaction(context, async (transaction) => {
      await consumeHourlyLimit(
        transaction,
        ['requestAccess', orgId, caller.ipAddress],
        HOURLY_REQUEST_LIMIT.ipAddress
      );
      await consumeHourlyLimit(
        transaction,
        ['requestAccess', orgId],
        HOURLY_REQUEST_LIMIT.organization
      );
      const organization = await transaction.read(
        transaction.collections.organizations.doc(orgId)
      );
      return organization !== null && reserveUserId(transaction, user);
    });
    if (!isReserved) {
      throw new AppError('access_request_refused');
    }

    const credential = await createPasswordAccount(
      context,
      user,
      input.password
    );
    return runTransaction(context, async (transaction) => {
      const requester = {
        ...user,
        ...credential,
        activatedAt: transaction.now,
      };
      await endUnregisteredSessions(transaction, requester);
      const { code, event } = await createUserRequest(
        transaction,
        requester,
        input.roles
      );
      // The input has a password, so this receipt keeps no hash of it.
      transaction.set(
        getReceiptRef(transaction.collections, user.id, generateId()),
        {
          uid: user.id,
          request: {
            operation: 'requestAccess',
            inputHash: '',
            resultJson: JSON.stringify({ code }),
          },
          evidence: null,
          events: [event],
          at: transaction.now,
        }
      );
      return { code };
    });
  }
);

async function buildSsoUser(
  { transaction, session, organization }: Scope<User | null>,
  profile: OperationInput<'requestRoles'>['profile']
): Promise<User> {
  const { uid, orgId, credential } = session;
  if (
    !profile ||
    !credential ||
    !isOrganizationProvider(organization, credential.signInProvider)
  ) {
    throw new AppError('access_request_refused');
  }
  const user = buildUser({ ...profile, id: uid, orgId }, transaction.now);
  if (!(await reserveUserId(transaction, user))) {
    throw new AppError('user_id_taken');
  }
  const requester = { ...user, ...credential, activatedAt: transaction.now };
  await endUnregisteredSessions(transaction, requester);
  return requester;
}

function canRequestAgain({ status, roles }: User): boolean {
  return status === 'rejected' || (status === 'active' && roles.length === 0);
}

/** A request from Access Denied: after a rejection, with no role, or new through single sign-on. */
export const requestRoles = defineGuardedOperation({
  name: 'requestRoles',
  access: 'session',
  async execute(scope, { roles, profile }) {
    if (scope.user && !canRequestAgain(scope.user)) {
      throw new AppError(
        'user_changed',
        `Cannot request roles with status=${scope.user.status}`
      );
    }
    const user = scope.user ?? (await buildSsoUser(scope, profile));
    await consumeHourlyLimit(
      scope.transaction,
      ['requestRoles', user.id],
      HOURLY_REQUEST_LIMIT.user
    );
    const { code, event } = await createUserRequest(
      scope.transaction,
      user,
      roles
    );
    scope.events.push(event);
    return { code };
  },
});
