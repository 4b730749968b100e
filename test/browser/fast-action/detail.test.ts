import { getEmulatorContext } from '../../../dev/emulators/serverContext';
import { DAY_MS } from '../../../domain';
import { suspendUser } from '../../support/administration';
import {
  createPendingPayment,
  createReleasedPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { CHANGED_MESSAGE } from '../support/flows';
import { createPendingPayments } from '../support/payments';

async function openPayment(signInAs, team, overrides) {
  const payment = await createPendingPayment(team, overrides);
  const app = await signInAs(team.authorizer);
  await app.tapRow(payment.reference);
  await app.expectText('Submitted by');
  return { app, payment };
}

test('the queue moves on after a decision, past payments that colleagues have decided', async ({
  signInAs,
}) => {
  const team = await createTeam(PAYMENT_MEMBERS);
  const [first, second, third] = await createPendingPayments(team, 3);
  const app = await signInAs(team.authorizer, { isEnrolled: true });
  await expect(app.getTab('Payments, 3 waiting')).toBeVisible();
  await app.tapRow(first.reference);
  await app.expectText('1 of 3');
  await team.releaser.decidePayment('reject', second);
  await app.tapButton('Authorize');
  await app.confirmWithFaceId('Authorize');

  await app.expectText('3 of 3');
  await app.expectText(third.beneficiaryName);
  await app.tapButton('Authorize');
  await app.confirmWithFaceId('Authorize');
  await app.expectText('No payments in this view.');
});

test('the detail shows earlier payments, the reporting amount and the balance afterwards', async ({
  signInAs,
}) => {
  const team = await createTeam(PAYMENT_MEMBERS);
  const { beneficiaryName, beneficiaryAccount } = await createReleasedPayment(
    team,
    { amount: '700.00' }
  );
  const { app } = await openPayment(signInAs, team, {
    beneficiaryName,
    beneficiaryAccount,
    amount: '800.00',
    currency: 'GBP',
  });

  await app.expectText(/^700.00 EUR/);
  await app.expectText('≈ 1,000.00 EUR');
  // 2,000,000 less this payment and the released one that is not booked yet.
  await app.expectText('1,998,300.00 EUR');
});

test('a tap copies the account without its spaces', async ({ signInAs }) => {
  const { app, payment } = await openPayment(
    signInAs,
    await createTeam(PAYMENT_MEMBERS)
  );
  await app.tapRow('Account');
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(payment.beneficiaryAccount);
});

test('a change under an open detail hides the actions until it is reviewed', async ({
  signInAs,
}) => {
  const team = await createTeam({
    ...PAYMENT_MEMBERS,
    colleague: ['authorizer'],
  });
  const { app, payment } = await openPayment(signInAs, team, {
    amount: '150000.00',
  });
  await team.colleague.decidePayment('authorize', payment);

  await app.expectText(CHANGED_MESSAGE);
  await expect(app.getButton('Authorize')).toHaveCount(0);
  await app.tapButton('Review');
  await expect(app.getButton('Authorize')).toBeVisible();
});

test("suspending a payment's submitter flags it at once", async ({
  signInAs,
}) => {
  const team = await createTeam(PAYMENT_MEMBERS);
  const { app } = await openPayment(signInAs, team);
  await suspendUser(team.admin, team.initiator);
  await app.expectText(
    'Someone who submitted or authorized it is now suspended.'
  );
});

test('the last possible releaser is warned before authorizing', async ({
  signInAs,
}) => {
  const team = await createTeam({
    initiator: ['initiator'],
    authorizer: ['authorizer', 'releaser'],
    colleague: ['authorizer'],
  });
  const { app } = await openPayment(signInAs, team);
  await app.tapButton('Authorize');
  await expect(app.getSheet()).toContainText(
    'nobody will be left to release it'
  );
});

test('a passed value date shows on the row, the detail and the confirmation', async ({
  signInAs,
}) => {
  const context = getEmulatorContext();
  const team = await createTeam(PAYMENT_MEMBERS, { context });
  context.now = () => Date.now() - 2 * DAY_MS;
  const payment = await createPendingPayment(team);
  const app = await signInAs(team.authorizer);

  await expect(app.getRow(payment.reference)).toContainText(
    'Value date passed'
  );
  await app.tapRow(payment.reference);
  await app.expectText('The value date has passed.');
  await app.tapButton('Authorize');
  await expect(app.getSheet()).toContainText('The value date has passed.');
});
