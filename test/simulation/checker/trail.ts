import { checkExactlyOnce, haveSameFields } from './history';

function listSaveActions({ appliedRequests }, { draft, fields, submit }) {
  if (!submit) {
    return ['edit'];
  }
  const reviewedSave = appliedRequests.find(
    ({ result }) =>
      draft &&
      result?.payment?.id === draft.paymentId &&
      result.payment.version === draft.version
  );
  return draft && !haveSameFields(reviewedSave?.input.fields, fields)
    ? ['edit', 'submit']
    : ['submit'];
}

/** Each action must produce the version after the one that its sender reviewed. */
function listAcknowledgedActions(history, { operation, input, result }) {
  switch (operation) {
    case 'savePayment':
      return listSaveActions(history, input).map((action, index) => ({
        action,
        paymentId: result.payment.id,
        version: (input.draft?.version ?? 0) + index + 1,
      }));
    case 'cancelPayment':
      return [
        {
          action: 'cancel',
          paymentId: input.paymentId,
          version: input.version + 1,
        },
      ];
    case 'decidePayments':
      return input.items
        .filter((_, index) => result.results[index].ok)
        .map(({ paymentId, version }) => ({
          action: input.action,
          paymentId,
          version: version + 1,
        }));
    default:
      return [];
  }
}

function describeAction({ action, paymentId, version, userId, requestId }) {
  return `${action} of ${paymentId} as version ${version} by ${userId} in ${requestId}`;
}

export function checkTrail(history, check) {
  const acknowledgedActions = history.appliedRequests.flatMap((request) =>
    listAcknowledgedActions(history, request).map((action) => ({
      ...action,
      userId: request.uid,
      requestId: request.input.requestId,
    }))
  );
  checkExactlyOnce(
    check,
    acknowledgedActions.map(describeAction),
    history.trail.map(describeAction),
    {
      missingRule:
        'an acknowledged action must be in the trail once, after the reviewed version',
      unexpectedRule: 'the trail may hold only acknowledged actions',
    }
  );
}
