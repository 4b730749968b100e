import {
  AppError,
  getErrorCode,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type RequestOutcome,
} from '../../domain';
import { i18n } from '../i18n';
import { useConnectionStore } from '../stores/connectionStore';
import { useProfileStore } from '../stores/profileStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/uiStore';
import type { Credential } from './access/credentials';
import type { StepUpService } from './access/StepUpService';
import { sleep } from './async';
import type { Device } from './device';
import { TransportError, type ApiService } from './firebase/ApiService';
import { generateRandomId } from './randomId';

type RequestFields<Name extends OperationName> = Omit<
  OperationInput<Name>,
  'requestId' | 'proof'
>;

const RESOLVE_INTERVAL_MS = 1500;

/** Sends each action once. After a lost reply it asks for the receipt, and never resends. */
export class RequestService {
  constructor(
    private readonly device: Pick<Device, 'getRandomBytes'>,
    private readonly api: ApiService,
    private readonly stepUp: StepUpService
  ) {}

  async sendRequest<Name extends OperationName>(
    name: Name,
    fields: RequestFields<Name>,
    credential?: Credential
  ): Promise<OperationOutput<Name>> {
    const { session } = useProfileStore.getState();
    if (!session) {
      throw new AppError('session_ended');
    }
    if (useConnectionStore.getState().requestStatus !== 'idle') {
      throw new AppError('server_busy', 'Another request is in progress');
    }
    const requestId = generateRandomId(this.device);
    const input = { ...fields, requestId } as OperationInput<Name>;
    useProfileStore.setState({
      unresolvedRequest: { uid: session.uid, requestId },
    });
    useConnectionStore.setState({ requestStatus: 'sending' });

    const { phase } = useSessionStore.getState();
    const outcome = await this.awaitOutcome(
      credential
        ? this.stepUp.callWithProof(name, input, credential)
        : this.api.callOperation(name, input),
      requestId,
      session.id
    );
    // After a sign-out or a denial, the reply's data must not reach the stores.
    const isSameSession =
      useProfileStore.getState().session?.id === session.id &&
      useSessionStore.getState().phase === phase;
    if (!outcome || !isSameSession) {
      useConnectionStore.setState({ requestStatus: 'idle' });
      throw new AppError('outcome_unknown');
    }
    this.finishRequest();
    if (!outcome.isApplied) {
      throw new AppError('request_not_applied');
    }
    return outcome.result as OperationOutput<Name>;
  }

  /** Reports the outcome of a request that a restart or sign-out interrupted. */
  async reportInterruptedRequest(): Promise<void> {
    const { session, unresolvedRequest } = useProfileStore.getState();
    const isIdle = useConnectionStore.getState().requestStatus === 'idle';
    if (!isIdle || !session || unresolvedRequest?.uid !== session.uid) {
      return;
    }
    const outcome = await this.resolveRequest(
      unresolvedRequest.requestId,
      session.id
    );
    useConnectionStore.setState({ requestStatus: 'idle' });
    if (outcome) {
      this.finishRequest();
      showToast(
        i18n.t(
          outcome.isApplied
            ? 'connection.lastActionReceived'
            : 'errors.request_not_applied'
        ),
        'warning'
      );
    }
  }

  private async awaitOutcome(
    reply: Promise<unknown>,
    requestId: string,
    sessionId: string
  ): Promise<RequestOutcome | null> {
    try {
      return { isApplied: true, result: await reply };
    } catch (error) {
      if (error instanceof TransportError) {
        return this.resolveRequest(requestId, sessionId);
      }
      this.finishRequest();
      throw error;
    }
  }

  /** Resolves to null if the session or entitlement ends first; the request then stays unresolved. */
  private async resolveRequest(
    unresolvedRequestId: string,
    sessionId: string
  ): Promise<RequestOutcome | null> {
    useConnectionStore.setState({ requestStatus: 'unknown' });
    while (useProfileStore.getState().session?.id === sessionId) {
      try {
        return await this.api.callOperation('resolveRequest', {
          unresolvedRequestId,
        });
      } catch (error) {
        if (!['unreachable', 'server_busy'].includes(getErrorCode(error))) {
          return null;
        }
        await sleep(RESOLVE_INTERVAL_MS);
      }
    }
    return null;
  }

  private finishRequest(): void {
    useProfileStore.setState({ unresolvedRequest: null });
    useConnectionStore.setState({ requestStatus: 'idle' });
  }
}
