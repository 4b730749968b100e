import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useServices } from '../../hooks/useServices';
import {
  selectIsOffline,
  useConnectionStore,
} from '../../stores/connectionStore';
import { EmptyState, Notice, Screen } from '../ui';
import { IdentityCheck } from './components/IdentityCheck';
import { SignOutButton } from './components/SignOutButton';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { lock } = useServices();
  const task = useAsyncTask();
  const isOffline = useConnectionStore(selectIsOffline);

  // Neither the keyboard nor Android's Back button may reach the hidden screens.
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(BackHandler.exitApp);

  return (
    <Screen
      width="narrow"
      footer={
        <>
          {isOffline && <Notice tone="quiet" message={t('lock.offline')} />}
          <IdentityCheck
            purpose="unlock"
            task={task}
            onCredential={(credential) => lock.unlockSession(credential)}
          />
          <SignOutButton variant="link" />
        </>
      }
    >
      <EmptyState
        icon={LockKeyhole}
        tone="accent"
        title={t('lock.title')}
        message={t('lock.message')}
      />
    </Screen>
  );
}
