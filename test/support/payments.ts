import { randomUUID } from 'node:crypto';
import { pickPaymentFields, toDecisionItem } from '../../domain';

/** The members that the helpers below expect on a team. */
export const PAYMENT_MEMBERS = {
  initiator: ['initiator'],
  authorizer: ['authorizer'],
  releaser: ['releaser'],
};

export function createDraft(team, overrides) {
  return team.initiator.saveDraft(team.buildFields(overrides));
}

export function createPendingPayment(team, overrides) {
  return team.initiator.submitPayment(team.buildFields(overrides));
}

export async function createAuthorizedPayment(team, overrides) {
  return team.authorizer.decidePayment(
    'authorize',
    await createPendingPayment(team, overrides)
  );
}

export async function createReleasedPayment(team, overrides) {
  return team.releaser.decidePayment(
    'release',
    await createAuthorizedPayment(team, overrides)
  );
}

export async function updateDraft(
  actor,
  draft,
  { changes = {}, submit = false } = {}
) {
  const { payment } = await actor.sendRequest('savePayment', {
    draft: { paymentId: draft.id, version: draft.version },
    fields: { ...pickPaymentFields(draft), ...changes },
    submit,
  });
  return payment;
}

export async function cancelDraft(actor, { id: paymentId, version }) {
  const { payment } = await actor.sendRequest('cancelPayment', {
    paymentId,
    version,
  });
  return payment;
}

/** The input of `decidePayments`, without a proof. */
export function buildDecision(action, payment, typedAmount = null) {
  return {
    requestId: randomUUID(),
    action,
    items: [toDecisionItem(payment, typedAmount)],
  };
}

export async function sendDecision(
  actor,
  decision,
  proof = actor.signIntent('decidePayments', decision)
) {
  const { results } = await actor.callOperation('decidePayments', {
    ...decision,
    proof,
  });
  return results;
}
