import {
  createDraft,
  createPendingPayment,
  PAYMENT_MEMBERS,
  updateDraft,
} from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { expectStatus } from '../support/flows';
import { countByStatus } from '../support/payments';

let team;
let app;

test.beforeEach(async ({ signInAs }) => {
  team = await createTeam(PAYMENT_MEMBERS);
  app = await signInAs(team.initiator);
});

async function openDraft() {
  const draft = await createDraft(team);
  await app.selectOption('Draft');
  await app.tapRow(draft.reference);
  return draft;
}

test('a draft can be edited and then submitted', async () => {
  const draft = await openDraft();
  await app.tapButton('Edit');
  await app.fillFields({ Amount: '750' });
  await app.tapButton('Save draft');
  await expect(app.getButton('Edit')).toBeVisible();
  await app.tapButton('Submit');

  await app.expectText('Submitted by Name of initiator');
  expect(await team.readPayment(draft.id)).toMatchObject({
    status: 'pending_authorization',
    amount: '750.00',
  });
});

test('a draft can be cancelled', async () => {
  const draft = await openDraft();
  await app.tapButton('Cancel draft');
  await app.tapButton('Confirm');
  await app.expectText('Cancelled by Name of initiator');
  await expectStatus(team, draft, 'cancelled');
});

test('a withdrawn payment can be copied to a new draft', async () => {
  const payment = await createPendingPayment(team);
  await app.tapRow(payment.reference);
  await app.tapButton('Withdraw');
  await app.selectOption('Wrong amount');
  await app.tapButton('Confirm');
  await app.expectText('Withdrawn by Name of initiator');

  await app.tapButton('Copy to new draft');
  await expect(app.getField('Beneficiary account or IBAN')).toHaveValue(
    payment.beneficiaryAccount
  );
  await app.tapButton('Save draft');
  await app.expectText('Draft saved.');
  expect(await countByStatus(team, 'draft')).toBe(1);
});

test('a draft changed on another device must be reviewed, and the form keeps its text', async () => {
  const draft = await openDraft();
  await app.tapButton('Edit');
  await app.fillFields({ Amount: '750' });
  await updateDraft(team.initiator, draft, {
    changes: { reference: 'CORRECTED' },
  });

  await app.tapButton('Review');
  await app.expectText('CORRECTED');
  await app.tapButton('Back');
  await expect(app.getField('Amount')).toHaveValue('750');
});
