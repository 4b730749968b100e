import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import {
  selectIsOffline,
  useConnectionStore,
} from '../../stores/connectionStore';
import { Button, EmptyState, LoadingState, Screen, TitleHeader } from '../ui';
import { SignOutButton } from './components/SignOutButton';

/** Shown until entitlement is known. A network failure is neither a denial nor a way in. */
export function CheckingScreen(): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();

  if (!useConnectionStore(selectIsOffline)) {
    return (
      <Screen header={<TitleHeader title={t('common.appName')} />}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen
      width="narrow"
      footer={
        <>
          <Button
            label={t('common.tryAgain')}
            onPress={() => database.reconnect()}
          />
          <SignOutButton />
        </>
      }
    >
      <EmptyState icon={CloudOff} message={t('errors.unreachable')} />
    </Screen>
  );
}
