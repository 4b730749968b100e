import {
  AppError,
  DAY_MS,
  type IssuedActivation,
  type OperationInput,
  type Role,
  type User,
} from '../../../domain';
import type { ServerContext } from '../core/context';
import { generateCode, generateId, hashValues } from '../core/crypto';
import { definePublicOperation } from '../core/operation';
import type { Credential } from '../core/records';
import { runTransaction, type BufferedTransaction } from '../core/transaction';
import { createPasswordAccount, createSsoAccount } from './authAccounts';
import { readOrganization } from './organizations';
import { isOrganizationProvider, spendIdToken, type SignIn } from './proof';
import { applyUserChange } from './userChanges';
import {
  buildUser,
  findUser,
  LEASE_DURATION_MS,
  reserveUserId,
  updateUser,
} from './users';

const CODE_LENGTH = 12;
const CODE_LIFETIME_MS = 7 * DAY_MS;
const MAX_ATTEMPT_COUNT = 5;

type ActivationInput = OperationInput<'activateAccount'>;

interface AcceptedActivation {
  uid: string;
  createAuthAccount(): Promise<Credential>;
}

/** Replaces any earlier code for `uid`. */
export function issueActivationCode(
  transaction: BufferedTransaction,
  uid: string
): IssuedActivation {
  const code = generateCode(CODE_LENGTH);
  const expiresAt = transaction.now + CODE_LIFETIME_MS;
  transaction.set(transaction.collections.activations.doc(uid), {
    codeHash: hashValues(uid, code),
    attemptCount: 0,
    lockedUntil: 0,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
  return {
    uid,
    activationCode: code.replace(/(.{4})(?=.)/g, '$1-'),
    expiresAt,
  };
}

/** Creates an entitled user who cannot sign in until they activate. */
export async function createInvitedUser(
  transaction: BufferedTransaction,
  fields: Pick<User, 'orgId' | 'userId' | 'displayName'>,
  roles: Role[],
  actor: User | null
): Promise<IssuedActivation> {
  const user = buildUser({ ...fields, id: generateId() }, transaction.now);
  if (!(await reserveUserId(transaction, user))) {
    throw new AppError(
      'user_id_taken',
      `userId=${user.userId} is taken in orgId=${user.orgId}`
    );
  }
  transaction.set(transaction.collections.users.doc(user.id), user);
  await applyUserChange(transaction, {
    uid: user.id,
    kind: 'added',
    actor,
    changes: { status: 'active', roles },
  });
  return issueActivationCode(transaction, user.id);
}

async function verifySsoIdentity(
  context: ServerContext,
  transaction: BufferedTransaction,
  user: User,
  idToken: string
): Promise<SignIn> {
  const signIn = await spendIdToken(context, transaction, idToken);
  const organization = await readOrganization(transaction, user.orgId);
  const owner = await transaction.read(
    transaction.collections.users.doc(signIn.uid)
  );
  if (
    !isOrganizationProvider(organization, signIn.credential.signInProvider) ||
    (owner && owner.id !== user.id)
  ) {
    throw new AppError(
      'proof_invalid',
      "idToken is from another provider or is another user's"
    );
  }
  return signIn;
}

/** Returns null instead of throwing, so that a wrong code's attempt count commits. */
async function acceptActivation(
  context: ServerContext,
  transaction: BufferedTransaction,
  { credential, code, ...login }: ActivationInput
): Promise<AcceptedActivation | null> {
  const user = await findUser(transaction, login);
  if (!user) {
    return null;
  }
  const { now } = transaction;
  const activationRef = transaction.collections.activations.doc(user.id);
  const activation = await transaction.read(activationRef);
  if (
    !activation ||
    now >= activation.expiresAt ||
    now < activation.lockedUntil ||
    activation.attemptCount >= MAX_ATTEMPT_COUNT
  ) {
    return null;
  }
  if (activation.codeHash !== hashValues(user.id, code)) {
    transaction.set(activationRef, {
      ...activation,
      attemptCount: activation.attemptCount + 1,
    });
    return null;
  }

  transaction.set(activationRef, {
    ...activation,
    lockedUntil: now + LEASE_DURATION_MS,
  });
  if (credential.kind === 'password') {
    return {
      uid: user.id,
      createAuthAccount: () =>
        createPasswordAccount(context, user, credential.password),
    };
  }
  const signIn = await verifySsoIdentity(
    context,
    transaction,
    user,
    credential.idToken
  );
  return {
    uid: user.id,
    createAuthAccount: () => createSsoAccount(context, user.id, signIn),
  };
}

/** The code is deleted last, so it works again if the Auth step fails. */
export const activateAccount = definePublicOperation(
  'activateAccount',
  async (context, input) => {
    const accepted = await runTransaction(context, (transaction) =>
      acceptActivation(context, transaction, input)
    );
    if (!accepted) {
      throw new AppError('activation_failed');
    }
    const credential = await accepted.createAuthAccount();
    await runTransaction(context, async (transaction) => {
      transaction.delete(transaction.collections.activations.doc(accepted.uid));
      await updateUser(transaction, accepted.uid, {
        ...credential,
        activatedAt: transaction.now,
      });
    });
    return null;
  }
);
