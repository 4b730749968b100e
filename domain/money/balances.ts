import Big from 'big.js';
import type { Account } from '../records/account';
import {
  listAmounts,
  sumByCurrency,
  toDecimal,
  type Decimal,
  type Money,
} from './amounts';
import { sumInCurrency, type Rates } from './rates';

/**
 * The available balance once `payments` and the account's unbooked debits are
 * booked. Null when the balance or a rate is unknown.
 */
export function computeAvailableAfter(
  account: Account,
  payments: readonly Money[],
  rates: Rates
): Decimal | null {
  const debits = listAmounts(
    sumByCurrency(payments, account.unbookedDebits)
  ).filter(({ amount }) => !Big(amount).eq(0));
  const debitTotal = sumInCurrency(debits, account.currency, rates);
  if (debitTotal === null || account.availableBalance === null) {
    return null;
  }
  return toDecimal(
    Big(account.availableBalance).minus(debitTotal),
    account.currency
  );
}
