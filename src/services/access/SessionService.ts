import {
  AppError,
  buildChallengeMessage,
  type OpenedSession,
  type OperationInput,
} from '../../../domain';
import {
  useProfileStore,
  type Login,
  type StoredSession,
} from '../../stores/profileStore';
import { useSessionStore, type SignOutReason } from '../../stores/sessionStore';
import { useUiStore } from '../../stores/uiStore';
import { ignoreError } from '../async';
import type { Device, Unsubscribe } from '../device';
import type { ApiService } from '../firebase/ApiService';
import type { AuthService } from '../firebase/AuthService';
import { getServerTime } from '../serverTime';
import type { BiometricService } from './BiometricService';
import type { Credential } from './credentials';
import type { EntitlementMonitor } from './EntitlementMonitor';
import { sendWithTokenProof } from './tokenProof';

const CLOSE_TIMEOUT_MS = 5000;

/** Opens, restores and ends the session. */
export class SessionService {
  private stopMonitoring: Unsubscribe | null = null;
  /** Sign-in and sign-out wait for this, so that neither undoes a later step. */
  private pendingTransition: Promise<void> = Promise.resolve();

  constructor(
    private readonly device: Device,
    private readonly api: ApiService,
    private readonly auth: AuthService,
    private readonly biometrics: BiometricService,
    private readonly entitlement: EntitlementMonitor
  ) {}

  restoreSession(): void {
    const { session } = useProfileStore.getState();
    if (session) {
      useSessionStore.setState({ phase: 'checking' });
      this.monitorSession(session);
      this.signOutIfExpired();
    } else {
      useSessionStore.setState({ phase: 'signedOut' });
      // A restart during sign-out can leave the refresh token behind.
      this.pendingTransition = this.auth.endSession().catch(ignoreError);
    }
  }

  async signIn(login: Login, credential: Credential): Promise<void> {
    await this.pendingTransition;
    const { biometricsAllowed } = await this.biometrics.fetchSignInOptions(
      login.orgId
    );
    useProfileStore.setState({ biometricsAllowed });
    const opened = await this.openSession(login, credential);
    const session = await this.adoptSession(login, credential, opened);

    const { enrollment, declinedEnrollmentUids } = useProfileStore.getState();
    const canOfferEnrollment =
      biometricsAllowed &&
      !enrollment &&
      !declinedEnrollmentUids.includes(session.uid);
    useSessionStore.setState({
      phase: 'checking',
      isLocked: false,
      signOutReason: null,
      enrollmentTicket: canOfferEnrollment ? opened.enrollmentTicket : null,
    });
    this.monitorSession(session);
  }

  /** Runs `changePassword`, which ends the session on the server, and opens another. */
  async replaceSession(
    login: Login,
    credential: Credential,
    changePassword: () => Promise<unknown>
  ): Promise<void> {
    this.stopMonitoring?.();
    const replacement = changePassword().then(() =>
      this.reopenSession(login, credential)
    );
    this.pendingTransition = replacement.catch(ignoreError);
    try {
      await replacement;
    } finally {
      const { session } = useProfileStore.getState();
      if (useSessionStore.getState().phase === 'signedOut') {
        useProfileStore.setState({ session: null });
      } else if (session) {
        this.monitorSession(session);
      }
    }
  }

  /** Takes effect on the device at once, with or without a network. */
  signOut(signOutReason: SignOutReason | null = null): void {
    this.stopMonitoring?.();
    useProfileStore.setState({ session: null, passwordFailureCount: 0 });
    useSessionStore.setState({
      phase: 'signedOut',
      user: null,
      isLocked: false,
      enrollmentTicket: null,
      signOutReason,
    });
    useUiStore.setState({ toast: null });
    this.entitlement.wipeUserData();
    this.pendingTransition = this.pendingTransition.then(() =>
      this.closeSession()
    );
  }

  signOutIfExpired(): void {
    const { session } = useProfileStore.getState();
    if (session && getServerTime(this.device.clock) >= session.endsAt) {
      this.signOut('expired');
    }
  }

  private async reopenSession(
    login: Login,
    credential: Credential
  ): Promise<void> {
    try {
      await this.auth.endSession();
      await this.adoptSession(
        login,
        credential,
        await this.openSession(login, credential)
      );
    } catch {
      this.signOut('password_changed');
    }
  }

  private async closeSession(): Promise<void> {
    // Offline, the server's record lapses by itself; the token that uses it is deleted here.
    await this.api
      .callOperation('closeSession', {}, CLOSE_TIMEOUT_MS)
      .catch(ignoreError);
    await this.auth.endSession().catch(ignoreError);
  }

  private async openSession(
    login: Login,
    credential: Credential
  ): Promise<OpenedSession> {
    const device = await this.device.getIdentity();
    const enrolledKeyId = useProfileStore.getState().enrollment?.keyId;
    const send = (
      proof: OperationInput<'openSession'>['proof']
    ): Promise<OpenedSession> =>
      this.api.callOperation('openSession', {
        orgId: login.orgId,
        device,
        enrolledKeyId,
        proof,
      });

    if (credential.kind !== 'biometric') {
      return sendWithTokenProof(this.auth, login, credential, send);
    }
    if (!enrolledKeyId) {
      throw new AppError('biometric_key_invalid');
    }
    const { challenge } = await this.api.callOperation('createChallenge', {
      keyId: enrolledKeyId,
    });
    return send({
      ...(await this.biometrics.signMessage(buildChallengeMessage(challenge))),
      challenge,
    });
  }

  private async adoptSession(
    { orgId, userId }: Login,
    credential: Credential,
    opened: OpenedSession
  ): Promise<StoredSession> {
    const deviceTime = this.device.clock.getTime();
    await this.auth.startSession(opened.customToken);
    if (useProfileStore.getState().enrollment?.uid === opened.uid) {
      this.biometrics.resetFailureCount();
    } else {
      await this.biometrics.deleteEnrollment();
    }
    const session = {
      id: opened.sessionId,
      uid: opened.uid,
      orgId,
      endsAt: opened.endsAt,
      clockOffsetMs: opened.startedAt - deviceTime,
    };
    useProfileStore.setState({
      session,
      lastLogin: { orgId, userId },
      lastActivityAt: deviceTime,
    });
    return session;
  }

  private monitorSession(session: StoredSession): void {
    this.stopMonitoring = this.entitlement.monitorSession(session, () =>
      this.signOut('ended')
    );
  }
}
