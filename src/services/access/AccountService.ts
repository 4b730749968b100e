import type { OperationInput } from '../../../domain';
import type { Login } from '../../stores/profileStore';
import type { ApiService } from '../firebase/ApiService';
import type { AuthService } from '../firebase/AuthService';
import type { TokenCredential } from './credentials';
import type { SessionService } from './SessionService';
import type { StepUpService } from './StepUpService';
import { sendWithTokenProof } from './tokenProof';

/** Creates and changes a person's credential. */
export class AccountService {
  constructor(
    private readonly api: ApiService,
    private readonly auth: AuthService,
    private readonly session: SessionService,
    private readonly stepUp: StepUpService
  ) {}

  /** Signs in afterwards, which leads to Access Denied with the request's code. */
  async requestAccess(input: OperationInput<'requestAccess'>): Promise<void> {
    const signIn = (): Promise<void> =>
      this.session.signIn(input, {
        kind: 'password',
        password: input.password,
      });
    await this.callThenSignIn(
      this.api.callOperation('requestAccess', input),
      signIn
    );
  }

  /** Signs in afterwards with a password. A provider's token is single-use, so that user signs in anew. */
  async activateAccount(
    login: Login,
    code: string,
    credential: TokenCredential
  ): Promise<void> {
    if (credential.kind === 'sso') {
      await sendWithTokenProof(this.auth, login, credential, ({ idToken }) =>
        this.api.callOperation('activateAccount', {
          ...login,
          code,
          credential: { kind: 'sso', idToken },
        })
      );
      return;
    }
    await this.callThenSignIn(
      this.api.callOperation('activateAccount', { ...login, code, credential }),
      () => this.session.signIn(login, credential)
    );
  }

  changePassword(
    login: Login,
    currentPassword: string,
    newPassword: string
  ): Promise<void> {
    return this.session.replaceSession(
      login,
      { kind: 'password', password: newPassword },
      () =>
        this.stepUp.callWithProof(
          'changePassword',
          { newPassword },
          { kind: 'password', password: currentPassword }
        )
    );
  }

  /**
   * These calls have no receipt. If one took effect and its reply was lost, it
   * and its repeats fail although the password works, so sign-in is tried anyway.
   */
  private async callThenSignIn(
    call: Promise<unknown>,
    signIn: () => Promise<void>
  ): Promise<void> {
    try {
      await call;
    } catch (error) {
      return signIn().catch(() => Promise.reject(error));
    }
    return signIn();
  }
}
