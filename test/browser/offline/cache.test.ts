import { createPendingPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import {
  LAST_UPDATED,
  lockApp,
  UNREACHABLE_MESSAGE,
  waitForCache,
} from '../support/flows';
import { blockService } from '../support/network';

let payment;
let app;

test.beforeEach(async ({ signInAs }) => {
  const team = await createTeam(PAYMENT_MEMBERS);
  payment = await createPendingPayment(team);
  app = await signInAs(team.authorizer, { isEnrolled: true });
  await waitForCache(app);
});

test('a cold start without a server shows the cache read-only, and recovers by itself', async () => {
  const restorers = await Promise.all(
    ['auth', 'firestore', 'functions'].map((service) =>
      blockService(app, service)
    )
  );
  await app.restartApp();
  await app.expectText(LAST_UPDATED);
  await app.tapRow(payment.reference);
  await expect(app.getButton('Authorize')).toBeDisabled();

  await Promise.all(restorers.map((restoreService) => restoreService()));
  await expect(app.getButton('Authorize')).toBeEnabled({ timeout: 30_000 });
  await expect(app.getText(LAST_UPDATED)).toHaveCount(0);
});

test('a slow Firestore shows a skeleton, then the cache', async () => {
  await app.page.route('**/Listen/channel*', () => {});
  await app.restartApp();
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await app.expectText(LAST_UPDATED);
  await expect(app.getRow(payment.reference)).toBeVisible();
});

test('a damaged cache is dropped', async () => {
  await blockService(app, 'firestore');
  await app.page.evaluate(() =>
    addEventListener('pagehide', () =>
      sessionStorage.setItem(
        'storage:cache',
        sessionStorage.getItem('storage:cache').slice(0, -8)
      )
    )
  );
  await app.restartApp();
  await app.expectText(UNREACHABLE_MESSAGE);
  await expect.poll(() => app.readStorage('storage:cache')).toBeNull();
});

test('sign-out leaves nothing for the next user', async () => {
  await app.signOut();
  await expect
    .poll(() =>
      Promise.all(
        ['storage:cache', 'keychain:cacheKey'].map((key) =>
          app.readStorage(key)
        )
      )
    )
    .toEqual([null, null]);
  await app.signIn((await createTeam()).admin.login);
  await app.expectText('No payments in this view.');
});

test('offline, biometrics unlock the app', async () => {
  await app.setOffline(true);
  await lockApp(app);
  await app.confirmWithFaceId('Unlock');
  await expect(app.getRow(payment.reference)).toBeVisible();
});

test('offline, the lock says that a password needs the network', async () => {
  await app.setOffline(true);
  await lockApp(app);
  await app.expectText(
    'Only biometrics can unlock the app without a connection.'
  );
  await app.tapButton('Use password');
  await app.confirmWithPassword('Unlock', PASSWORD);
  await app.expectText(UNREACHABLE_MESSAGE);
});
