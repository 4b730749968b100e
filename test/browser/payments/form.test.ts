import { DAY_MS, getDateInZone } from '../../../domain';
import { createReleasedPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam, TIME_ZONE } from '../../support/team';
import { TABLET_LANDSCAPE } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fillPaymentForm } from '../support/flows';
import { blockOperation } from '../support/network';
import { readPayments } from '../support/payments';

let team;
let app;

test.beforeEach(async ({ signInAs }) => {
  team = await createTeam(PAYMENT_MEMBERS);
  app = await signInAs(team.initiator);
});

test('each invalid field gets its own error', async () => {
  await fillPaymentForm(app, {
    'Beneficiary name': ' ',
    'Beneficiary account or IBAN': 'DE88370400440532013000',
    'Bank code': 'COBA',
    'Amount': '1.234',
    'Reference': 'x'.repeat(36),
  });
  await app.tapButton('Submit');

  for (const message of [
    'This is required.',
    'check digits do not match',
    'Enter a BIC',
    'read in two ways',
    'at most 35 characters',
  ]) {
    await app.expectText(message);
  }
  expect(await readPayments(team)).toEqual([]);
});

test('pickers and loosely typed text give canonical fields', async () => {
  const account = await team.addAccount({ name: 'Payroll', currency: 'GBP' });
  const valueDate = getDateInZone(Date.now() + 5 * DAY_MS, TIME_ZONE);
  await fillPaymentForm(app, {
    'Beneficiary account or IBAN': 'iban de89 3704-0044 0532 0130 00',
    'Amount': '1.234,5',
  });
  await app.tapButton(/^Debit account/);
  await app.selectOption(/^Payroll/);
  await app.tapButton('Currency: EUR');
  await app.fillFields({ Search: 'chf' });
  await app.selectOption('CHF');
  await app.tapButton(/^Value date/);
  await app.page.locator('input[type=date]').fill(valueDate);
  await app.tapButton('OK');
  await app.expectText('1,234.50 CHF');
  await app.tapButton('Save draft');

  await app.expectText('Draft saved.');
  expect(await readPayments(team)).toMatchObject([
    {
      status: 'draft',
      debitAccountId: account.id,
      beneficiaryAccount: 'DE89370400440532013000',
      amount: '1234.50',
      currency: 'CHF',
      valueDate,
    },
  ]);
});

test('an overage and too few approvers warn without blocking', async () => {
  await fillPaymentForm(app, { Amount: '2000000.01' });
  await app.expectText('more than the account’s available balance');
  await app.expectText('does not have enough different people');
  await app.tapButton('Submit');
  await app.expectText('Submitted for authorization.');
});

test('a failed save keeps what was typed', async () => {
  await blockOperation(app, 'savePayment');
  await fillPaymentForm(app);
  await app.tapButton('Submit');
  await app.expectText('was not carried out');
  await expect(app.getField('Beneficiary name')).toHaveValue('Brisa Packaging');
});

test('rotating to a tablet layout keeps what was typed', async () => {
  await fillPaymentForm(app);
  await app.page.setViewportSize(TABLET_LANDSCAPE);
  await expect
    .poll(async () => (await app.getField('Amount').boundingBox()).x)
    .toBeGreaterThan(TABLET_LANDSCAPE.width / 2);
  await expect(app.getField('Amount')).toHaveValue('500.00');
});

test('leaving a typed form asks first', async () => {
  await fillPaymentForm(app);
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await app.expectHome();
});

test('Submit and add another clears the payee', async () => {
  await fillPaymentForm(app);
  await app.tapButton('Submit and add another');
  await expect(app.getField('Beneficiary name')).toHaveValue('');
  expect(await readPayments(team)).toMatchObject([
    { status: 'pending_authorization' },
  ]);
});

test('a payee paid before is suggested with its account', async () => {
  const paid = await createReleasedPayment(team, {
    beneficiaryName: 'Müller Logistik GmbH',
  });
  await app.tapButton('New payment');
  await app.fillFields({ 'Beneficiary name': 'mull' });
  await app.tapRow(paid.beneficiaryName);
  await expect(app.getField('Beneficiary account or IBAN')).toHaveValue(
    paid.beneficiaryAccount
  );
});
