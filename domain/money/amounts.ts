import Big from 'big.js';
import { getFractionDigits } from './currencies';

/** A decimal number as a string, such as `-1234.50`. */
export type Decimal = string;

export type AmountsByCurrency = Record<string, Decimal>;

export interface Money {
  amount: Decimal;
  currency: string;
}

/** Rounds half up to the currency's minor unit. */
export function toDecimal(value: Big, currency: string): Decimal {
  const fractionDigits = getFractionDigits(currency);
  return value.round(fractionDigits).toFixed(fractionDigits);
}

export function sumByCurrency(
  items: readonly Money[],
  initialTotals: AmountsByCurrency = {}
): AmountsByCurrency {
  const totals = { ...initialTotals };
  for (const { amount, currency } of items) {
    totals[currency] = toDecimal(
      Big(totals[currency] ?? 0).plus(amount),
      currency
    );
  }
  return totals;
}

export function listAmounts(amounts: AmountsByCurrency): Money[] {
  return Object.entries(amounts).map(([currency, amount]) => ({
    amount,
    currency,
  }));
}

export function isNegative(amount: Decimal): boolean {
  return Big(amount).lt(0);
}
