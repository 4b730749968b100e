import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useMember } from '../../hooks/useMember';
import { useServices } from '../../hooks/useServices';
import { useSessionStore } from '../../stores/sessionStore';
import { Button, EmptyState, ErrorNotice, Screen } from '../ui';
import { getBiometricIcon } from './components/BiometricButton';

export function EnrollmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { enrollment } = useServices();
  const { user } = useMember();
  const kind = useSessionStore((state) => state.biometricKind);
  const { isBusy, error, runTask } = useAsyncTask();

  function handleSkip(): void {
    enrollment.declineEnrollment(user);
  }

  if (!kind || error === 'biometrics_unavailable') {
    return (
      <Screen
        width="narrow"
        footer={<Button label={t('common.continue')} onPress={handleSkip} />}
      >
        <EmptyState
          icon={getBiometricIcon(kind)}
          title={t('biometrics.title')}
          message={t('errors.biometrics_unavailable')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      width="narrow"
      footer={
        <>
          <ErrorNotice code={error} />
          <Button
            label={t('biometrics.enable')}
            isBusy={isBusy}
            onPress={() => runTask(() => enrollment.enrollDevice(user))}
          />
          <Button
            variant="link"
            label={t('biometrics.notNow')}
            isDisabled={isBusy}
            onPress={handleSkip}
          />
        </>
      }
    >
      <EmptyState
        icon={getBiometricIcon(kind)}
        tone="accent"
        title={t('biometrics.button.signIn', {
          method: t(`biometrics.method.${kind}`),
        })}
        message={t('biometrics.offer')}
      />
    </Screen>
  );
}
