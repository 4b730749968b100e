import {
  getCurrentRisk,
  type Decision,
  type Payment,
  type Roster,
} from '../../../../domain';

export interface Batch {
  payments: Payment[];
  /** Flagged payments, which are offered one at a time afterwards. */
  setAside: Payment[];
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
    ? { payments: routine, setAside: flagged }
    : { payments: flagged.slice(0, 1), setAside: flagged.slice(1) };
}
