import type { Role } from '../../domain';
import { DEV_SSO_SETTINGS, PREVIEW_URL } from '../environment';
import type { Actor } from './Actor';
import { requestIdToken } from './authApi';

/** Adds a user who has no password, and whose subject at the provider is `userId`. */
export async function onboardSsoUser(
  administrator: Actor,
  userId: string,
  displayName: string,
  roles: Role[]
): Promise<void> {
  const { activationCode } = await administrator.sendWithProof('addUser', {
    userId,
    displayName,
    roles,
  });
  // The Auth emulator accepts unsigned claims in place of a provider's token.
  const postBody = new URLSearchParams({
    providerId: DEV_SSO_SETTINGS.providerId,
    id_token: JSON.stringify({ sub: userId }),
  });
  const idToken = await requestIdToken('signInWithIdp', {
    requestUri: PREVIEW_URL,
    postBody: postBody.toString(),
  });
  await administrator.transport('activateAccount', {
    orgId: administrator.login.orgId,
    userId,
    code: activationCode,
    credential: { kind: 'sso', idToken },
  });
}
