import { tz } from '@date-fns/tz';
import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { Timestamp } from '../../../domain';
import type { Statement, StatementTime } from './statement';

export function hasTimeOfDay(time: StatementTime): boolean {
  return typeof time === 'number' || time.includes('T');
}

/** A date without a time resolves to the start of that day. */
export function resolveTime(time: StatementTime, timeZone: string): Timestamp {
  return typeof time === 'number'
    ? time
    : parseISO(time, { in: tz(timeZone) }).getTime();
}

/**
 * A balance with only a date holds at the end of that day, or at
 * `creationTime` if the bank made the statement before the day ended.
 */
export function resolveBalanceTime(
  { balanceTime, creationTime }: Statement,
  timeZone: string
): Timestamp {
  const start = resolveTime(balanceTime, timeZone);
  if (hasTimeOfDay(balanceTime)) {
    return start;
  }
  const end = endOfDay(start, { in: tz(timeZone) }).getTime();
  return creationTime === undefined
    ? end
    : clamp(resolveTime(creationTime, timeZone), { start, end }).getTime();
}
