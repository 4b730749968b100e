import type { ErrorCode } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { getBiometricDenial } from '../../../services/access/BiometricService';
import type { BiometricKind } from '../../../services/device';
import { useProfileStore } from '../../../stores/profileStore';
import { useSessionStore } from '../../../stores/sessionStore';

interface BiometricStatus {
  kind: BiometricKind | null;
  isEnrolled: boolean;
  /** Why biometrics cannot be used or enabled now. */
  denial: ErrorCode | null;
}

export function useBiometricStatus(): BiometricStatus {
  const { user } = useMember();
  const kind = useSessionStore((state) => state.biometricKind);
  const hasKey = useProfileStore(({ enrollment }) => enrollment !== null);
  const denial = useProfileStore((profile) =>
    getBiometricDenial(profile, kind)
  );
  return { kind, isEnrolled: hasKey && user.biometricEnabled, denial };
}
