import {
  AppError,
  buildIntentMessage,
  getErrorCode,
  MAX_FAILED_ATTEMPTS,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type Proof,
} from '../../../domain';
import { useProfileStore } from '../../stores/profileStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { ApiService } from '../firebase/ApiService';
import type { AuthService } from '../firebase/AuthService';
import type { BiometricService } from './BiometricService';
import type { Credential } from './credentials';
import type { SessionService } from './SessionService';
import { sendWithTokenProof } from './tokenProof';

/** Turns a credential into a proof for one call in the current session. */
export class StepUpService {
  constructor(
    private readonly api: ApiService,
    private readonly auth: AuthService,
    private readonly biometrics: BiometricService,
    private readonly session: SessionService
  ) {}

  async callWithProof<Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
    credential: Credential
  ): Promise<OperationOutput<Name>> {
    const { session } = useProfileStore.getState();
    const { user } = useSessionStore.getState();
    if (!session || !user) {
      throw new AppError('session_ended');
    }
    const send = (proof: Proof): Promise<OperationOutput<Name>> => {
      useProfileStore.setState({ passwordFailureCount: 0 });
      return this.api.callOperation(name, { ...input, proof });
    };

    try {
      return credential.kind === 'biometric'
        ? await send(
            await this.biometrics.signMessage(
              buildIntentMessage(session.id, name, input)
            )
          )
        : await sendWithTokenProof(this.auth, user, credential, send);
    } catch (error) {
      if (
        credential.kind === 'password' &&
        getErrorCode(error) === 'invalid_credentials'
      ) {
        this.recordWrongPassword();
        throw new AppError('wrong_password');
      }
      await this.biometrics.applyRefusal(error);
      throw error;
    }
  }

  private recordWrongPassword(): void {
    const passwordFailureCount =
      useProfileStore.getState().passwordFailureCount + 1;
    useProfileStore.setState({ passwordFailureCount });
    if (passwordFailureCount >= MAX_FAILED_ATTEMPTS) {
      this.session.signOut('too_many_attempts');
    }
  }
}
