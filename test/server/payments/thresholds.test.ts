import { storeQuotes } from '../../../functions/src/bank/rates';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  createDraft,
  createPendingPayment,
  updateDraft,
} from '../../support/payments';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;

function setRate(currency, rate) {
  return storeQuotes(context, { [currency]: { rate, date: '2026-01-02' } });
}

beforeAll(async () => {
  team = await createTeam(
    { initiator: ['initiator'], authorizer: ['authorizer'] },
    { context }
  );
  await setRate('GBP', '0.85');
  await setRate('JPY', '160');
});

test.each([
  ['99999.99', 'EUR', 1],
  ['100000.00', 'EUR', 2],
  ['95000.00', 'GBP', 2],
  ['150000', 'JPY', 1],
  ['16000000', 'JPY', 2],
])(
  'with EUR reporting, %s %s requires %i',
  async (amount, currency, expectedCount) => {
    const payment = await createPendingPayment(team, { amount, currency });

    expect(payment.requiredAuthorizations).toBe(expectedCount);
  }
);

test('a currency without a rate requires two authorizations', async () => {
  expect(
    await createPendingPayment(team, { amount: '1.00', currency: 'THB' })
  ).toMatchObject({
    requiredAuthorizations: 2,
    reportingAmount: null,
  });
});

test("the initiator's own reporting currency does not move the threshold", async () => {
  await team.collections.users
    .doc(team.initiator.uid)
    .update({ reportingCurrency: 'GBP' });

  const payment = await createPendingPayment(team, {
    amount: '95000.00',
    currency: 'GBP',
  });

  expect(payment.requiredAuthorizations).toBe(2);
});

test('submitting a draft uses the rate at submit', async () => {
  await setRate('USD', '1.1');
  const draft = await createDraft(team, {
    amount: '105000.00',
    currency: 'USD',
  });
  await setRate('USD', '1');

  const payment = await updateDraft(team.initiator, draft, { submit: true });

  expect([
    draft.requiredAuthorizations,
    payment.requiredAuthorizations,
  ]).toEqual([1, 2]);
});

test('a rate change after submit does not lower the count', async () => {
  await setRate('CHF', '1');
  const payment = await createPendingPayment(team, {
    amount: '105000.00',
    currency: 'CHF',
  });
  await setRate('CHF', '2');

  expect(
    await team.authorizer.decidePayment('authorize', payment)
  ).toMatchObject({
    status: 'pending_authorization',
    requiredAuthorizations: 2,
  });
});
