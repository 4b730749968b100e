import {
  isAwaitingDecision,
  type Payment,
  type PlainDate,
} from '../../../../domain';

export function hasValueDatePassed(
  payment: Payment,
  today: PlainDate
): boolean {
  return isAwaitingDecision(payment) && payment.valueDate < today;
}
