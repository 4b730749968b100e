import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricKind } from '../../../services/device';
import { Button } from '../../ui';

export type IdentityPurpose =
  'signIn' | 'unlock' | 'authorize' | 'release' | 'confirm';

interface BiometricButtonProps {
  purpose: IdentityPurpose;
  kind: BiometricKind;
  isBusy: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function getBiometricIcon(kind: BiometricKind | null): LucideIcon {
  return kind === 'fingerprint' || kind === 'touchId' ? Fingerprint : ScanFace;
}

export function BiometricButton({
  purpose,
  kind,
  ...buttonProps
}: BiometricButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      icon={getBiometricIcon(kind)}
      label={t(`biometrics.button.${purpose}`, {
        method: t(`biometrics.method.${kind}`),
      })}
    />
  );
}
