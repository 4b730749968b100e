import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../components/ui';
import { useServices } from '../hooks/useServices';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();

  function handleSignOut(): void {
    session.signOut();
    resetErrorBoundary();
  }

  return (
    <Screen
      width="narrow"
      footer={
        <>
          <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
          <Button
            variant="secondary"
            label={t('actions.signOut')}
            onPress={handleSignOut}
          />
        </>
      }
    >
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        message={t('common.screenFailed')}
      />
    </Screen>
  );
}
