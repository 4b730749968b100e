import { checkExactlyOnce, getRolesAt } from './history';
import { replayTrail } from './lifecycle';

const NEXT_DUTY_BY_STATUS = {
  pending_authorization: { kind: 'needs_authorization', role: 'authorizer' },
  authorized: { kind: 'needs_release', role: 'releaser' },
};

function listDueNotifications(history, { orgId }, { entry, creator, after }) {
  const { paymentId, commitTime } = entry;
  if (after.status === 'rejected' && entry.userId !== creator) {
    return [{ paymentId, kind: 'rejected', userId: creator }];
  }
  const duty = NEXT_DUTY_BY_STATUS[after.status];
  if (!duty) {
    return [];
  }
  return history.initialUsers
    .filter(({ uid }) => uid !== creator && !after.authorizers.includes(uid))
    .filter(({ uid }) =>
      getRolesAt(history, uid, orgId, commitTime).includes(duty.role)
    )
    .map(({ uid }) => ({ paymentId, kind: duty.kind, userId: uid }));
}

function describeNotification({ paymentId, kind, userId }) {
  return `${kind} of ${paymentId} for ${userId}`;
}

export function checkNotifications(history, check) {
  const dueNotifications = history.payments.flatMap((payment) =>
    replayTrail(history, payment).flatMap((transition) =>
      listDueNotifications(history, payment, transition)
    )
  );
  checkExactlyOnce(
    check,
    dueNotifications.map(describeNotification),
    history.notifications.map(describeNotification),
    {
      missingRule: 'everyone who is due a notification must get it once',
      unexpectedRule: 'nobody else may be notified',
    }
  );
}
