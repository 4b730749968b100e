import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import {
  getAccountEmail,
  isEntitled,
  PASSWORD_PROVIDER,
  type User,
} from '../../../domain';
import { getCollections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { generateId } from '../core/crypto';
import type { Credential } from '../core/records';

export function hasAuthErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseAuthError && codes.includes(error.code);
}

function ignoreMissingAccount(error: unknown): null {
  if (hasAuthErrorCode(error, 'auth/user-not-found')) {
    return null;
  }
  throw error;
}

/** Firebase advances `tokensValidAfterTime` whenever the password changes. */
export function getPasswordCredential(account: UserRecord): Credential {
  return {
    signInProvider: PASSWORD_PROVIDER,
    credentialId: account.tokensValidAfterTime ?? '',
  };
}

export async function deleteAuthAccount(
  { auth }: ServerContext,
  uid: string
): Promise<void> {
  await auth.deleteUser(uid).catch(ignoreMissingAccount);
}

/** Replaces the user's Auth account. The caller must hold the user ID's reservation. */
export async function createPasswordAccount(
  context: ServerContext,
  { id, orgId, userId }: Pick<User, 'id' | 'orgId' | 'userId'>,
  password: string
): Promise<Credential> {
  const { auth } = context;
  const email = getAccountEmail(orgId, userId);
  await deleteAuthAccount(context, id);
  // Anyone with the API key can claim an address before its user ID is reserved.
  const occupant = await auth.getUserByEmail(email).catch(ignoreMissingAccount);
  if (occupant) {
    await auth.updateUser(occupant.uid, {
      email: getAccountEmail(orgId, generateId()),
    });
  }
  return getPasswordCredential(
    await auth.createUser({ uid: id, email, password })
  );
}

/** Moves a single sign-on identity from the account that its first sign-in created to `uid`. */
export async function createSsoAccount(
  context: ServerContext,
  uid: string,
  source: { uid: string; credential: Credential }
): Promise<Credential> {
  const { signInProvider, credentialId } = source.credential;
  await deleteAuthAccount(context, source.uid);
  await deleteAuthAccount(context, uid);
  await context.auth.createUser({ uid });
  await context.auth.updateUser(uid, {
    providerToLink: { providerId: signInProvider, uid: credentialId },
  });
  return source.credential;
}

/** Copies the User record's entitlement to the Auth account. Safe to repeat. */
export async function syncClaims(
  { db, auth }: ServerContext,
  uid: string
): Promise<void> {
  const user = (await getCollections(db).users.doc(uid).get()).data();
  const claims = isEntitled(user)
    ? { orgId: user.orgId, roles: user.roles }
    : {};
  // A user who has not activated has no Auth account yet.
  await auth.setCustomUserClaims(uid, claims).catch(ignoreMissingAccount);
}
