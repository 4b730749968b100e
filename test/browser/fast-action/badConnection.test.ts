import { createPendingPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { expectStatus } from '../support/flows';
import { blockOperation, dropNextReply, recordCalls } from '../support/network';

let team;
let payment;
let app;
let calls;

function countDecisionCalls() {
  return calls.filter((name) => name === 'decidePayments').length;
}

test.beforeEach(async ({ signInAs }) => {
  team = await createTeam(PAYMENT_MEMBERS);
  payment = await createPendingPayment(team);
  app = await signInAs(team.authorizer, { isEnrolled: true });
  calls = recordCalls(app);
  await app.swipeRow(payment.reference, 'right');
  await expect(app.getButton('Authorize with Face ID')).toBeEnabled();
});

test('a double tap acts once', async () => {
  await app.getButton('Authorize with Face ID').evaluate((button) => {
    button.click();
    button.click();
  });
  await app.answerPrompt();
  await app.expectText('You authorized 1 payment.');
  expect(countDecisionCalls()).toBe(1);
});

test('a reply dropped after the commit shows "outcome unknown", then the truth', async () => {
  await dropNextReply(app, 'decidePayments');
  const restoreLookups = await blockOperation(app, 'resolveRequest');
  await app.confirmWithFaceId('Authorize');
  await expect(app.getSheet()).toContainText('Outcome unknown');
  await expect(app.getText('You authorized')).toHaveCount(0);

  await restoreLookups();
  await app.expectText('You authorized 1 payment.');
  expect(countDecisionCalls()).toBe(1);
});

test('offline, the confirmation is disabled and nothing is sent afterwards', async () => {
  await app.setOffline(true);
  await expect(app.getButton('Authorize with Face ID')).toBeDisabled();
  await app.getButton('Authorize with Face ID').dispatchEvent('click');
  await app.setOffline(false);

  await expect(app.getButton('Authorize with Face ID')).toBeEnabled();
  expect(countDecisionCalls()).toBe(0);
  await expectStatus(team, payment, 'pending_authorization');
});
