import { readDocuments } from '../../support/documents';
import {
  createAuthorizedPayment,
  createPendingPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import {
  CHANGED_MESSAGE,
  expectStatus,
  fillPaymentForm,
} from '../support/flows';
import { readPayments } from '../support/payments';

const MEMBERS = { ...PAYMENT_MEMBERS, second: ['authorizer'] };

test('Check 2: a submitted payment is pending and notifies each authorizer', async ({
  signInAs,
}) => {
  const team = await createTeam(MEMBERS);
  const app = await signInAs(team.initiator);
  await fillPaymentForm(app, { Amount: '500.00' });
  await app.tapButton('Submit');

  await app.expectText('Submitted by Name of initiator');
  const [payment] = await readPayments(team);
  expect(payment).toMatchObject({
    status: 'pending_authorization',
    amount: '500.00',
    currency: 'EUR',
  });
  await expect
    .poll(async () => {
      const notifications = await readDocuments(
        team.collections.notifications.where('paymentId', '==', payment.id)
      );
      return notifications.map(({ kind, userId }) => [kind, userId]).sort();
    })
    .toEqual(
      [team.authorizer, team.second]
        .map(({ uid }) => ['needs_authorization', uid])
        .sort()
    );
});

test('Check 3: a creator who is also an authorizer gets no Authorize button', async ({
  signInAs,
}) => {
  const team = await createTeam({
    ...MEMBERS,
    initiator: ['initiator', 'authorizer'],
  });
  const payment = await createPendingPayment(team);
  const app = await signInAs(team.initiator);
  await app.selectOption('Pending authorization');
  await app.tapRow(payment.reference);

  await app.expectText('You created this payment');
  await expect(app.getButton('Authorize')).toHaveCount(0);
});

test('Check 4: 150,000 EUR needs two authorizers', async ({ signInAs }) => {
  const team = await createTeam(MEMBERS);
  const payment = await createPendingPayment(team, { amount: '150000.00' });

  for (const [actor, expectedStatus] of [
    [team.authorizer, 'pending_authorization'],
    [team.second, 'authorized'],
  ]) {
    const app = await signInAs(actor);
    await app.tapRow(payment.reference);
    await app.tapButton('Authorize');
    await app.confirmWithPassword('Authorize', PASSWORD);
    await app.expectText('You authorized 1 payment.');
    await expectStatus(team, payment, expectedStatus);
  }
});

test('Check 5: a blank reason is refused and changes nothing', async ({
  signInAs,
}) => {
  const team = await createTeam(PAYMENT_MEMBERS);
  const payment = await createPendingPayment(team);
  const app = await signInAs(team.authorizer);
  await app.tapRow(payment.reference);
  await app.tapButton('Reject');
  await app.tapButton('Confirm');

  await app.expectText('This is required.');
  expect(await team.readPayment(payment.id)).toEqual(payment);
});

test.describe('Check 8: a payment that another device has just released', () => {
  async function openRelease(signInAs) {
    const team = await createTeam(PAYMENT_MEMBERS);
    const payment = await createAuthorizedPayment(team);
    const app = await signInAs(team.releaser, { isEnrolled: true });
    await app.tapRow(payment.reference);
    await app.tapButton('Release');
    return {
      app,
      releaseElsewhere: () => team.releaser.decidePayment('release', payment),
    };
  }

  async function expectChangedToReleased(app) {
    await expect(app.getSheet().getByText(CHANGED_MESSAGE)).toBeVisible();
    await expect(
      app.getSheet().getByText('Released', { exact: true })
    ).toBeVisible();
    await expect(app.getButton('Release')).toHaveCount(0);
  }

  test('the listener tells first', async ({ signInAs }) => {
    const { app, releaseElsewhere } = await openRelease(signInAs);
    await releaseElsewhere();
    await expectChangedToReleased(app);
  });

  test("the server's conflict tells first", async ({ signInAs }) => {
    const { app, releaseElsewhere } = await openRelease(signInAs);
    await app.page.route('**/decidePayments', async (route) => {
      await releaseElsewhere();
      await route.continue();
    });
    const reply = app.page.waitForResponse('**/decidePayments');
    await app.confirmWithFaceId('Release');

    expect((await (await reply).json()).result.results[0].error).toBe(
      'version_conflict'
    );
    await expectChangedToReleased(app);
  });
});

test('three devices see one payment submitted, authorized and released live', async ({
  signInAs,
}) => {
  const team = await createTeam(PAYMENT_MEMBERS);
  const initiator = await signInAs(team.initiator);
  const authorizer = await signInAs(team.authorizer);
  const releaser = await signInAs(team.releaser);

  await fillPaymentForm(initiator);
  await initiator.tapButton('Submit');
  for (const [app, verb] of [
    [authorizer, 'Authorize'],
    [releaser, 'Release'],
  ]) {
    await app.tapRow('PO-1');
    await app.tapButton(verb);
    await app.confirmWithPassword(verb, PASSWORD);
  }

  await initiator.expectText('Authorized by Name of authorizer');
  await initiator.expectText('Released by Name of releaser');
});
