import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BATCH_SIZE, type Payment } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { showToast } from '../../../stores/uiStore';
import { hasAnyDecision } from '../utils/decisions';

export interface Selection {
  isActive: boolean;
  canStart: boolean;
  payments: Payment[];
  /** Whether `selectPage` would move on from a full selection. */
  hasNextPage: boolean;
  startSelection(): void;
  endSelection(): void;
  /** Its identity is stable, so that memoized rows do not render again. */
  togglePayment(paymentId: string): void;
  selectPage(): void;
  removePayments(paymentIds: string[]): void;
}

/** A payment that leaves `rows` leaves the selection too, so nothing unseen is decided. */
export function useSelection(rows: Payment[]): Selection {
  const { t } = useTranslation();
  const { user } = useMember();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectable = rows.filter((payment) => hasAnyDecision(user, payment));
  const payments = selectable.filter(({ id }) => selectedIds?.includes(id));
  const lastOfFullPage = payments[MAX_BATCH_SIZE - 1];
  const nextPage = lastOfFullPage
    ? selectable.slice(selectable.indexOf(lastOfFullPage) + 1)
    : [];

  const visibleIds = useRef<string[]>([]);
  useLayoutEffect(() => {
    visibleIds.current = payments.map(({ id }) => id);
  });

  const togglePayment = useCallback(
    (paymentId: string) => {
      const ids = visibleIds.current;
      if (ids.includes(paymentId)) {
        setSelectedIds(ids.filter((id) => id !== paymentId));
      } else if (ids.length < MAX_BATCH_SIZE) {
        setSelectedIds([...ids, paymentId]);
      } else {
        showToast(t('selection.limit', { limit: MAX_BATCH_SIZE }), 'warning');
      }
    },
    [t]
  );

  return {
    isActive: selectedIds !== null,
    canStart: selectable.length > 0,
    payments,
    hasNextPage: nextPage.length > 0,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    togglePayment,
    selectPage() {
      const page = nextPage.length > 0 ? nextPage : selectable;
      setSelectedIds(page.slice(0, MAX_BATCH_SIZE).map(({ id }) => id));
    },
    removePayments(paymentIds) {
      const remainingIds = visibleIds.current.filter(
        (id) => !paymentIds.includes(id)
      );
      setSelectedIds(remainingIds.length > 0 ? remainingIds : null);
    },
  };
}
