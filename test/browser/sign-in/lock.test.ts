import { HOUR_MS, MINUTE_MS } from '../../../domain';
import { createPendingPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import {
  expectLocked,
  fillPaymentForm,
  lockApp,
  suspendApp,
} from '../support/flows';

let team;
let payment;

test.beforeEach(async () => {
  team = await createTeam(PAYMENT_MEMBERS);
  payment = await createPendingPayment(team);
});

test('the app locks five minutes after the last touch', async ({
  signInAs,
}) => {
  const app = await signInAs(team.authorizer);
  await suspendApp(app, 4 * MINUTE_MS);
  await app.openTab('Balances');
  await suspendApp(app, 4 * MINUTE_MS);
  await app.expectHome();

  await app.controlDevice('advanceClock', MINUTE_MS);
  await expectLocked(app);
});

test('a clock set back locks the app, and a restart does not unlock it', async ({
  signInAs,
}) => {
  const app = await signInAs(team.authorizer);
  await app.controlDevice('advanceClock', -MINUTE_MS);
  await expectLocked(app);
  await app.restartApp();
  await expectLocked(app);
});

test('the lock hides a selection and its sheet, and unlocking restores both', async ({
  signInAs,
}) => {
  const app = await signInAs(team.authorizer, { isEnrolled: true });
  await app.tapButton('Select');
  await app.tapRow(payment.reference);
  await app.tapButton('Reject (1)');
  await app.fillFields({ Reason: 'Half a reas' });
  await lockApp(app);

  expect(await app.page.locator('body').ariaSnapshot()).not.toContain(
    payment.beneficiaryName
  );
  expect(await app.page.locator('body').innerText()).not.toContain(
    payment.beneficiaryName
  );
  await app.confirmWithFaceId('Unlock');
  await expect(app.getField('Reason')).toHaveValue('Half a reas');
  await app.expectText('1 selected');
});

test('unlocking returns to a half-typed form', async ({ signInAs }) => {
  const app = await signInAs(team.initiator);
  await fillPaymentForm(app, { Amount: '12' });
  await lockApp(app);
  await app.confirmWithPassword('Unlock', PASSWORD);
  await expect(app.getField('Amount')).toHaveValue('12');
});

test('five wrong passwords, at step-up and at the lock, sign out', async ({
  signInAs,
}) => {
  const app = await signInAs(team.authorizer);
  async function submitWrongPasswords(buttonName, attemptCount) {
    for (let index = 0; index < attemptCount; index += 1) {
      const reply = app.page.waitForResponse('**/accounts:signInWithPassword*');
      await app.confirmWithPassword(buttonName, 'wrong-password');
      await reply;
    }
  }

  await app.swipeRow(payment.reference, 'right');
  await submitWrongPasswords('Authorize', 3);
  await app.expectText('Wrong password.');
  await lockApp(app);
  await submitWrongPasswords('Unlock', 2);
  await app.expectText('You were signed out after 5 wrong passwords.');
});

test('the session ends after 8 hours, even offline', async ({ signInAs }) => {
  const app = await signInAs(team.authorizer);
  await app.setOffline(true);
  await suspendApp(app, 8 * HOUR_MS);
  await app.expectText('a session lasts 8 hours');
});
