import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, as `yyyy-MM-dd`. Compares as a string. */
export type PlainDate = string;

/** Epoch milliseconds. */
export type Timestamp = number;

// Constructing a DateTimeFormat is slow on Hermes.
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat;
}

export function getDateInZone(time: Timestamp, timeZone: string): PlainDate {
  const [month, day, year] = getDateFormat(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns midnight of `date` in the host's zone, for date-fns arithmetic. */
export function toLocalDate(date: PlainDate): Date {
  return parseISO(date);
}

export function toPlainDate(localDate: Date): PlainDate {
  return formatISO(localDate, { representation: 'date' });
}
