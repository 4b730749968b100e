import type { Decision, Payment, User } from '../../../../domain';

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
