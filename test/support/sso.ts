import { randomUUID } from 'node:crypto';
import { Actor } from '../../dev/actors/Actor';
import { requestIdToken } from '../../dev/actors/authApi';
import { DEV_SSO_REDIRECT_URI, DEV_SSO_SETTINGS } from '../../dev/environment';
import { setSingleSignOn } from '../../functions/src/access/operatorOperations';

export function getProviderId(team) {
  return `oidc.${team.orgId}`;
}

export function enableSso(team) {
  return setSingleSignOn(team.context, team.orgId, {
    ...DEV_SSO_SETTINGS,
    providerId: getProviderId(team),
  });
}

/**
 * The Auth emulator accepts unsigned `claims` as an OIDC token. With
 * `linkedIdToken`, the identity is linked to that token's account.
 */
export async function createSsoProof(providerId, claims, linkedIdToken) {
  const idToken = await requestIdToken('signInWithIdp', {
    idToken: linkedIdToken,
    requestUri: DEV_SSO_REDIRECT_URI,
    postBody: String(
      new URLSearchParams({ providerId, id_token: JSON.stringify(claims) })
    ),
  });
  return { kind: 'token', idToken };
}

/** An actor whose token proofs come from the team's single sign-on provider. */
export class SsoActor extends Actor {
  constructor(team, userId) {
    super(team.buildLogin(userId), team.admin.transport);
    this.providerId = getProviderId(team);
    this.subject = randomUUID();
  }

  createPasswordProof() {
    return createSsoProof(this.providerId, { sub: this.subject });
  }
}
