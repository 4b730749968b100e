import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { useCanAct } from '../../../hooks/useCanAct';
import { useMember } from '../../../hooks/useMember';
import { useServices } from '../../../hooks/useServices';
import { StepUpSheet, useBiometricStatus } from '../../access';
import { AppText, ErrorNotice, OptionRow } from '../../ui';

export function BiometricSetting(): ReactElement {
  const { t } = useTranslation();
  const { enrollment } = useServices();
  const { user } = useMember();
  const { isEnrolled, denial } = useBiometricStatus();
  const canAct = useCanAct();
  const { isBusy, error, runTask } = useAsyncTask();
  const [isEnrolling, setIsEnrolling] = useState(false);

  return (
    <>
      <ErrorNotice code={error} />
      <OptionRow
        role="switch"
        label={t('biometrics.title')}
        isChecked={isEnrolled}
        isDisabled={!canAct || isBusy || (!isEnrolled && denial !== null)}
        onPress={() =>
          isEnrolled
            ? runTask(() => enrollment.disableBiometrics(user))
            : setIsEnrolling(true)
        }
      />
      {denial && (
        <AppText variant="caption" tone="quiet">
          {t(`errors.${denial}`)}
        </AppText>
      )}
      {isEnrolling && (
        <StepUpSheet
          title={t('biometrics.title')}
          message={t('biometrics.offer')}
          successMessage={t('biometrics.enabled')}
          onCredential={(credential) =>
            enrollment.enrollDevice(user, credential)
          }
          onClose={() => setIsEnrolling(false)}
        />
      )}
    </>
  );
}
