import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain';
import { Pill } from '../../ui';

interface UserStatusPillProps {
  user: User;
}

/** Shown only when something stops the user from signing in. */
export function UserStatusPill({
  user,
}: UserStatusPillProps): ReactElement | null {
  const { t } = useTranslation();
  if (user.status === 'suspended') {
    return <Pill tone="danger" label={t('users.change.suspended')} />;
  }
  return user.signInProvider === null ? (
    <Pill tone="warning" label={t('users.notActivated')} />
  ) : null;
}
