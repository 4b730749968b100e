import { randomUUID } from 'node:crypto';
import { pickPaymentFields, toDecisionItem } from '../../domain';
import { buildIban } from '../support/team';
import {
  listMembers,
  preferMatching,
  selectActor,
  selectItem,
  selectPayments,
} from './selection';

const REASON = 'Simulated reason';
// Far enough ahead that midnight cannot change an outcome.
const VALUE_DATE = '2999-01-01';
const ALTERED_VALUES = {
  amount: '1.00',
  currency: 'USD',
  beneficiaryAccount: '12345678',
};

function createRequest(step, person, operation, fields, proofKind = 'missing') {
  return {
    action: step.action,
    person,
    operation,
    proofKind,
    input: { requestId: randomUUID(), ...fields },
  };
}

function getReviewedVersion({ isVersionStale }, { version }) {
  const otherVersion = version > 1 ? version - 1 : version + 1;
  return isVersionStale ? otherVersion : version;
}

function buildFields({ teams }, { organizationIndex, content }) {
  const {
    money: [amount, currency],
    nameIndex,
    accountIndex,
    usesForeignAccount,
  } = content;
  return {
    debitAccountId: selectItem(
      teams,
      organizationIndex + Number(usesForeignAccount)
    ).account.id,
    beneficiaryName: `Supplier ${nameIndex}`,
    beneficiaryAccount: buildIban(accountIndex),
    bankCode: 'COBADEFFXXX',
    amount,
    currency,
    valueDate: VALUE_DATE,
    reference: `REF-${nameIndex}`,
  };
}

function buildCreation(model, step) {
  return createRequest(step, selectActor(model, step), 'savePayment', {
    draft: null,
    fields: buildFields(model, step),
    submit: step.action === 'submit',
  });
}

function buildDraftChange(model, step) {
  const [payment] = selectPayments(model, step);
  const person = selectActor(model, step, payment);
  const draft = {
    paymentId: payment.id,
    version: getReviewedVersion(step, payment),
  };
  if (step.action === 'cancel') {
    return createRequest(step, person, 'cancelPayment', draft);
  }
  return createRequest(step, person, 'savePayment', {
    draft,
    fields: step.content
      ? buildFields(model, step)
      : pickPaymentFields(payment),
    submit: step.action === 'submitDraft',
  });
}

function buildDecision(model, step) {
  const { action, alteredField, typedAmountKind, omitsReason, proofKind } =
    step;
  const payments = selectPayments(model, step);
  const person = selectActor(model, step, payments[0]);
  const items = payments.map((payment) =>
    toDecisionItem(
      payment,
      { correct: payment.amount, wrong: '1.00', missing: null }[typedAmountKind]
    )
  );
  items[0].version = getReviewedVersion(step, payments[0]);
  if (alteredField) {
    items[0][alteredField] = ALTERED_VALUES[alteredField];
  }
  return action === 'reject'
    ? createRequest(step, person, 'decidePayments', {
        action,
        items,
        reason: omitsReason ? null : REASON,
      })
    : createRequest(
        step,
        person,
        'decidePayments',
        { action, items },
        proofKind
      );
}

function selectColleague(model, step) {
  const candidates = preferMatching(
    listMembers(model, step),
    ({ isSuspended }) =>
      step.targetsAnyStatus || isSuspended === (step.action === 'reinstateUser')
  );
  return selectItem(candidates, step.targetIndex);
}

function buildUserChange(model, step, { uid } = selectColleague(model, step)) {
  const { action, roles, proofKind } = step;
  const isGrant = action === 'setUserRoles' || action === 'reinstateUser';
  return createRequest(
    step,
    selectActor(model, step),
    action,
    { uid, reason: REASON, ...(roles && { roles }) },
    isGrant ? proofKind : 'missing'
  );
}

function buildRepeat({ requests }, { action, targetIndex }) {
  return { ...selectItem(requests.slice(-10), targetIndex), action };
}

function buildReusedRequestId(model, step) {
  const {
    person,
    input: { requestId },
  } = buildRepeat(model, step);
  const request = buildCreation(model, step);
  return { ...request, person, input: { ...request.input, requestId } };
}

const BUILD_BY_ACTION = {
  draft: buildCreation,
  submit: buildCreation,
  edit: buildDraftChange,
  submitDraft: buildDraftChange,
  cancel: buildDraftChange,
  authorize: buildDecision,
  release: buildDecision,
  reject: buildDecision,
  repeat: buildRepeat,
  reuseRequestId: buildReusedRequestId,
  setUserRoles: buildUserChange,
  suspendUser: buildUserChange,
  reinstateUser: buildUserChange,
  signOutUser: buildUserChange,
};

function buildRival(model, step, request) {
  const { input, person } = request;
  switch (step.rival) {
    case 'sameRequest':
      return { ...request, action: 'repeat' };
    case 'otherActor':
      return BUILD_BY_ACTION[step.action](model, {
        ...step,
        actorIndex: step.actorIndex + 1,
      });
    case 'rejection': {
      const rejection = {
        ...step,
        action: 'reject',
        actorSelector: 'eligible',
      };
      const items =
        input.items ??
        selectPayments(model, step).map((payment) =>
          toDecisionItem(payment, null)
        );
      return createRequest(
        rejection,
        selectActor(model, rejection),
        'decidePayments',
        { action: 'reject', items, reason: REASON }
      );
    }
    default:
      return buildUserChange(
        model,
        { ...step, action: 'suspendUser', actorSelector: 'eligible' },
        person
      );
  }
}

/** Returns the step's request, and the request that races it if the step has a rival. */
export function buildRequests(model, step) {
  const request = BUILD_BY_ACTION[step.action](model, step);
  return step.rival ? [request, buildRival(model, step, request)] : [request];
}
