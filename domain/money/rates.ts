import Big from 'big.js';
import { subBusinessDays } from 'date-fns/subBusinessDays';
import { toLocalDate, toPlainDate, type PlainDate } from '../dates';
import { toDecimal, type Decimal, type Money } from './amounts';

export const RATE_BASE_CURRENCY = 'EUR';

export interface Quote {
  /** Units of the quoted currency for one unit of `RATE_BASE_CURRENCY`. */
  rate: Decimal;
  date: PlainDate;
}

export interface Rates {
  quotes: Record<string, Quote>;
}

export const EMPTY_RATES: Rates = { quotes: {} };

export type ReportingTotal =
  | { amount: Decimal; staleRateDate: PlainDate | null }
  | { amount: null; missingCurrencies: string[] };

function getRate(rates: Rates, currency: string): Decimal | undefined {
  return currency === RATE_BASE_CURRENCY ? '1' : rates.quotes[currency]?.rate;
}

/** Returns null when either currency has no rate. */
export function convertAmount(
  { amount, currency }: Money,
  targetCurrency: string,
  rates: Rates
): Decimal | null {
  if (currency === targetCurrency) {
    return amount;
  }
  const sourceRate = getRate(rates, currency);
  const targetRate = getRate(rates, targetCurrency);
  if (!sourceRate || !targetRate) {
    return null;
  }
  return toDecimal(
    Big(amount).times(targetRate).div(sourceRate),
    targetCurrency
  );
}

/** Returns null when any item cannot be converted. */
export function sumInCurrency(
  items: readonly Money[],
  targetCurrency: string,
  rates: Rates
): Decimal | null {
  let total = Big(0);
  for (const item of items) {
    const converted = convertAmount(item, targetCurrency, rates);
    if (converted === null) {
      return null;
    }
    total = total.plus(converted);
  }
  return toDecimal(total, targetCurrency);
}

export function isRateStale(rateDate: PlainDate, today: PlainDate): boolean {
  return rateDate < toPlainDate(subBusinessDays(toLocalDate(today), 1));
}

export function computeReportingTotal(
  items: readonly Money[],
  targetCurrency: string,
  rates: Rates,
  today: PlainDate
): ReportingTotal {
  const currencies = new Set([
    targetCurrency,
    ...items.map((item) => item.currency),
  ]);
  const convertedCurrencies = currencies.size > 1 ? [...currencies] : [];
  const amount = sumInCurrency(items, targetCurrency, rates);
  if (amount === null) {
    return {
      amount,
      missingCurrencies: convertedCurrencies.filter(
        (currency) => !getRate(rates, currency)
      ),
    };
  }
  const staleDates = convertedCurrencies
    .flatMap((currency) => rates.quotes[currency]?.date ?? [])
    .filter((date) => isRateStale(date, today))
    .sort();
  return { amount, staleRateDate: staleDates[0] ?? null };
}
