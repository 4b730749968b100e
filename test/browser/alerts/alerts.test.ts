import { createUserRequest } from '../../support/accessRequests';
import { readDocuments } from '../../support/documents';
import { createPendingPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { expectLocked, lockApp } from '../support/flows';
import { createPendingPayments } from '../support/payments';

let team;

test.beforeEach(async () => {
  team = await createTeam(PAYMENT_MEMBERS);
});

function getAlerts({ page }) {
  return page.locator('.stand-in-alert');
}

/** Resolves once the device has registered for push. */
async function signInWithAlerts(signInAs, actor) {
  const app = await signInAs(actor, {
    settings: { alertPermission: 'undetermined' },
  });
  await expect
    .poll(() =>
      readDocuments(
        team.collections.deviceTokens.where('userId', '==', actor.uid)
      )
    )
    .toHaveLength(1);
  return app;
}

function expectDetail(app, { reference }) {
  return expect(app.getButton(`Reference: ${reference}. Copy`)).toBeVisible();
}

test('inbox and push raise one alert, whose tap waits behind the lock', async ({
  signInAs,
}) => {
  const app = await signInWithAlerts(signInAs, team.authorizer);
  await lockApp(app);
  const payment = await createPendingPayment(team);

  await expect(getAlerts(app)).toHaveText([
    'Payment to authorize A payment is waiting for your authorization.',
  ]);
  await app.tap(getAlerts(app));
  await expectLocked(app);
  await app.confirmWithPassword('Unlock', PASSWORD);
  await expectDetail(app, payment);
});

test('a batch raises one grouped alert', async ({ signInAs }) => {
  const payments = await createPendingPayments(team, 3);
  const app = await signInWithAlerts(signInAs, team.releaser);
  await team.authorizer.decidePayments('authorize', payments);
  await expect(getAlerts(app)).toHaveText([/need your attention: 3/]);
});

test('an alert that starts the app opens its payment after sign-in', async ({
  openApp,
}) => {
  const payment = await createPendingPayment(team);
  const app = await openApp({
    settings: { launchAlertLink: `countersign://payments/${payment.id}` },
  });
  await app.submitLogin(team.authorizer.login);
  await app.tapButton('Not now');
  await expectDetail(app, payment);
});

test("a link to another organization's payment shows nothing of it", async ({
  signInAs,
}) => {
  const payment = await createPendingPayment(team);
  const app = await signInAs((await createTeam()).admin);
  await app.controlDevice(
    'emitEvent',
    'link',
    `countersign://payments/${payment.id}`
  );
  await app.expectText('This does not exist, or is not your organization’s.');
});

test('with permission denied, the inbox opens a payment and marks it read', async ({
  signInAs,
}) => {
  const app = await signInAs(team.authorizer);
  const payment = await createPendingPayment(team);
  await app.tapButton('Notifications, 1 unread');
  await app.tapRow('Payment to authorize');

  await expectDetail(app, payment);
  await expect
    .poll(() =>
      readDocuments(
        team.collections.notifications.where('paymentId', '==', payment.id)
      )
    )
    .toMatchObject([{ read: true }]);
});

test('the inbox opens an access request', async ({ signInAs }) => {
  const request = await createUserRequest(team, 'newcomer');
  const app = await signInAs(team.admin);
  await app.tapButton('Notifications, 1 unread');
  await app.tapRow('Access request');
  await app.expectText(request.code);
});

test('Mark all as read clears the count', async ({ signInAs }) => {
  await createPendingPayments(team, 2);
  const app = await signInAs(team.authorizer);
  await app.tapButton('Notifications, 2 unread');
  await app.tapButton('Mark all as read');
  await app.tapButton('Back');
  await expect(app.getButton('Notifications')).toBeVisible();
});
