import Inbox from 'lucide-react-native/icons/inbox';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';
import { MAX_BATCH_SIZE } from '../../../../domain';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncTask } from '../../../hooks/useAsyncTask';
import { useServices } from '../../../hooks/useServices';
import { useDecisionStore } from '../../../stores/decisionStore';
import type { PaymentList } from '../../../stores/paymentSelectors';
import { colors } from '../../../theme';
import { EmptyState, ListSeparator, listStyles, LoadingState } from '../../ui';
import type { Selection } from '../hooks/useSelection';
import { useStableRows } from '../hooks/useStableRows';
import { SelectablePaymentRow } from './SelectablePaymentRow';
import { SwipeablePaymentRow } from './SwipeablePaymentRow';

interface PaymentRowsProps {
  list: PaymentList | null;
  /** Whether opening a row starts the review queue. */
  isQueue: boolean;
  selection: Selection;
}

export function PaymentRows({
  list: liveList,
  isQueue,
  selection,
}: PaymentRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const refresh = useAsyncTask();
  const { rows: list, setTouching } = useStableRows(
    liveList,
    useDecisionStore(({ request }) => request !== null)
  );
  const selectedIds = new Set(selection.payments.map(({ id }) => id));
  const nextWindow = list?.nextWindow;
  const isComplete = list !== null && !nextWindow;

  // A ref keeps `handleOpen` stable, so that a change to one row renders no other.
  const listRef = useRef(list);
  useEffect(() => {
    listRef.current = list;
  });
  const handleOpen = useCallback(
    (paymentId: string) => {
      const queue = isQueue
        ? listRef.current?.payments.map(({ id }) => id)
        : undefined;
      navigation.navigate('PaymentDetail', { paymentId, queue });
    },
    [navigation, isQueue]
  );

  const needsNextPage =
    selectedIds.size === MAX_BATCH_SIZE &&
    selectedIds.has(list?.payments.at(-1)?.id ?? '');
  useEffect(() => {
    if (needsNextPage && nextWindow) {
      sync.growWindow(nextWindow);
    }
  }, [sync, needsNextPage, nextWindow]);

  return (
    <FlatList
      data={list?.payments}
      renderItem={({ item }) =>
        selection.isActive ? (
          <SelectablePaymentRow
            payment={item}
            isSelected={selectedIds.has(item.id)}
            onToggle={selection.togglePayment}
          />
        ) : (
          <SwipeablePaymentRow
            payment={item}
            onOpen={handleOpen}
            onSelect={selection.togglePayment}
            onTouchChange={setTouching}
          />
        )
      }
      windowSize={5}
      contentContainerStyle={listStyles.content}
      ItemSeparatorComponent={ListSeparator}
      ListEmptyComponent={
        isComplete ? (
          <EmptyState icon={Inbox} message={t('list.empty')} />
        ) : (
          <LoadingState />
        )
      }
      // A hidden list has no height, so it reports its end without any scrolling.
      onEndReached={() =>
        nextWindow && navigation.isFocused() && sync.growWindow(nextWindow)
      }
      onTouchStart={() => setTouching('touch', true)}
      onTouchEnd={() => setTouching('touch', false)}
      onTouchCancel={() => setTouching('touch', false)}
      onScrollBeginDrag={() => setTouching('scroll', true)}
      onScrollEndDrag={() => setTouching('scroll', false)}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isBusy}
          tintColor={colors.accent}
          onRefresh={() => refresh.runTask(() => sync.refreshData())}
        />
      }
    />
  );
}
