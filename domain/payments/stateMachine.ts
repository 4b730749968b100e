import Big from 'big.js';
import type { Timestamp } from '../dates';
import type { Decimal } from '../money/amounts';
import type { Payment, PaymentAction, PaymentStatus } from '../records/payment';

/** In the organization's reporting currency. */
export const DUAL_AUTHORIZATION_THRESHOLD = 100_000;

const SOURCE_STATUSES: Record<PaymentAction, readonly PaymentStatus[]> = {
  edit: ['draft'],
  submit: ['draft'],
  cancel: ['draft'],
  authorize: ['pending_authorization'],
  release: ['authorized'],
  reject: ['draft', 'pending_authorization', 'authorized'],
};

export function isTransitionAllowed(
  status: PaymentStatus,
  action: PaymentAction
): boolean {
  return SOURCE_STATUSES[action].includes(status);
}

export function isAwaitingDecision({
  status,
}: Pick<Payment, 'status'>): boolean {
  return status === 'pending_authorization' || status === 'authorized';
}

/** A null `reportingAmount` (no rate) may be over the threshold, so it takes two. */
export function getRequiredAuthorizations(
  reportingAmount: Decimal | null
): number {
  return reportingAmount !== null &&
    Big(reportingAmount).lt(DUAL_AUTHORIZATION_THRESHOLD)
    ? 1
    : 2;
}

function getNextStatus(payment: Payment, action: PaymentAction): PaymentStatus {
  switch (action) {
    case 'edit':
      return 'draft';
    case 'submit':
      return 'pending_authorization';
    case 'cancel':
      return 'cancelled';
    case 'authorize':
      return payment.authorizedBy.length + 1 >= payment.requiredAuthorizations
        ? 'authorized'
        : 'pending_authorization';
    case 'release':
      return 'released';
    case 'reject':
      return 'rejected';
  }
}

/** Returns the next version of `payment`. Callers check `getPaymentDenial` first. */
export function applyPaymentAction(
  payment: Payment,
  action: PaymentAction,
  actorId: string,
  time: Timestamp
): Payment {
  return {
    ...payment,
    status: getNextStatus(payment, action),
    authorizedBy:
      action === 'authorize'
        ? [...payment.authorizedBy, actorId]
        : payment.authorizedBy,
    version: payment.version + 1,
    updatedBy: actorId,
    updatedAt: time,
  };
}
