import type { Locale as DateLocale } from 'date-fns';
import { format } from 'date-fns/format';
import {
  getFractionDigits,
  isIban,
  toLocalDate,
  type Account,
  type Decimal,
  type Locale,
  type Money,
  type PlainDate,
  type Timestamp,
} from '../../domain';

export interface Formatter {
  locale: Locale;
  /** Without the currency code. Never rounds. */
  formatAmount(amount: Decimal, currency: string): string;
  formatMoney(money: Money): string;
  formatNumber(value: number): string;
  formatDate(date: PlainDate): string;
  /** Omits the year when it is the year of `today`. */
  formatShortDate(date: PlainDate, today: PlainDate): string;
  /** Uses the device's zone unless `timeZone` is given. */
  formatTime(time: Timestamp, timeZone?: string): string;
  formatDateTime(time: Timestamp): string;
}

/** Constructing an Intl formatter is slow on Hermes. */
function memoizeByKey<Key, Value>(
  createValue: (key: Key) => Value
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

export function createFormatter(
  locale: Locale,
  dateLocale: DateLocale
): Formatter {
  const getNumberFormat = memoizeByKey(
    (minimumFractionDigits: number) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits })
  );
  const getTimeFormat = memoizeByKey(
    (timeZone: string | undefined) =>
      new Intl.DateTimeFormat(locale, {
        hour: '2-digit',
        minute: '2-digit',
        hourCycle: 'h23',
        timeZone,
      })
  );
  const monthDayFormat = new Intl.DateTimeFormat(locale, {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });

  // Hermes formats doubles only. So Intl lays out a number of the same length,
  // and the exact digits replace its digits.
  function formatAmount(amount: Decimal, currency: string): string {
    const [units = '', fraction = ''] = amount.replace('-', '').split('.');
    const paddedFraction = fraction.padEnd(getFractionDigits(currency), '0');
    const template = Number(
      `${amount.startsWith('-') ? '-' : ''}1e${units.length - 1}`
    );
    const digits = [...units, ...paddedFraction];
    return getNumberFormat(paddedFraction.length)
      .format(template)
      .replace(/\d/g, () => digits.shift() ?? '');
  }

  // date-fns, because Intl gives Thai dates in Buddhist years.
  function formatDate(date: PlainDate): string {
    return format(toLocalDate(date), 'PP', { locale: dateLocale });
  }

  function formatTime(time: Timestamp, timeZone?: string): string {
    return getTimeFormat(timeZone).format(time);
  }

  return {
    locale,
    formatAmount,
    formatMoney: ({ amount, currency }) =>
      `${formatAmount(amount, currency)} ${currency}`,
    formatNumber: (value) => getNumberFormat(0).format(value),
    formatDate,
    formatShortDate: (date, today) =>
      date.slice(0, 4) === today.slice(0, 4)
        ? monthDayFormat.format(new Date(date))
        : formatDate(date),
    formatTime,
    formatDateTime: (time) =>
      `${format(time, 'PP', { locale: dateLocale })} ${formatTime(time)}`,
  };
}

/** Groups an IBAN in fours, as it is printed. */
export function formatAccountNumber(accountNumber: string): string {
  return isIban(accountNumber)
    ? accountNumber.replace(/(.{4})(?=.)/g, '$1 ')
    : accountNumber;
}

export function maskAccountNumber(accountNumber: string): string {
  return `••\u00A0${accountNumber.slice(-4)}`;
}

export function formatAccountLabel({ name, number }: Account): string {
  return `${name} ${maskAccountNumber(number)}`;
}
