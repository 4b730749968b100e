import { hasRole, isEntitled, type Entitlement } from '../entitlement';
import type { PaymentDenial } from '../errors';
import type { Roster } from '../records/organization';
import type { Payment, PaymentAction } from '../records/payment';
import { isTransitionAllowed } from './stateMachine';

export type PaymentProgress = Pick<
  Payment,
  'orgId' | 'status' | 'createdBy' | 'authorizedBy' | 'requiredAuthorizations'
>;

/** A decision that moves a payment forward, and so needs step-up. */
export type Approval = 'authorize' | 'release';

function hasRoleForAction(
  user: Entitlement,
  payment: PaymentProgress,
  action: PaymentAction
): boolean {
  switch (action) {
    case 'authorize':
      return hasRole(user, 'authorizer');
    case 'release':
      return hasRole(user, 'releaser');
    case 'reject': {
      const isWithdrawal =
        payment.createdBy === user.id && payment.status !== 'draft';
      return (
        hasRole(user, 'authorizer') ||
        hasRole(user, 'releaser') ||
        (isWithdrawal && hasRole(user, 'initiator'))
      );
    }
    default:
      return hasRole(user, 'initiator');
  }
}

function getSeparationDenial(
  uid: string,
  payment: PaymentProgress,
  action: PaymentAction
): PaymentDenial | null {
  const isCreator = payment.createdBy === uid;
  if (action === 'reject') {
    return null;
  }
  if (action !== 'authorize' && action !== 'release') {
    return isCreator ? null : 'not_creator';
  }
  if (isCreator) {
    return 'own_payment';
  }
  if (payment.authorizedBy.includes(uid)) {
    return action === 'authorize'
      ? 'already_authorized'
      : 'authorizer_cannot_release';
  }
  return null;
}

/**
 * The one answer to "may this user do this to this payment?": null when allowed.
 * Buttons, lists, notifications and the server's transaction all rely on it.
 */
export function getPaymentDenial(
  user: Entitlement,
  payment: PaymentProgress,
  action: PaymentAction
): PaymentDenial | null {
  if (!isEntitled(user)) {
    return 'not_entitled';
  }
  if (user.orgId !== payment.orgId) {
    return 'not_found';
  }
  if (!hasRoleForAction(user, payment, action)) {
    return 'missing_role';
  }
  if (!isTransitionAllowed(payment.status, action)) {
    return 'wrong_state';
  }
  return getSeparationDenial(user.id, payment, action);
}

export function canActOnPayment(
  user: Entitlement,
  payment: PaymentProgress,
  action: PaymentAction
): boolean {
  return getPaymentDenial(user, payment, action) === null;
}

/** The approval that `payment` is waiting for. */
export function getNextApproval({
  status,
}: Pick<Payment, 'status'>): Approval | null {
  if (isTransitionAllowed(status, 'authorize')) {
    return 'authorize';
  }
  return isTransitionAllowed(status, 'release') ? 'release' : null;
}

/** The approval that `user` can give now. */
export function getAvailableApproval(
  user: Entitlement,
  payment: PaymentProgress
): Approval | null {
  const approval = getNextApproval(payment);
  return approval && canActOnPayment(user, payment, approval) ? approval : null;
}

/** The uids that can give the next approval. */
export function listNextApprovers(
  payment: PaymentProgress,
  roster: Roster
): string[] {
  const isRelease = getNextApproval(payment) === 'release';
  return (isRelease ? roster.releasers : roster.authorizers).filter((id) =>
    getAvailableApproval(
      {
        id,
        orgId: payment.orgId,
        status: 'active',
        roles: [isRelease ? 'releaser' : 'authorizer'],
      },
      payment
    )
  );
}

/** Whether `roster` has enough distinct people for the remaining steps. */
export function hasEnoughApprovers(
  payment: PaymentProgress,
  roster: Roster
): boolean {
  const remainingCount =
    payment.requiredAuthorizations - payment.authorizedBy.length;
  const authorizers = roster.authorizers.filter(
    (uid) => !getSeparationDenial(uid, payment, 'authorize')
  );
  return roster.releasers
    .filter((uid) => !getSeparationDenial(uid, payment, 'release'))
    .some(
      (releaser) =>
        authorizers.filter((uid) => uid !== releaser).length >= remainingCount
    );
}

/** Whether authorizing would disqualify `uid` when nobody else could release. */
export function isLastPossibleReleaser(
  uid: string,
  payment: PaymentProgress,
  roster: Roster
): boolean {
  const authorizedPayment = {
    ...payment,
    authorizedBy: [...payment.authorizedBy, uid],
  };
  return (
    hasEnoughApprovers(payment, roster) &&
    !hasEnoughApprovers(authorizedPayment, roster)
  );
}
