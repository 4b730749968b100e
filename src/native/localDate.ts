import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { PlainDate } from '../../domain';

/**
 * Returns the start of `date` in the device's time zone, which the pickers use.
 * `new Date(date)` parses as UTC, and gives the previous day at negative offsets.
 */
export function parseLocalDate(date: PlainDate): Date {
  return parseISO(date);
}

export function formatLocalDate(date: Date): PlainDate {
  return lightFormat(date, 'yyyy-MM-dd');
}
