import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { LinkRow } from '../../ui';
import { describeRoles } from '../utils/describeRoles';
import { UserStatusPill } from './UserStatusPill';

interface UserRowProps {
  user: User;
}

export function UserRow({ user }: UserRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <LinkRow
      isCard
      title={user.displayName}
      description={describeRoles(t, user.roles)}
      onPress={() => navigation.navigate('UserDetail', { uid: user.id })}
    >
      <UserStatusPill user={user} />
    </LinkRow>
  );
}
