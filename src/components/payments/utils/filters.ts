import { addDays } from 'date-fns/addDays';
import {
  getNextApproval,
  toLocalDate,
  toPlainDate,
  type Approval,
  type Payment,
  type PlainDate,
} from '../../../../domain';

const DAYS_BY_DUE_PERIOD = { today: 0, tomorrow: 1, week: 7 };

export type DuePeriod = keyof typeof DAYS_BY_DUE_PERIOD;

export const DUE_PERIODS = Object.keys(DAYS_BY_DUE_PERIOD) as DuePeriod[];

export interface PaymentFilters {
  approval?: Approval;
  currency?: string;
  debitAccountId?: string;
  duePeriod?: DuePeriod;
}

export function countFilters(filters: PaymentFilters): number {
  return Object.values(filters).filter(Boolean).length;
}

export function filterPayments(
  payments: Payment[],
  filters: PaymentFilters,
  today: PlainDate
): Payment[] {
  const { approval, currency, debitAccountId, duePeriod } = filters;
  const latestDate =
    duePeriod &&
    toPlainDate(addDays(toLocalDate(today), DAYS_BY_DUE_PERIOD[duePeriod]));
  return payments.filter(
    (payment) =>
      (!approval || getNextApproval(payment) === approval) &&
      (!currency || payment.currency === currency) &&
      (!debitAccountId || payment.debitAccountId === debitAccountId) &&
      (!latestDate || payment.valueDate <= latestDate)
  );
}
