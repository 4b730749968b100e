export interface SsoCredential {
  kind: 'sso';
  providerId: string;
  idToken: string;
  rawNonce: string;
}

/** A credential that Firebase Auth exchanges for an ID token. */
export type TokenCredential =
  { kind: 'password'; password: string } | SsoCredential;

export type Credential = TokenCredential | { kind: 'biometric' };
