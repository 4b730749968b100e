import { setMarketBiometrics } from '../../../functions/src/access/operatorOperations';
import { signOutUser } from '../../support/administration';
import { createPendingPayment, PAYMENT_MEMBERS } from '../../support/payments';
import { createTeam, PASSWORD } from '../../support/team';
import { getEmulatorContext } from '../../../dev/emulators/serverContext';
import { expect, test } from '../support/fixtures';

async function openEnrolledSignIn(signInAs, settings) {
  const { admin } = await createTeam();
  const app = await signInAs(admin, { isEnrolled: true, settings });
  await app.signOut();
  return { app, admin };
}

async function answerPrompts(app, answer, promptCount) {
  for (let index = 0; index < promptCount; index += 1) {
    await app.confirmWithFaceId('Sign in', answer);
  }
}

test('a returning user is in after one tap and one prompt', async ({
  signInAs,
}) => {
  const { app } = await openEnrolledSignIn(signInAs);
  await app.restartApp();
  await app.confirmWithFaceId('Sign in');
  await app.expectHome();
});

test("the button names the device's kind of biometrics", async ({
  signInAs,
}) => {
  const { app } = await openEnrolledSignIn(signInAs, {
    biometricKind: 'fingerprint',
  });
  await expect(app.getButton('Sign in with fingerprint')).toBeVisible();
});

test('the button goes when another user ID is typed', async ({ signInAs }) => {
  const { app } = await openEnrolledSignIn(signInAs);
  await expect(app.getButton('Sign in with Face ID')).toBeVisible();
  await app.fillFields({ 'User ID': 'someone-else' });
  await expect(app.getButton('Sign in with Face ID')).toHaveCount(0);
});

test('five failures across a restart block biometrics until a password sign-in', async ({
  signInAs,
}) => {
  const { app, admin } = await openEnrolledSignIn(signInAs);
  await answerPrompts(app, 'No match', 3);
  await app.restartApp();
  await answerPrompts(app, 'No match', 2);

  await app.expectText('Too many failed attempts.');
  await expect(app.getButton('Sign in with Face ID')).toHaveCount(0);
  await app.submitLogin(admin.login);
  await app.signOut();
  await expect(app.getButton('Sign in with Face ID')).toBeVisible();
});

test('a cancelled prompt is no failure', async ({ signInAs }) => {
  const { app } = await openEnrolledSignIn(signInAs);
  await answerPrompts(app, 'Cancel', 5);
  await app.confirmWithFaceId('Sign in');
  await app.expectHome();
});

test('a key that the server has removed is deleted from the device', async ({
  signInAs,
}) => {
  const team = await createTeam({ viewer: ['viewer'] });
  const app = await signInAs(team.viewer, { isEnrolled: true });
  await signOutUser(team.admin, team.viewer);

  await app.expectText('Your session was ended.');
  await expect
    .poll(() => app.readStorage('keychain:biometricSecret'))
    .toBeNull();
  await expect(app.getButton('Sign in with Face ID')).toHaveCount(0);
});

test('a market switched off mid-session falls back to the password at step-up', async ({
  signInAs,
}) => {
  await setMarketBiometrics(getEmulatorContext(), 'IS', true);
  const team = await createTeam(PAYMENT_MEMBERS, { market: 'IS' });
  const payment = await createPendingPayment(team);
  const app = await signInAs(team.authorizer, { isEnrolled: true });
  await setMarketBiometrics(team.context, 'IS', false);
  await app.swipeRow(payment.reference, 'right');
  await app.confirmWithFaceId('Authorize');

  await app.expectText(
    'Biometrics are not available in your organization’s market.'
  );
  await app.confirmWithPassword('Authorize', PASSWORD);
  await app.expectText('You authorized 1 payment.');
});
