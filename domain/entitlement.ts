import type { Role, User } from './records/user';

export type Entitlement = Pick<User, 'id' | 'orgId' | 'roles' | 'status'>;

export function isEntitled<T extends Entitlement>(
  user: T | null | undefined
): user is T & { status: 'active' } {
  return user?.status === 'active' && user.roles.length > 0;
}

export function hasRole(user: Entitlement, role: Role): boolean {
  return isEntitled(user) && user.roles.includes(role);
}

/** `.invalid` never receives mail, so nobody can reset a password by email. */
export function getAccountEmail(orgId: string, userId: string): string {
  return `${userId}@${orgId}.countersign.invalid`;
}
