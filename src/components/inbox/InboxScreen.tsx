import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { hasRole, type Notification } from '../../../domain';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useCanAct } from '../../hooks/useCanAct';
import { useMember } from '../../hooks/useMember';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { useDataStore } from '../../stores/dataStore';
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

export function InboxScreen({
  navigation,
}: ScreenProps<'Inbox'>): ReactElement {
  const { user } = useMember();
  const { t } = useTranslation();
  const { database } = useServices();
  const canAct = useCanAct();
  const { isBusy, error, runTask } = useAsyncTask();
  const notifications = useDataStore((state) => state.notifications);
  const unreadIds =
    notifications?.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  function handleOpen({
    id,
    read,
    paymentId,
    userRequestId,
  }: Notification): void {
    if (canAct && !read) {
      void runTask(() => database.markNotificationsRead([id]));
    }
    if (paymentId) {
      navigation.navigate('PaymentDetail', { paymentId });
    } else if (userRequestId && hasRole(user, 'administrator')) {
      navigation.navigate('UserRequest', { userRequestId });
    }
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
