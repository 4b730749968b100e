import {
  computeAvailableAfter,
  type Account,
  type Decimal,
  type Payment,
} from '../../../../domain';
import { useRates } from '../../../hooks/useRates';
import { useDataStore } from '../../../stores/dataStore';

/** Each debit account's available balance after `payments`, where it can be computed. */
export function useBalancesAfter(
  payments: Payment[]
): { account: Account; amount: Decimal }[] {
  const accounts = useDataStore((state) => state.accounts) ?? [];
  const rates = useRates();
  return accounts.flatMap((account) => {
    const debits = payments.filter(
      ({ debitAccountId }) => debitAccountId === account.id
    );
    const amount =
      debits.length > 0 ? computeAvailableAfter(account, debits, rates) : null;
    return amount === null ? [] : { account, amount };
  });
}
