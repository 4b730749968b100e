import { PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { LAST_UPDATED } from '../support/flows';
import {
  blockFirestore,
  blockOperation,
  blockService,
  dropNextReply,
} from '../support/network';
import { createPendingPayments } from '../support/payments';

let team;
let payments;
let app;

test.beforeEach(async ({ signInAs }) => {
  team = await createTeam(PAYMENT_MEMBERS);
  payments = await createPendingPayments(team, 2);
  app = await signInAs(team.authorizer, { isEnrolled: true });
  await app.tapButton('Select');
  await app.tapButton('Select all');
  await app.tapButton('Authorize (2)');
});

async function expectAuthorizationCount(expectedCount) {
  for (const { id } of payments) {
    expect(
      (await team.readTrail(id)).filter(({ action }) => action === 'authorize')
    ).toHaveLength(expectedCount);
  }
}

test('functions that stop before a batch commits leave it undone, and it can be repeated', async () => {
  await app.tapButton('Authorize with Face ID');
  const restoreFunctions = await blockService(app, 'functions');
  await app.answerPrompt();
  await expect(app.getSheet()).toContainText('Outcome unknown');

  await restoreFunctions();
  await expect(app.getSheet()).toContainText('was not carried out');
  await expectAuthorizationCount(0);
  await app.confirmWithFaceId('Authorize');
  await app.expectText('You authorized 2 payments.');
  await expectAuthorizationCount(1);
});

test('an unreachable Firestore disables the confirmation until it is back', async () => {
  test.slow();
  const restoreFirestore = await blockFirestore(app);
  // The SDK retries with randomized delays for about 40 s before it reports the loss.
  await expect(app.getSheet()).toContainText(LAST_UPDATED, {
    timeout: 120_000,
  });
  await expect(app.getButton('Authorize with Face ID')).toBeDisabled();

  await restoreFirestore();
  await expect(app.getButton('Authorize with Face ID')).toBeEnabled({
    timeout: 90_000,
  });
  await app.confirmWithFaceId('Authorize');
  await app.expectText('You authorized 2 payments.');
});

test('a lost reply is reported even after its sheet is closed', async () => {
  await dropNextReply(app, 'decidePayments');
  const restoreLookups = await blockOperation(app, 'resolveRequest');
  await app.confirmWithFaceId('Authorize');
  await app.tapButton('Close');
  await app.expectText('Outcome unknown');

  await restoreLookups();
  await app.expectText('You authorized 2 payments.');
  await expectAuthorizationCount(1);
});

test('a restart before the request is sent reports that nothing changed', async () => {
  await app.tapButton('Authorize with Face ID');
  await expect(app.getButton('Match')).toBeVisible();
  await app.restartApp();
  await app.expectText('Your last action was not carried out');
  await expectAuthorizationCount(0);
});

test('a restart after the commit reports that the action arrived', async () => {
  await dropNextReply(app, 'decidePayments');
  const restoreLookups = await blockOperation(app, 'resolveRequest');
  await app.confirmWithFaceId('Authorize');
  await app.expectText('Outcome unknown');
  await app.restartApp();

  await restoreLookups();
  await app.expectText('Your last action reached the server.');
  await expectAuthorizationCount(1);
});

test('a keychain that throws leaves the password as the way on', async () => {
  await app.controlDevice('updateSettings', { isKeychainBroken: true });
  await app.tapButton('Authorize with Face ID');
  await app.expectText('Something went wrong on this device.');

  await app.tapButton('Use password');
  await app.confirmWithPassword('Authorize', PASSWORD);
  await app.expectText('You authorized 2 payments.');
  await expectAuthorizationCount(1);
});

test('a screen that throws offers to try again', async () => {
  const paymentRef = team.collections.payments.doc(payments[0].id);
  await paymentRef.update({ amount: null });
  await app.expectText('This screen could not be shown.');

  await paymentRef.update({ amount: payments[0].amount });
  // The repaired record reaches the device a moment after the write.
  await expect(async () => {
    await app.tapButton('Try again');
    await expect(app.getRow(payments[0].reference)).toBeVisible({
      timeout: 3000,
    });
  }).toPass();
  await expectAuthorizationCount(0);
});
