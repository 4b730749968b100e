export interface SsoSettings {
  /** The Firebase Auth provider, such as `oidc.acme`. */
  providerId: string;
  issuer: string;
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

/** Uids by duty, rewritten in the same transaction as each entitlement change. */
export interface Roster {
  authorizers: string[];
  releasers: string[];
  administrators: string[];
  suspended: string[];
}

export interface Organization {
  id: string;
  name: string;
  ssoEnabled: boolean;
  sso: SsoSettings | null;
  /** ISO 3166-1 alpha-2. */
  market: string;
  reportingCurrency: string;
  /** IANA zone that defines "today" for value dates and movements. */
  timeZone: string;
  roster: Roster;
}
