import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain';
import type { ScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { AppText, Button, EmptyState, Pill, Screen } from '../ui';
import { SignOutButton } from './components/SignOutButton';

type DenialCase =
  'requested' | 'rejected' | 'suspended' | 'noRole' | 'noRecord';

function getDenialCase(user: User | null): DenialCase {
  if (!user) {
    return 'noRecord';
  }
  return user.status === 'active' ? 'noRole' : user.status;
}

export function AccessDeniedScreen({
  navigation,
}: ScreenProps<'AccessDenied'>): ReactElement {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  const denialCase = getDenialCase(user);
  const isWaiting = denialCase === 'requested';
  const canRequest = !isWaiting && denialCase !== 'suspended';

  return (
    <Screen
      width="narrow"
      footer={
        <>
          {canRequest && (
            <Button
              label={
                denialCase === 'rejected'
                  ? t('denied.askAgain')
                  : t('access.request')
              }
              onPress={() => navigation.navigate('RequestRoles')}
            />
          )}
          <SignOutButton />
        </>
      }
    >
      <EmptyState
        icon={ShieldAlert}
        tone="warning"
        title={t('denied.title')}
        message={t('denied.message')}
      >
        <Pill
          label={t(`denied.case.${denialCase}`)}
          tone={isWaiting ? 'accent' : 'warning'}
          icon={isWaiting ? Clock : undefined}
        />
        {user?.rejectionReason && (
          <AppText isCentered>
            {t('common.reasonValue', { reason: user.rejectionReason })}
          </AppText>
        )}
        {user?.requestCode && (
          <>
            <AppText variant="heading" selectable>
              {user.requestCode}
            </AppText>
            <AppText variant="caption" tone="quiet" isCentered>
              {t('denied.codeHelp')}
            </AppText>
          </>
        )}
      </EmptyState>
    </Screen>
  );
}
