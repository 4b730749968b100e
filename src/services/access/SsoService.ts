import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad, hex, utf8 } from '@scure/base';
import queryString from 'query-string';
import { z } from 'zod/v3';
import { AppError, type SsoSettings } from '../../../domain';
import { useSessionStore } from '../../stores/sessionStore';
import { useUiStore } from '../../stores/uiStore';
import type { Device } from '../device';
import { generateRandomId } from '../randomId';
import type { SsoCredential } from './credentials';

export interface SsoAttempt {
  settings: SsoSettings;
  authorizationUrl: string;
  state: string;
  rawNonce: string;
  codeVerifier: string;
}

const SECRET_BYTE_COUNT = 32;
const EXCHANGE_TIMEOUT_MS = 20_000;

const claimsSchema = z.object({
  iss: z.string(),
  aud: z.union([z.string(), z.array(z.string())]),
  sub: z.string().min(1),
  nonce: z.string(),
});

/** Firebase compares the token's nonce with the SHA-256 of `rawNonce`. */
function hashNonce(rawNonce: string): string {
  return hex.encode(sha256(utf8.decode(rawNonce)));
}

/** Firebase verifies the token's signature and expiry; this ties it to the attempt. */
function isTokenForAttempt(
  idToken: string,
  { settings, rawNonce }: SsoAttempt
): boolean {
  const [, payload = ''] = idToken.split('.');
  const claims = claimsSchema.parse(
    JSON.parse(utf8.encode(base64urlnopad.decode(payload)))
  );
  return (
    claims.iss === settings.issuer &&
    [claims.aud].flat().includes(settings.clientId) &&
    claims.nonce === hashNonce(rawNonce)
  );
}

/** Resolves to the redirect URL. A lock or a change of phase cancels the page. */
async function showProviderPage(url: string): Promise<string> {
  const unsubscribe = useSessionStore.subscribe((state, previousState) => {
    if (
      state.phase !== previousState.phase ||
      state.isLocked !== previousState.isLocked
    ) {
      useUiStore.getState().ssoPage?.onFailure('sso_cancelled');
    }
  });
  try {
    return await new Promise((resolve, reject) => {
      useUiStore.setState({
        ssoPage: {
          url,
          onRedirect: resolve,
          onFailure: (code) => reject(new AppError(code)),
        },
      });
    });
  } finally {
    unsubscribe();
    useUiStore.setState({ ssoPage: null });
  }
}

/** The OpenID Connect authorization code flow, with PKCE. */
export class SsoService {
  constructor(
    private readonly device: Pick<Device, 'getRandomBytes' | 'ssoRedirectUri'>
  ) {}

  async requestCredential(settings: SsoSettings): Promise<SsoCredential> {
    const attempt = this.createAttempt(settings);
    return this.completeAttempt(
      attempt,
      await showProviderPage(attempt.authorizationUrl)
    );
  }

  createAttempt(settings: SsoSettings): SsoAttempt {
    const state = generateRandomId(this.device, SECRET_BYTE_COUNT);
    const rawNonce = generateRandomId(this.device, SECRET_BYTE_COUNT);
    const codeVerifier = generateRandomId(this.device, SECRET_BYTE_COUNT);
    const authorizationUrl = queryString.stringifyUrl({
      url: settings.authorizationEndpoint,
      query: {
        client_id: settings.clientId,
        redirect_uri: this.device.ssoRedirectUri,
        response_type: 'code',
        response_mode: 'query',
        scope: 'openid',
        // A proof needs the person, not a session that the provider remembers.
        prompt: 'login',
        state,
        nonce: hashNonce(rawNonce),
        code_challenge: base64urlnopad.encode(
          sha256(utf8.decode(codeVerifier))
        ),
        code_challenge_method: 'S256',
      },
    });
    return { settings, authorizationUrl, state, rawNonce, codeVerifier };
  }

  async completeAttempt(
    attempt: SsoAttempt,
    redirectUrl: string
  ): Promise<SsoCredential> {
    const { code, state } = queryString.parseUrl(redirectUrl).query;
    if (state !== attempt.state || typeof code !== 'string') {
      throw new AppError(
        'sso_failed',
        'The redirect has no code, or another state'
      );
    }
    const response = await this.exchangeCode(attempt, code);
    try {
      const { id_token: idToken } = z
        .object({ id_token: z.string() })
        .parse(await response.json());
      if (isTokenForAttempt(idToken, attempt)) {
        return {
          kind: 'sso',
          providerId: attempt.settings.providerId,
          idToken,
          rawNonce: attempt.rawNonce,
        };
      }
    } catch {
      throw new AppError(
        'sso_failed',
        `The token response has no readable id_token: status=${response.status}`
      );
    }
    throw new AppError(
      'sso_failed',
      'id_token has another issuer, audience or nonce'
    );
  }

  private async exchangeCode(
    { settings, codeVerifier }: SsoAttempt,
    code: string
  ): Promise<Response> {
    const abortController = new AbortController();
    const timer = setTimeout(
      () => abortController.abort(),
      EXCHANGE_TIMEOUT_MS
    );
    try {
      return await fetch(settings.tokenEndpoint, {
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: queryString.stringify({
          grant_type: 'authorization_code',
          client_id: settings.clientId,
          redirect_uri: this.device.ssoRedirectUri,
          code,
          code_verifier: codeVerifier,
        }),
        signal: abortController.signal,
      });
    } catch {
      throw new AppError('unreachable', 'tokenEndpoint did not respond');
    } finally {
      clearTimeout(timer);
    }
  }
}
