import { clonePayments } from '../../support/clonePayments';
import { createPendingPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { expectStatus } from '../support/flows';
import { dropNextReply } from '../support/network';
import { countByStatus, createFlaggedPayment } from '../support/payments';

const AMOUNTS = [
  { currency: 'EUR', amount: '1200.50' },
  { currency: 'GBP', amount: '830.00' },
  { currency: 'JPY', amount: '150000' },
  { currency: 'USD', amount: '990.10' },
];

test('180 payments are cleared in four batches, and the changed account is caught', async ({
  signInAs,
}) => {
  const team = await createTeam(PAYMENT_MEMBERS);
  const template = await createPendingPayment(team);
  const payments = await clonePayments(
    team,
    template,
    178,
    (index) => AMOUNTS[index % AMOUNTS.length]
  );
  const fraud = await createFlaggedPayment(team);
  const app = await signInAs(team.authorizer, { isEnrolled: true });
  await dropNextReply(app, 'decidePayments');

  for (const [firstIndex, batchSize] of [
    [0, 50],
    [50, 50],
    [100, 50],
    [150, 30],
  ]) {
    await expect(app.getRow(payments[firstIndex].reference)).toBeVisible();
    await expect(app.getSheet()).toHaveCount(0);
    await app.tapButton('Select');
    await app.tapButton('Select all');
    await app.tapButton(`Authorize (${batchSize})`);
    await app.confirmWithFaceId('Authorize');
  }
  await app.expectText('You authorized 29 payments.');
  expect(app).toMatchObject({ gestureCount: 4 * 4, promptCount: 4 });
  await expectStatus(team, fraud, 'pending_authorization');

  await app.tapButton('Review');
  await app.expectText(
    'You paid this name 1 time before, to a different account'
  );
  await app.tapButton('Close');
  await app.tapButton('Reject (1)');
  await app.selectOption('Suspected fraud');
  await app.tapButton('Confirm');

  await app.expectText('No payments in this view.');
  await expectStatus(team, fraud, 'rejected');
  expect(await countByStatus(team, 'authorized')).toBe(179);
});
