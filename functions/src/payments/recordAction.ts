import {
  applyPaymentAction,
  getNextApproval,
  listNextApprovers,
  type Payment,
  type PaymentAction,
  type Roster,
} from '../../../domain';
import type { Scope } from '../access/guard';
import type { NotificationEvent } from '../core/records';

interface ActionDetails {
  action: PaymentAction;
  requestId: string;
  reason?: string | null;
}

function buildEvent(
  payment: Payment,
  roster: Roster
): NotificationEvent | null {
  const subject = { paymentId: payment.id, userRequestId: null };
  const approval = getNextApproval(payment);
  if (approval) {
    const kind =
      approval === 'authorize' ? 'needs_authorization' : 'needs_release';
    return { ...subject, kind, recipients: listNextApprovers(payment, roster) };
  }
  if (
    payment.status === 'rejected' &&
    payment.updatedBy !== payment.createdBy
  ) {
    return { ...subject, kind: 'rejected', recipients: [payment.createdBy] };
  }
  return null;
}

/** Writes the payment's next version with its trail entry, and queues its notifications. */
export function recordAction(
  { transaction, user, session, organization, events }: Scope,
  currentPayment: Payment,
  { action, requestId, reason }: ActionDetails
): Payment {
  const { payments, getApprovals } = transaction.collections;
  const payment = applyPaymentAction(
    currentPayment,
    action,
    user.id,
    transaction.now
  );
  transaction.set(payments.doc(payment.id), payment);

  const entryId = String(payment.version);
  transaction.set(getApprovals(payment.id).doc(entryId), {
    id: entryId,
    orgId: payment.orgId,
    paymentId: payment.id,
    version: payment.version,
    userId: user.id,
    userName: user.displayName,
    action,
    reason: reason ?? null,
    at: transaction.now,
    deviceId: session.device.id,
    requestId,
  });

  const event = buildEvent(payment, organization.roster);
  if (event) {
    events.push(event);
  }
  return payment;
}
