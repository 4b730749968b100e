import {
  canActOnPayment,
  DECISIONS,
  type Decision,
  type Payment,
  type User,
} from '../../../../domain';

export type DecisionName = Decision | 'withdraw';

/** Rejecting one's own payments is called withdrawing. */
export function getDecisionName(
  action: Decision,
  payments: Payment[],
  user: User
): DecisionName {
  return action === 'reject' &&
    payments.every(({ createdBy }) => createdBy === user.id)
    ? 'withdraw'
    : action;
}

export function hasAnyDecision(user: User, payment: Payment): boolean {
  return DECISIONS.some((action) => canActOnPayment(user, payment, action));
}
