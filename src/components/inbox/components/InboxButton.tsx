import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDataStore } from '../../../stores/dataStore';
import { IconButton } from '../../ui';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useDataStore(
    ({ notifications }) =>
      notifications?.filter(({ read }) => !read).length ?? 0
  );
  return (
    <IconButton
      icon={Bell}
      label={
        unreadCount > 0
          ? t('inbox.titleWithUnread', { total: unreadCount })
          : t('inbox.title')
      }
      badge={unreadCount > 0 ? String(unreadCount) : undefined}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
