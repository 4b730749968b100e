import { format } from 'date-fns/format';
import { th } from 'date-fns/locale/th';
import {
  getDateInZone,
  getFractionDigits,
  isIban,
  toLocalDate,
  toPlainDate,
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
  formatDateTime(time: Timestamp, timeZone?: string): string;
}

// `new Date(plainDate)` is midnight in UTC.
const MONTH_AND_DAY = {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
} as const;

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

export function createFormatter(locale: Locale): Formatter {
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
  const dateFormat = new Intl.DateTimeFormat(locale, {
    ...MONTH_AND_DAY,
    year: 'numeric',
  });
  const monthDayFormat = new Intl.DateTimeFormat(locale, MONTH_AND_DAY);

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

  function formatDate(date: PlainDate): string {
    // Intl gives Thai dates in Buddhist years, and iOS may ignore the calendar option.
    return locale === 'th'
      ? format(toLocalDate(date), 'PP', { locale: th })
      : dateFormat.format(new Date(date));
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
    formatDateTime(time, timeZone) {
      const date = timeZone
        ? getDateInZone(time, timeZone)
        : toPlainDate(new Date(time));
      return `${formatDate(date)} ${formatTime(time, timeZone)}`;
    },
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
