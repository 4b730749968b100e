import { readDocuments } from '../../support/documents';
import { createIsolatedContext } from '../../support/isolatedContext';
import { getOutcome, getSortedOutcomes } from '../../support/outcomes';
import {
  buildDecision,
  createAuthorizedPayment,
  createDraft,
  createPendingPayment,
  PAYMENT_MEMBERS,
  sendDecision,
  updateDraft,
} from '../../support/payments';
import { createTeam } from '../../support/team';

const SINGLE_SUCCESS = ['ok', 'version_conflict'];

let team;

beforeAll(async () => {
  team = await createTeam(
    { ...PAYMENT_MEMBERS, colleague: ['authorizer', 'releaser'] },
    { context: createIsolatedContext() }
  );
});

test('two releases of one payment debit the account once', async () => {
  const { id: debitAccountId } = await team.addAccount();
  const payment = await createAuthorizedPayment(team, { debitAccountId });

  const outcomes = await getSortedOutcomes([
    team.releaser.decidePayment('release', payment),
    team.colleague.decidePayment('release', payment),
  ]);

  const account = await team.collections.accounts.doc(debitAccountId).get();
  expect(outcomes).toEqual(SINGLE_SUCCESS);
  expect(account.get('unbookedDebits')).toEqual({ EUR: payment.amount });
});

test('a release that races a rejection writes an instruction only if it succeeds', async () => {
  const payment = await createAuthorizedPayment(team);

  const outcomes = await getSortedOutcomes([
    team.releaser.decidePayment('release', payment),
    team.colleague.decidePayment('reject', payment),
  ]);

  const { status } = await team.readPayment(payment.id);
  const instructions = await readDocuments(
    team.collections.instructions.where('id', '==', payment.id)
  );
  expect(outcomes).toEqual(SINGLE_SUCCESS);
  expect(instructions).toHaveLength(status === 'released' ? 1 : 0);
});

test('one authorizer cannot give both authorizations by racing two requests', async () => {
  const payment = await createPendingPayment(team, { amount: '150000.00' });

  const outcomes = await getSortedOutcomes([
    team.authorizer.decidePayment('authorize', payment),
    team.authorizer.decidePayment('authorize', payment),
  ]);

  expect(outcomes).toEqual(SINGLE_SUCCESS);
  expect((await team.readPayment(payment.id)).status).toBe(
    'pending_authorization'
  );
});

test('an edit and a submit of one draft version do not both apply', async () => {
  const draft = await createDraft(team);

  const outcomes = await getSortedOutcomes([
    updateDraft(team.initiator, draft, { submit: true }),
    updateDraft(team.initiator, draft, { changes: { amount: '900000.00' } }),
  ]);

  expect(outcomes).toEqual(SINGLE_SUCCESS);
});

test('two copies of one request act once and get the same result', async () => {
  const payment = await createPendingPayment(team);
  const decision = buildDecision('authorize', payment);

  const [first, second] = await Promise.all([
    sendDecision(team.authorizer, decision),
    sendDecision(team.authorizer, decision),
  ]);

  expect(second).toEqual(first);
  expect(await team.readTrail(payment.id)).toHaveLength(2);
});

test('resolveRequest agrees with the request that it races', async () => {
  const decision = buildDecision('authorize', await createPendingPayment(team));

  const [outcome, { isApplied }] = await Promise.all([
    getOutcome(sendDecision(team.authorizer, decision)),
    team.authorizer.callOperation('resolveRequest', {
      unresolvedRequestId: decision.requestId,
    }),
  ]);

  expect(outcome).toBe(isApplied ? 'ok' : 'request_not_applied');
});
