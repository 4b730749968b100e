import type { IssuedActivation, Role } from '../../domain';
import { createAdministrator } from '../../functions/src/access/operatorOperations';
import type { ServerContext } from '../../functions/src/core/context';
import { Actor, type Login } from './Actor';
import type { Transport } from './transports';

/** Enrolls where the market allows it, because a password yields one proof a second. */
async function activateActor(
  transport: Transport,
  login: Login,
  { activationCode }: IssuedActivation
): Promise<Actor> {
  const { orgId, userId, password } = login;
  await transport('activateAccount', {
    orgId,
    userId,
    code: activationCode,
    credential: { kind: 'password', password },
  });
  const actor = new Actor(login, transport);
  await actor.signIn();
  const { biometricsAllowed } = await transport('getSignInOptions', { orgId });
  if (biometricsAllowed) {
    await actor.enrollDevice();
  }
  return actor;
}

/** The operator creates an administrator, who activates and signs in. */
export async function onboardAdministrator(
  context: ServerContext,
  transport: Transport,
  login: Login,
  displayName: string
): Promise<Actor> {
  const { orgId, userId } = login;
  return activateActor(
    transport,
    login,
    await createAdministrator(context, { orgId, userId, displayName })
  );
}

/** `administrator` adds a user, who activates and signs in. */
export async function onboardUser(
  administrator: Actor,
  login: Login,
  displayName: string,
  roles: Role[]
): Promise<Actor> {
  const activation = await administrator.sendWithProof('addUser', {
    userId: login.userId,
    displayName,
    roles,
  });
  return activateActor(administrator.transport, login, activation);
}
