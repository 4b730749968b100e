import {
  getCurrentRisk,
  type Decision,
  type Payment,
  type Roster,
} from '../../../../domain';

export interface Batch {
  payments: Payment[];
  /** Flagged payments, which are offered one at a time afterwards. */
  deferredPayments: Payment[];
}

export function createBatch(
  action: Decision,
  payments: Payment[],
  roster: Roster
): Batch {
  const flagged =
    action === 'reject'
      ? []
      : payments.filter((payment) => getCurrentRisk(payment, roster).riskFlag);
  const routine = payments.filter((payment) => !flagged.includes(payment));
  return routine.length > 0
    ? { payments: routine, deferredPayments: flagged }
    : { payments: flagged.slice(0, 1), deferredPayments: flagged.slice(1) };
}
