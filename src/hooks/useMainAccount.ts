import type { Account } from '../../domain';
import { useDataStore } from '../stores/dataStore';
import { useMember } from './useMember';

/** The account to preselect: the first in the organization's reporting currency. */
export function useMainAccount(): Account | undefined {
  const { reportingCurrency } = useMember().organization;
  return useDataStore(
    ({ accounts }) =>
      accounts?.find(({ currency }) => currency === reportingCurrency) ??
      accounts?.[0]
  );
}
