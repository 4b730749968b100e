import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import type { ScreenProps } from '../../navigation/types';
import { BackHeader, MissingRecord, Notice, Screen } from '../ui';
import { PersonCard } from './components/PersonCard';
import { UserActions } from './components/UserActions';
import { UserHistory } from './components/UserHistory';
import { UserStatusPill } from './components/UserStatusPill';
import { useColleagues } from './hooks/useColleagues';

export function UserDetailScreen({
  route,
}: ScreenProps<'UserDetail'>): ReactElement {
  const { t } = useTranslation();
  const { uid } = route.params;
  const isSelf = useMember().user.id === uid;
  const colleagues = useColleagues();
  const user = colleagues?.find(({ id }) => id === uid);
  const header = <BackHeader title={t('users.user')} />;

  if (!user) {
    return <MissingRecord header={header} isLoading={!colleagues} />;
  }
  return (
    <Screen header={header}>
      <PersonCard person={user} pill={<UserStatusPill user={user} />} />
      {isSelf ? (
        <Notice tone="quiet" message={t('errors.own_entitlement')} />
      ) : (
        <UserActions user={user} />
      )}
      <UserHistory user={user} />
    </Screen>
  );
}
