import type { Account } from '../../domain';
import { useDataStore } from '../stores/dataStore';

export function useAccount(accountId: string): Account | undefined {
  return useDataStore((state) =>
    state.accounts?.find(({ id }) => id === accountId)
  );
}
