import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_PROVIDER } from '../../../domain';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCanAct } from '../../hooks/useCanAct';
import { useMember } from '../../hooks/useMember';
import { SignOutButton } from '../access';
import { Card, DetailRow, LinkRow, Screen, TitleHeader } from '../ui';
import { PersonCard } from '../users';
import { BiometricSetting } from './components/BiometricSetting';
import { PreferenceSettings } from './components/PreferenceSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, organization } = useMember();
  const canAct = useCanAct();
  return (
    <Screen header={<TitleHeader title={t('tabs.Settings')} />}>
      <PersonCard person={user}>
        <DetailRow
          label={t('settings.organization')}
          value={organization.name}
        />
      </PersonCard>
      <PreferenceSettings />
      <Card title={t('settings.security')}>
        <BiometricSetting />
        {user.signInProvider === PASSWORD_PROVIDER && (
          <LinkRow
            title={t('settings.changePassword')}
            isDisabled={!canAct}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <LinkRow
          title={t('settings.devices')}
          isDisabled={!canAct}
          onPress={() => navigation.navigate('Devices')}
        />
      </Card>
      <SignOutButton variant="danger" />
    </Screen>
  );
}
