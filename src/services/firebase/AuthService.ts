import type { FirebaseError } from 'firebase/app';
import {
  getIdToken,
  getIdTokenResult,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import {
  AppError,
  getAccountEmail,
  type ErrorCode,
  type SessionClaims,
} from '../../../domain';
import type { Login } from '../../stores/profileStore';
import type { TokenCredential } from '../access/credentials';
import type { Unsubscribe } from '../device';
import type { FirebaseClients } from './clients';

// Every wrong-credential code maps to one error, so none reveals which ID exists.
const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/user-disabled': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/too-many-requests': 'rate_limited',
  'auth/network-request-failed': 'unreachable',
};

function throwAppError({ code, message }: FirebaseError): never {
  throw new AppError(ERROR_CODES[code] ?? 'unexpected', message);
}

export class AuthService {
  constructor(private readonly clients: FirebaseClients) {}

  /** Signs in apart from the session, and returns that sign-in's ID token. */
  async createIdToken(
    login: Login,
    credential: TokenCredential
  ): Promise<string> {
    const { user } = await this.signInForProof(login, credential).catch(
      throwAppError
    );
    try {
      return await getIdToken(user).catch(throwAppError);
    } finally {
      await signOut(this.clients.proofAuth);
    }
  }

  async startSession(customToken: string): Promise<void> {
    await signInWithCustomToken(this.clients.auth, customToken).catch(
      throwAppError
    );
  }

  endSession(): Promise<void> {
    return signOut(this.clients.auth);
  }

  onUidChange(listener: (uid: string | null) => void): Unsubscribe {
    return onAuthStateChanged(this.clients.auth, (user) =>
      listener(user?.uid ?? null)
    );
  }

  async getClaims({
    forceRefresh,
  }: {
    forceRefresh: boolean;
  }): Promise<Partial<SessionClaims>> {
    const { currentUser } = this.clients.auth;
    return currentUser
      ? ((await getIdTokenResult(currentUser, forceRefresh))
          .claims as Partial<SessionClaims>)
      : {};
  }

  private signInForProof(
    { orgId, userId }: Login,
    credential: TokenCredential
  ): Promise<UserCredential> {
    const { proofAuth } = this.clients;
    if (credential.kind === 'password') {
      return signInWithEmailAndPassword(
        proofAuth,
        getAccountEmail(orgId, userId),
        credential.password
      );
    }
    const { providerId, idToken, rawNonce } = credential;
    return signInWithCredential(
      proofAuth,
      new OAuthProvider(providerId).credential({ idToken, rawNonce })
    );
  }
}
