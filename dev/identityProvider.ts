import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';
import {
  DEV_SSO_REDIRECT_URI,
  DEV_SSO_SETTINGS,
  HOST,
  PORTS,
} from './environment';

const LIFETIME_SECONDS = 600;

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development identity provider</title>
<form method="post" style="display: grid; gap: 12px; max-width: 320px; margin: 32px auto; font: 16px sans-serif">
  <h1 style="font-size: 20px">Development identity provider</h1>
  <label for="subject">Company login</label>
  <input id="subject" name="subject" required autocapitalize="none" style="height: 44px">
  <button style="height: 44px">Continue</button>
  <button name="deny" formnovalidate style="height: 44px">Deny</button>
</form>`;

function createProvider(): Provider {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(DEV_SSO_SETTINGS.issuer, {
    clients: [
      {
        client_id: DEV_SSO_SETTINGS.clientId,
        redirect_uris: [DEV_SSO_REDIRECT_URI],
        token_endpoint_auth_method: 'none',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: {
      keys: [randomUUID()],
      // Hides the session cookie from later attempts, as the phone's incognito web view does.
      long: { path: '/unused' },
    },
    features: { devInteractions: { enabled: false } },
    clientBasedCORS: () => true,
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId }),
    }),
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(
        (name) => [name, LIFETIME_SECONDS]
      )
    ),
  });
}

/** Accepts any login name as the subject. */
async function handleInteraction(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse
): Promise<void> {
  if (request.method !== 'POST') {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE);
    return;
  }
  const form = new URLSearchParams(await text(request));
  if (form.has('deny')) {
    return provider.interactionFinished(request, response, {
      error: 'access_denied',
    });
  }
  const accountId = form.get('subject') ?? '';
  const grant = new provider.Grant({
    accountId,
    clientId: DEV_SSO_SETTINGS.clientId,
  });
  grant.addOIDCScope('openid');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

export async function startIdentityProvider(): Promise<Server> {
  const provider = createProvider();
  const handleProtocolRequest = provider.callback();
  const server = createServer((request, response) => {
    if (request.url?.startsWith('/interaction/')) {
      handleInteraction(provider, request, response).catch((error: Error) =>
        response.writeHead(400).end(error.message)
      );
    } else {
      void handleProtocolRequest(request, response);
    }
  });
  await once(server.listen(PORTS.identityProvider, HOST), 'listening');
  return server;
}
