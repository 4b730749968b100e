import type { User } from '../../../domain';
import { useProfileStore } from '../../stores/profileStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { ApiService } from '../firebase/ApiService';
import type { BiometricService } from './BiometricService';
import type { Credential } from './credentials';
import type { StepUpService } from './StepUpService';

export class EnrollmentService {
  constructor(
    private readonly api: ApiService,
    private readonly biometrics: BiometricService,
    private readonly stepUp: StepUpService
  ) {}

  /** Without `credential`, uses the ticket from the sign-in that just happened. */
  async enrollDevice(user: User, credential?: Credential): Promise<void> {
    const { enrollmentTicket } = useSessionStore.getState();
    try {
      const publicKey = await this.biometrics.createKey();
      const { keyId } = credential
        ? await this.stepUp.callWithProof(
            'enrollDevice',
            { publicKey },
            credential
          )
        : await this.api.callOperation('enrollDevice', {
            publicKey,
            enrollmentTicket,
          });
      useProfileStore.setState(({ declinedEnrollmentUids }) => ({
        enrollment: {
          uid: user.id,
          orgId: user.orgId,
          userId: user.userId,
          keyId,
          failureCount: 0,
        },
        declinedEnrollmentUids: declinedEnrollmentUids.filter(
          (uid) => uid !== user.id
        ),
      }));
      useSessionStore.setState({ enrollmentTicket: null });
    } catch (error) {
      await this.biometrics.deleteEnrollment();
      throw error;
    }
  }

  /** Stops offering enrollment to `user` on this device. Settings can still turn it on. */
  declineEnrollment(user: User): void {
    useProfileStore.setState(({ declinedEnrollmentUids }) => ({
      declinedEnrollmentUids: [...declinedEnrollmentUids, user.id],
    }));
    useSessionStore.setState({ enrollmentTicket: null });
  }

  async disableBiometrics(user: User): Promise<void> {
    await this.api.callOperation('disableBiometrics', {});
    await this.biometrics.deleteEnrollment();
    this.declineEnrollment(user);
  }
}
