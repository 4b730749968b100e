import { IDLE_TIMEOUT_MS } from '../../../domain';
import {
  selectIsOffline,
  useConnectionStore,
} from '../../stores/connectionStore';
import { useProfileStore } from '../../stores/profileStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { Device } from '../device';
import { TransportError } from '../firebase/ApiService';
import { generateRandomId } from '../randomId';
import type { BiometricService } from './BiometricService';
import type { Credential } from './credentials';
import type { StepUpService } from './StepUpService';

/** Network time corrections move a clock back by less than this. */
const CLOCK_TOLERANCE_MS = 2000;
const ACTIVITY_RESOLUTION_MS = 1000;

/** Locks the session after `IDLE_TIMEOUT_MS`, counted across background, sleep and restart. */
export class LockService {
  private lastCheck: { time: number; uptime: number } | null = null;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'getRandomBytes'>,
    private readonly biometrics: BiometricService,
    private readonly stepUp: StepUpService
  ) {}

  /** Timers pause in the background, so the first touch after a resume is checked too. */
  recordActivity(): void {
    this.lockIfIdle();
    const time = this.device.clock.getTime();
    const { session, lastActivityAt } = useProfileStore.getState();
    if (
      session &&
      !useSessionStore.getState().isLocked &&
      time - lastActivityAt >= ACTIVITY_RESOLUTION_MS
    ) {
      useProfileStore.setState({ lastActivityAt: time });
    }
  }

  lockIfIdle(): void {
    const { session, lastActivityAt } = useProfileStore.getState();
    const time = this.device.clock.getTime();
    const uptime = this.device.clock.getUptime();
    const earliestTime = this.lastCheck
      ? this.lastCheck.time + (uptime - this.lastCheck.uptime)
      : lastActivityAt;
    this.lastCheck = { time, uptime };
    if (!session) {
      return;
    }

    const rollbackMs = earliestTime - time;
    if (rollbackMs > CLOCK_TOLERANCE_MS) {
      // Setting the clock back must not postpone the end of the session either.
      useProfileStore.setState({
        session: {
          ...session,
          clockOffsetMs: session.clockOffsetMs + rollbackMs,
        },
      });
      this.lockSession();
    } else if (
      time - lastActivityAt >= IDLE_TIMEOUT_MS &&
      !useSessionStore.getState().isLocked
    ) {
      this.lockSession();
    }
  }

  async unlockSession(credential: Credential): Promise<void> {
    await this.verifyCredential(credential);
    this.biometrics.resetFailureCount();
    useProfileStore.setState({ lastActivityAt: this.device.clock.getTime() });
    useSessionStore.setState({ isLocked: false });
  }

  /** Clearing `lastActivityAt` keeps the session locked after a restart, whatever the clock says. */
  private lockSession(): void {
    useProfileStore.setState({ lastActivityAt: 0 });
    useSessionStore.setState({ isLocked: true, enrollmentTicket: null });
  }

  /** Without the server, a biometric match is enough: it opens only cached, read-only data. */
  private async verifyCredential(credential: Credential): Promise<void> {
    const requestId = generateRandomId(this.device);
    const isBiometric = credential.kind === 'biometric';
    if (isBiometric && selectIsOffline(useConnectionStore.getState())) {
      await this.biometrics.signMessage(requestId);
      return;
    }
    try {
      await this.stepUp.callWithProof(
        'unlockSession',
        { requestId },
        credential
      );
    } catch (error) {
      if (!isBiometric || !(error instanceof TransportError)) {
        throw error;
      }
    }
  }
}
