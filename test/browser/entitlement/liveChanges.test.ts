import { setRoles, suspendUser } from '../../support/administration';
import { createPendingPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { waitForCache } from '../support/flows';
import { recordFirestoreTargets } from '../support/network';

const DENIAL_TIMEOUT = { timeout: 2000 };

let team;
let payment;
let app;

test.beforeEach(async ({ signInAs }) => {
  team = await createTeam(PAYMENT_MEMBERS);
  payment = await createPendingPayment(team);
  app = await signInAs(team.authorizer);
});

test('a suspension under an open confirmation denies access and wipes the data', async () => {
  await waitForCache(app);
  await app.swipeRow(payment.reference, 'right');
  await expect(app.getSheet()).toBeVisible();
  await suspendUser(team.admin, team.authorizer);

  await app.expectText('Your access is suspended', DENIAL_TIMEOUT);
  await expect(app.page.getByText(payment.beneficiaryName)).toHaveCount(0);
  await expect.poll(() => app.readStorage('storage:cache')).toBeNull();
});

test('losing the last role denies access, and a link does not get around it', async () => {
  await setRoles(team.admin, team.authorizer, []);
  await app.expectText('You have no role yet', DENIAL_TIMEOUT);

  const targets = recordFirestoreTargets(app);
  await app.controlDevice(
    'emitEvent',
    'link',
    `countersign://payments/${payment.id}`
  );
  await app.tapButton('Request access');
  expect([...targets]).toEqual([]);
});

test('a changed role changes buttons and tabs in place', async () => {
  await app.tapRow(payment.reference);
  await expect(app.getButton('Authorize')).toBeVisible();
  await setRoles(team.admin, team.authorizer, ['administrator']);

  await app.expectText('Authorizing needs the authorizer role.');
  await expect(app.getButton('Authorize')).toHaveCount(0);
  await app.tapButton('Back');
  await app.openTab('Users');
  await expect(app.getRow('Name of releaser')).toBeVisible();
});
