import { useMemo } from 'react';
import type { Account, Payment, UserRequest } from '../../../../domain';
import { useServices } from '../../../hooks/useServices';
import { useDataStore, WINDOW_STATUSES } from '../../../stores/dataStore';
import { listLoadedPayments } from '../../../stores/paymentSelectors';
import { useUserRequests } from '../../users';
import {
  indexAccount,
  indexPayment,
  indexRequest,
  searchEntries,
} from '../utils/searchIndex';

interface SearchResults {
  payments: Payment[];
  accounts: Account[];
  requests: UserRequest[];
  /** Some payments are not loaded, and so were not searched. */
  hasMore: boolean;
  loadMore(): void;
}

export function useSearch(query: string): SearchResults {
  const { sync } = useServices();
  const windows = useDataStore((state) => state.windows);
  const accounts = useDataStore((state) => state.accounts);
  const requests = useUserRequests();
  const paymentEntries = useMemo(
    () => listLoadedPayments(windows).map(indexPayment),
    [windows]
  );
  const accountEntries = useMemo(
    () => accounts?.map(indexAccount) ?? [],
    [accounts]
  );

  return {
    payments: searchEntries(paymentEntries, query),
    accounts: searchEntries(accountEntries, query),
    requests: searchEntries(requests?.map(indexRequest) ?? [], query),
    hasMore: WINDOW_STATUSES.some((status) => windows[status]?.hasMore),
    loadMore: () =>
      WINDOW_STATUSES.forEach((status) => sync.growWindow(status)),
  };
}
