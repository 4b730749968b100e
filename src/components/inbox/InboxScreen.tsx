import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Notification } from '../../../domain';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCanAct } from '../../hooks/useCanAct';
import { useServices } from '../../hooks/useServices';
import { buildNotificationLink } from '../../navigation/links';
import { useDataStore } from '../../stores/dataStore';
import { openLink } from '../../stores/uiStore';
import {
  BackHeader,
  Button,
  EmptyState,
  ErrorNotice,
  ListSeparator,
  listStyles,
  LoadingState,
  Screen,
} from '../ui';
import { NotificationRow } from './components/NotificationRow';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const canAct = useCanAct();
  const { isBusy, error, runTask } = useAsyncAction();
  const notifications = useDataStore((state) => state.notifications);
  const unreadIds =
    notifications?.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  function handleOpen(notification: Notification): void {
    if (canAct && !notification.read) {
      void runTask(() => database.markNotificationsRead([notification.id]));
    }
    openLink(buildNotificationLink(notification));
  }

  return (
    <Screen
      hasList
      header={<BackHeader title={t('inbox.title')} />}
      footer={
        unreadIds.length > 0 && (
          <>
            <ErrorNotice code={error} />
            <Button
              variant="secondary"
              label={t('inbox.markAllRead')}
              isBusy={isBusy}
              isDisabled={!canAct}
              onPress={() =>
                runTask(() => database.markNotificationsRead(unreadIds))
              }
            />
          </>
        )
      }
    >
      <FlatList
        data={notifications}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            onPress={() => handleOpen(item)}
          />
        )}
        contentContainerStyle={listStyles.content}
        ItemSeparatorComponent={ListSeparator}
        ListEmptyComponent={
          notifications ? (
            <EmptyState icon={Bell} message={t('inbox.empty')} />
          ) : (
            <LoadingState />
          )
        }
      />
    </Screen>
  );
}
