import { createHash, randomBytes } from 'node:crypto';
import { SsoService } from '../../../src/services/access/SsoService';

const REDIRECT_URI = 'https://app.example/callback';
const SETTINGS = {
  providerId: 'oidc.acme',
  issuer: 'https://id.example',
  clientId: 'countersign',
  authorizationEndpoint: 'https://id.example/auth?policy=staff',
  tokenEndpoint: 'https://id.example/token',
};

const service = new SsoService({
  getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
  ssoRedirectUri: REDIRECT_URI,
});
const attempt = service.createAttempt(SETTINGS);
const request = Object.fromEntries(
  new URL(attempt.authorizationUrl).searchParams
);

function completeAttempt({ state = request.state, ...claimOverrides } = {}) {
  const claims = {
    iss: SETTINGS.issuer,
    aud: SETTINGS.clientId,
    sub: 'astrid',
    nonce: request.nonce,
    ...claimOverrides,
  };
  const idToken = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
  globalThis.fetch = jest
    .fn()
    .mockResolvedValue({ json: async () => ({ id_token: idToken }) });
  return service.completeAttempt(
    attempt,
    `${REDIRECT_URI}?code=a%2Bb==&state=${state}`
  );
}

test('the exchange sends the whole code with the verifier of the PKCE challenge', async () => {
  await completeAttempt();
  const body = new URLSearchParams(fetch.mock.calls[0][1].body);
  expect(body.get('code')).toBe('a+b==');
  expect(
    createHash('sha256').update(body.get('code_verifier')).digest('base64url')
  ).toBe(request.code_challenge);
});

test('the provider gets the hash of the nonce that Firebase gets', async () => {
  const { rawNonce } = await completeAttempt();
  expect(createHash('sha256').update(rawNonce).digest('hex')).toBe(
    request.nonce
  );
});

test.each(['state', 'nonce', 'iss', 'aud'])(
  'another %s is refused',
  async (name) => {
    await expect(completeAttempt({ [name]: 'other' })).rejects.toMatchObject({
      code: 'sso_failed',
    });
  }
);
