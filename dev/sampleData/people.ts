import type { Role } from '../../domain';
import { getCollections } from '../../functions/src/core/collections';
import type { ServerContext } from '../../functions/src/core/context';
import type { Actor } from '../actors/Actor';
import { onboardAdministrator, onboardUser } from '../actors/onboarding';
import { createDirectTransport } from '../actors/transports';
import logins from '../logins.json';

type SampleLogin = (typeof logins)[number];

/** The entitled users of one organization, by user ID. */
export type People = Map<string, Actor>;

const DISPLAY_NAMES: Record<string, string> = {
  admin: 'Ingrid Vogel',
  initiator1: 'Tomas Reiner',
  authorizer1: 'Amara Osei',
  authorizer2: 'Luca Ferrante',
  releaser1: 'Mei Tanaka',
  treasurer: 'Clara Lindqvist',
  viewer1: 'Owen Pryce',
  requested1: 'Nadia Haddad',
  rejected1: 'Viktor Sorel',
  suspended1: 'Daniel Kovac',
  norole1: 'Priya Nair',
};

export function getActor(people: People, userId: string): Actor {
  const actor = people.get(userId);
  if (!actor) {
    throw new Error(`logins.json has no entitled user with userId=${userId}`);
  }
  return actor;
}

function getDisplayName({ userId }: SampleLogin): string {
  return DISPLAY_NAMES[userId] ?? userId;
}

async function createRequester(
  context: ServerContext,
  administrator: Actor,
  login: SampleLogin
): Promise<void> {
  const { orgId, userId, password } = login;
  await administrator.transport('requestAccess', {
    orgId,
    userId,
    password,
    displayName: getDisplayName(login),
    roles: ['initiator', 'viewer'],
  });
  if (login.status === 'rejected') {
    const { docs } = await getCollections(context.db)
      .userRequests.where('userId', '==', userId)
      .get();
    await administrator.sendRequest('rejectUserRequest', {
      userRequestId: docs[0]?.id ?? '',
      reason: 'Not a member of the treasury team',
    });
  }
}

/** Resolves to null for a login that ends up without entitlement. */
async function createMember(
  administrator: Actor,
  login: SampleLogin
): Promise<Actor | null> {
  const roles = login.roles as Role[];
  const actor = await onboardUser(
    administrator,
    login,
    getDisplayName(login),
    roles.length > 0 ? roles : ['viewer']
  );
  const { uid } = actor;
  if (login.status === 'suspended') {
    return administrator.sendRequest('suspendUser', {
      uid,
      reason: 'Left the company',
    });
  }
  return roles.length > 0
    ? actor
    : administrator.sendWithProof('setUserRoles', {
        uid,
        roles,
        reason: 'Moved to another team',
      });
}

export async function createPeople(
  context: ServerContext,
  orgId: string
): Promise<People> {
  const [administratorLogin, ...otherLogins] = logins.filter(
    (login) => login.orgId === orgId
  );
  if (!administratorLogin) {
    throw new Error(`logins.json has no login with orgId=${orgId}`);
  }
  const administrator = await onboardAdministrator(
    context,
    createDirectTransport(context),
    administratorLogin,
    getDisplayName(administratorLogin)
  );
  const people: People = new Map([[administratorLogin.userId, administrator]]);
  for (const login of otherLogins) {
    if (login.status === 'requested' || login.status === 'rejected') {
      await createRequester(context, administrator, login);
      continue;
    }
    const member = await createMember(administrator, login);
    if (member) {
      people.set(login.userId, member);
    }
  }
  return people;
}
