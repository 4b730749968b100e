import { getRolesAt, haveSameFields } from './history';
import { replayTrail } from './lifecycle';

const DRAFT_RULE = { statuses: ['draft'], roles: ['initiator'] };
const RULE_BY_ACTION = {
  edit: DRAFT_RULE,
  submit: DRAFT_RULE,
  cancel: DRAFT_RULE,
  authorize: { statuses: ['pending_authorization'], roles: ['authorizer'] },
  release: { statuses: ['authorized'], roles: ['releaser'] },
  reject: {
    statuses: ['draft', 'pending_authorization', 'authorized'],
    roles: ['authorizer', 'releaser'],
  },
};

function checkTransition(history, payment, { entry, creator, before }, check) {
  const { action, userId, commitTime } = entry;
  const rule = RULE_BY_ACTION[action];
  const isCreator = userId === creator;
  const permittedRoles =
    action === 'reject' && isCreator
      ? [...rule.roles, 'initiator']
      : rule.roles;
  const heldRoles = getRolesAt(history, userId, payment.orgId, commitTime);

  check(
    rule.statuses.includes(before.status),
    `${action} is not possible from ${before.status}`,
    payment.id
  );
  check(
    heldRoles.some((role) => permittedRoles.includes(role)),
    `${action} needs its role at that time`,
    payment.id
  );
  if (action === 'authorize' || action === 'release') {
    check(!isCreator, `the creator must not ${action}`, payment.id);
    check(
      !before.authorizers.includes(userId),
      `an earlier authorizer must not ${action}`,
      payment.id
    );
  } else if (action === 'reject') {
    check(entry.reason, 'a rejection needs a reason', payment.id);
  } else {
    check(isCreator, `only the creator may ${action}`, payment.id);
  }
}

export function checkPayments(history, check) {
  for (const payment of history.payments) {
    const transitions = replayTrail(history, payment);
    transitions.forEach((transition) =>
      checkTransition(history, payment, transition, check)
    );

    const lastSave = history.appliedRequests.findLast(
      ({ operation, result }) =>
        operation === 'savePayment' && result.payment.id === payment.id
    );
    const debitAccount = history.accounts.find(
      ({ id }) => id === payment.debitAccountId
    );
    check(
      payment.status === transitions.at(-1)?.after.status,
      'the status must follow from the trail',
      payment.id
    );
    check(
      payment.version === payment.trail.length,
      'each action must raise the version by one',
      payment.id
    );
    check(
      haveSameFields(payment, lastSave?.input.fields),
      'a payment must hold the fields last saved',
      payment.id
    );
    check(
      debitAccount.orgId === payment.orgId,
      "the debit account must be the organization's own",
      payment.id
    );
  }
}
