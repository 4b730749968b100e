import { useTranslation } from 'react-i18next';
import { useMember } from '../../../hooks/useMember';
import type { ScreenProps } from '../../../navigation/types';
import { useDataStore } from '../../../stores/dataStore';
import {
  listNeedsAction,
  type PaymentList,
} from '../../../stores/paymentSelectors';
import { usePaymentList } from './usePaymentList';

interface ReviewQueue {
  /** Such as "3 of 12". Undefined outside a queue. */
  positionLabel: string | undefined;
  showNextPayment(): void;
}

function listIds(list: PaymentList | null): string[] {
  return list?.payments.map(({ id }) => id) ?? [];
}

/** Payments that have loaded or arrived since the queue started join its end. */
function extendQueue(queue: string[], waiting: PaymentList | null): string[] {
  return [...new Set([...queue, ...listIds(waiting)])];
}

export function useReviewQueue({
  route,
  navigation,
}: ScreenProps<'PaymentDetail'>): ReviewQueue {
  const { t } = useTranslation();
  const { user } = useMember();
  const { paymentId, queue } = route.params;
  const needsAction = usePaymentList('needsAction');
  const position = (queue?.indexOf(paymentId) ?? 0) + 1;
  const total = `${extendQueue(queue ?? [], needsAction).length}${needsAction?.nextWindow ? '+' : ''}`;

  /** Reads the store, because colleagues may have decided payments since this render. */
  function showNextPayment(): void {
    if (!queue || !navigation.isFocused()) {
      return;
    }
    const waiting = listNeedsAction(useDataStore.getState().windows, user);
    const waitingIds = new Set(listIds(waiting));
    const extendedQueue = extendQueue(queue, waiting);
    const nextId = extendedQueue
      .slice(position)
      .find((id) => waitingIds.has(id));
    if (nextId) {
      navigation.setParams({ paymentId: nextId, queue: extendedQueue });
    } else {
      navigation.goBack();
    }
  }

  return {
    positionLabel: queue && t('payment.queuePosition', { position, total }),
    showNextPayment,
  };
}
