import {
  createAuthorizedPayment,
  createPendingPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { CHANGED_MESSAGE, expectStatus } from '../support/flows';
import {
  createFlaggedPayment,
  createPendingPayments,
} from '../support/payments';

let team;

test.beforeEach(async () => {
  team = await createTeam(PAYMENT_MEMBERS);
});

test('one payment takes a swipe, a tap and the biometric', async ({
  signInAs,
}) => {
  const payment = await createAuthorizedPayment(team, {
    beneficiaryAccount: 'DE89370400440532013000',
  });
  const app = await signInAs(team.releaser, { isEnrolled: true });
  await app.swipeRow(payment.reference, 'right');
  for (const text of [
    payment.beneficiaryName,
    'DE89 3704 0044 0532 0130 00',
    '500.00 EUR',
  ]) {
    await expect(app.getSheet()).toContainText(text);
  }
  await app.confirmWithFaceId('Release');

  await app.expectText('You released 1 payment.');
  expect(app).toMatchObject({ gestureCount: 2, promptCount: 1 });
  await expectStatus(team, payment, 'released');
});

test('a swipe the other way rejects with a one-tap reason', async ({
  signInAs,
}) => {
  const payment = await createPendingPayment(team);
  const app = await signInAs(team.authorizer);
  await app.swipeRow(payment.reference, 'left');
  await app.selectOption('Duplicate');
  await app.tapButton('Confirm');

  await app.expectText('You rejected 1 payment.');
  expect((await team.readTrail(payment.id)).at(-1)).toMatchObject({
    action: 'reject',
    reason: 'Duplicate',
  });
});

test('a flagged payment needs its amount typed before any prompt', async ({
  signInAs,
}) => {
  const payment = await createFlaggedPayment(team);
  const app = await signInAs(team.authorizer, { isEnrolled: true });
  await app.swipeRow(payment.reference, 'right');
  await app.fillFields({ 'Type the amount to confirm': '4820' });
  await app.tapButton('Authorize with Face ID');
  await app.expectText('This is not the payment’s amount.');

  await app.fillFields({ 'Type the amount to confirm': '4.820,5' });
  await app.confirmWithFaceId('Authorize');
  await app.expectText('You authorized 1 payment.');
});

test('a change under an open confirmation must be reviewed before it can be authorized', async ({
  signInAs,
}) => {
  const colleague = await team.addMember('colleague', ['authorizer']);
  const payment = await createPendingPayment(team, { amount: '150000.00' });
  const app = await signInAs(team.authorizer, { isEnrolled: true });
  await app.swipeRow(payment.reference, 'right');
  await expect(app.getButton('Authorize with Face ID')).toBeVisible();
  await colleague.decidePayment('authorize', payment);

  await app.expectText(CHANGED_MESSAGE);
  await expect(app.getButton('Authorize with Face ID')).toHaveCount(0);
  await app.tapButton('Review');
  await app.expectText('Authorized by Name of colleague');
});

test('rows do not move while a finger is on the list', async ({ signInAs }) => {
  const [first, second] = await createPendingPayments(team, 2);
  const app = await signInAs(team.admin);
  const box = await app.getRow(second.reference).boundingBox();
  const touchscreen = await app.page.context().newCDPSession(app.page);
  const observer = await signInAs(team.authorizer);

  await touchscreen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: box.x + 50, y: box.y + 20 }],
  });
  await team.authorizer.decidePayment('reject', first);
  await expect(observer.getRow(first.reference)).toHaveCount(0);
  expect(await app.getRow(second.reference).boundingBox()).toEqual(box);

  await touchscreen.send('Input.dispatchTouchEvent', {
    type: 'touchCancel',
    touchPoints: [],
  });
  await expect(app.getRow(first.reference)).toHaveCount(0);
});
