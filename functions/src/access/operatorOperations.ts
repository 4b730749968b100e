import {
  AppError,
  type IssuedActivation,
  type Organization,
  type SsoSettings,
  type User,
} from '../../../domain';
import { getCollections } from '../core/collections';
import type { ServerContext } from '../core/context';
import { runTransaction, type BufferedTransaction } from '../core/transaction';
import { createInvitedUser, issueActivationCode } from './activation';
import { deleteAuthAccount } from './authAccounts';
import { readOrganization } from './organizations';
import { signOutDevices } from './sessions';
import { applyUserChange } from './userChanges';
import { findUser, getReservationRef } from './users';

// No callable exposes these. Their inputs are canonical: the command line parses them.

type Login = Pick<User, 'orgId' | 'userId'>;

export type OrganizationFields = Pick<
  Organization,
  'id' | 'name' | 'market' | 'reportingCurrency' | 'timeZone'
>;

async function requireUser(
  transaction: BufferedTransaction,
  login: Login
): Promise<User> {
  const user = await findUser(transaction, login);
  if (!user) {
    throw new AppError(
      'not_found',
      `No user has userId=${login.userId} in orgId=${login.orgId}`
    );
  }
  return user;
}

export function createOrganization(
  context: ServerContext,
  fields: OrganizationFields
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const organizationRef = transaction.collections.organizations.doc(
      fields.id
    );
    if (await transaction.read(organizationRef)) {
      throw new AppError('invalid_input', `orgId=${fields.id} already exists`);
    }
    transaction.set(organizationRef, {
      ...fields,
      ssoEnabled: false,
      sso: null,
      roster: {
        authorizers: [],
        releasers: [],
        administrators: [],
        suspended: [],
      },
    });
  });
}

/** A null `sso` switches single sign-on off. */
export function setSingleSignOn(
  context: ServerContext,
  orgId: string,
  sso: SsoSettings | null
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const organization = await readOrganization(transaction, orgId);
    transaction.set(transaction.collections.organizations.doc(orgId), {
      ...organization,
      ssoEnabled: sso !== null,
      sso,
    });
  });
}

export async function setMarketBiometrics(
  { db }: ServerContext,
  market: string,
  isEnabled: boolean
): Promise<void> {
  await getCollections(db).marketSettings.set(
    { biometrics: { [market]: isEnabled } },
    { merge: true }
  );
}

export function createAdministrator(
  context: ServerContext,
  fields: Login & Pick<User, 'displayName'>
): Promise<IssuedActivation> {
  return runTransaction(context, (transaction) =>
    createInvitedUser(transaction, fields, ['administrator'], null)
  );
}

/** Invalidates the user's credential and ends their sessions until they activate again. */
export function resetPassword(
  context: ServerContext,
  login: Login
): Promise<IssuedActivation> {
  return runTransaction(context, async (transaction) => {
    const { id: uid } = await requireUser(transaction, login);
    await applyUserChange(transaction, {
      uid,
      kind: 'password_reset',
      actor: null,
      changes: { signInProvider: null, credentialId: null },
    });
    await signOutDevices(transaction, uid);
    return issueActivationCode(transaction, uid);
  });
}

/** Deletes a user who was never entitled, so that the right person can take the user ID. */
export async function freeUserId(
  context: ServerContext,
  login: Login
): Promise<void> {
  const uid = await runTransaction(context, async (transaction) => {
    const { users, userRequests, getUserChanges } = transaction.collections;
    const { id } = await requireUser(transaction, login);
    const changes = await transaction.runQuery(getUserChanges(id));
    if (changes.some(({ roles }) => roles.length > 0)) {
      throw new AppError(
        'user_changed',
        `userId=${login.userId} has held a role, so its record must stay`
      );
    }
    const requests = await transaction.runQuery(
      userRequests.where('userRef', '==', id)
    );
    await signOutDevices(transaction, id);
    requests.forEach((request) =>
      transaction.delete(userRequests.doc(request.id))
    );
    changes.forEach((change) =>
      transaction.delete(getUserChanges(id).doc(change.id))
    );
    transaction.delete(users.doc(id));
    transaction.delete(getReservationRef(transaction, login));
    return id;
  });
  await deleteAuthAccount(context, uid);
}
