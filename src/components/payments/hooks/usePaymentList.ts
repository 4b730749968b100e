import { useEffect, useMemo } from 'react';
import { useMember } from '../../../hooks/useMember';
import { useServices } from '../../../hooks/useServices';
import { useDataStore, type WindowStatus } from '../../../stores/dataStore';
import {
  listByStatus,
  listNeedsAction,
  PAGE_SIZE,
  type PaymentList,
} from '../../../stores/paymentSelectors';
import { filterPayments, type PaymentFilters } from '../utils/filters';

export type PaymentView = 'needsAction' | WindowStatus;

export const NO_FILTERS: PaymentFilters = {};

export function formatListCount({ payments, nextWindow }: PaymentList): string {
  return `${payments.length}${nextWindow ? '+' : ''}`;
}

/** Grows the underlying windows until the view has a full page. Null while loading. */
export function usePaymentList(
  view: PaymentView,
  filters: PaymentFilters = NO_FILTERS
): PaymentList | null {
  const { sync } = useServices();
  const { user, today } = useMember();
  const windows = useDataStore((state) => state.windows);

  const list = useMemo(() => {
    const unfiltered =
      view === 'needsAction'
        ? listNeedsAction(windows, user)
        : listByStatus(windows, view);
    return (
      unfiltered && {
        ...unfiltered,
        payments: filterPayments(unfiltered.payments, filters, today),
      }
    );
  }, [windows, user, view, filters, today]);

  useEffect(() => {
    if (list?.nextWindow && list.payments.length < PAGE_SIZE) {
      sync.growWindow(list.nextWindow);
    }
  }, [sync, list]);

  return list;
}
