import {
  hasRole,
  type Roster,
  type User,
  type UserChangeKind,
} from '../../../domain';
import { generateId } from '../core/crypto';
import type { BufferedTransaction } from '../core/transaction';
import { readOrganization } from './organizations';
import { updateUser } from './users';

interface UserChangeInput {
  uid: string;
  kind: UserChangeKind;
  /** Null for the bank's operator. */
  actor: User | null;
  reason?: string;
  changes?: Partial<User>;
}

function updateRoster(roster: Roster, user: User): Roster {
  function setMembership(uids: string[], isMember: boolean): string[] {
    const otherUids = uids.filter((uid) => uid !== user.id);
    return isMember ? [...otherUids, user.id] : otherUids;
  }

  return {
    authorizers: setMembership(roster.authorizers, hasRole(user, 'authorizer')),
    releasers: setMembership(roster.releasers, hasRole(user, 'releaser')),
    administrators: setMembership(
      roster.administrators,
      hasRole(user, 'administrator')
    ),
    suspended: setMembership(roster.suspended, user.status === 'suspended'),
  };
}

/** The only way to change an entitlement: it keeps record, roster and history in step. */
export async function applyUserChange(
  transaction: BufferedTransaction,
  { uid, kind, actor, reason, changes = {} }: UserChangeInput
): Promise<void> {
  const { organizations, getUserChanges } = transaction.collections;
  const user = await updateUser(transaction, uid, changes);
  const organization = await readOrganization(transaction, user.orgId);
  transaction.set(organizations.doc(user.orgId), {
    ...organization,
    roster: updateRoster(organization.roster, user),
  });

  const id = generateId();
  transaction.set(getUserChanges(uid).doc(id), {
    id,
    orgId: user.orgId,
    kind,
    roles: user.roles,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    reason: reason ?? null,
    at: transaction.now,
  });
}
