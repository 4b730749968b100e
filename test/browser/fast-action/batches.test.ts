import { DAY_MS, getDateInZone } from '../../../domain';
import { clonePayments } from '../../support/clonePayments';
import {
  createAuthorizedPayment,
  createPendingPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { createTeam, TIME_ZONE } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { CHANGED_MESSAGE, expectStatus } from '../support/flows';
import {
  createFlaggedPayment,
  createPendingPayments,
} from '../support/payments';

let team;

test.beforeEach(async () => {
  team = await createTeam({
    ...PAYMENT_MEMBERS,
    approver: ['authorizer', 'releaser'],
  });
});

async function selectAll(app) {
  await app.tapButton('Select');
  await app.tapButton('Select all');
}

test('a long press starts a selection', async ({ signInAs }) => {
  const payment = await createPendingPayment(team);
  const app = await signInAs(team.approver);
  await app.getRow(payment.reference).click({ delay: 1000 });
  await app.expectText('1 selected');
});

test('a selection stops at 50, explains the limit, and moves on to the next 50', async ({
  signInAs,
}) => {
  const lastPayment = await createPendingPayment(team);
  await clonePayments(team, lastPayment, 50);
  const app = await signInAs(team.approver, {
    viewport: { width: 390, height: 6000 },
  });
  await selectAll(app);
  await app.tapRow(lastPayment.reference);

  await app.expectText('A batch holds at most 50 payments.');
  await app.expectText('50 selected');
  await app.tapButton('Select next 50');
  await app.expectText(/^1 selected/);
});

test('each button counts the payments of a mixed selection that it applies to', async ({
  signInAs,
}) => {
  await createPendingPayments(team, 2);
  await createAuthorizedPayment(team);
  const app = await signInAs(team.approver);
  await selectAll(app);
  for (const name of ['Authorize (2)', 'Release (1)', 'Reject (3)']) {
    await expect(app.getButton(name)).toBeVisible();
  }
});

test('the confirmation totals each currency and warns of an overdraft', async ({
  signInAs,
}) => {
  const { id: debitAccountId } = await team.addAccount({
    name: 'Petty cash',
    balance: '1500.00',
  });
  await createPendingPayments(team, 2, () => ({
    debitAccountId,
    amount: '600.25',
  }));
  await createPendingPayment(team, {
    debitAccountId,
    amount: '400.00',
    currency: 'GBP',
  });
  const app = await signInAs(team.approver);
  await selectAll(app);
  await app.tapButton('Authorize (3)');

  for (const text of [
    '1,200.50 EUR',
    '400.00 GBP',
    'This overdraws Petty cash',
    '-200.50 EUR',
    'Supplier 3',
  ]) {
    await expect(app.getSheet()).toContainText(text);
  }
});

test('a batch names its stale payment, and offers its flagged payment next', async ({
  signInAs,
}) => {
  const [routine, stale] = await createPendingPayments(team, 2);
  const flagged = await createFlaggedPayment(team);
  const app = await signInAs(team.approver, { isEnrolled: true });
  await selectAll(app);
  await app.tapButton('Authorize (3)');
  await app.expectText('1 high-risk payment needs its own review.');
  await app.tapButton('Authorize with Face ID');
  await team.authorizer.decidePayment('reject', stale);
  await app.answerPrompt();

  for (const text of [
    'You authorized 1 payment.',
    '1 payment did not go through.',
    stale.beneficiaryName,
    CHANGED_MESSAGE,
  ]) {
    await expect(app.getSheet()).toContainText(text);
  }
  await expectStatus(team, routine, 'authorized');
  await app.tapButton('Review');
  await app.fillFields({ 'Type the amount to confirm': flagged.amount });
  await app.confirmWithFaceId('Authorize');
  await expect(app.getSheet()).toHaveCount(0);
  await expectStatus(team, flagged, 'authorized');
});

test('the list narrows by action, currency, account and due date', async ({
  signInAs,
}) => {
  const valueDate = getDateInZone(Date.now() + 20 * DAY_MS, TIME_ZONE);
  const payroll = await team.addAccount({ name: 'Payroll' });
  const expectedByFilter = [
    ['Action', 'Release', await createAuthorizedPayment(team, { valueDate })],
    [
      'Currency',
      'GBP',
      await createPendingPayment(team, { valueDate, currency: 'GBP' }),
    ],
    [
      'Debit account',
      'Payroll',
      await createPendingPayment(team, {
        valueDate,
        debitAccountId: payroll.id,
      }),
    ],
    ['Value date', 'Due today', await createPendingPayment(team)],
  ];
  const app = await signInAs(team.approver);
  await app.tapButton('Filter');

  for (const [groupName, name, payment] of expectedByFilter) {
    const group = app.getControl('radiogroup', groupName);
    await app.tap(group.getByRole('radio', { name }));
    await expect(app.page.getByText(/^REF-/)).toHaveText([payment.reference]);
    await app.tap(group.getByRole('radio', { name: 'All' }));
  }
});
