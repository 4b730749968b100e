import { randomUUID } from 'node:crypto';
import { onboardSsoUser } from '../../../dev/actors/ssoAccount';
import { DEV_SSO_SETTINGS } from '../../../dev/environment';
import { setSingleSignOn } from '../../../functions/src/access/operatorOperations';
import { inviteUser } from '../../support/administration';
import { createPendingPayment } from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { expectLocked, lockApp, UNREACHABLE_MESSAGE } from '../support/flows';
import { blockService } from '../support/network';

let team;
let app;
let subject;

test.beforeEach(async ({ openApp }) => {
  team = await createTeam({ initiator: ['initiator'] });
  subject = randomUUID();
  await setSingleSignOn(team.context, team.orgId, DEV_SSO_SETTINGS);
  app = await openApp();
  await app.fillFields({ 'Organization ID': team.orgId });
});

async function signInThroughProvider() {
  await onboardSsoUser(team.admin, subject, 'Astrid Moen', ['authorizer']);
  await app.completeSso(subject);
  await app.tapButton('Not now');
  await app.expectHome();
}

test('the button shows only for an organization that has single sign-on', async () => {
  await expect(app.getButton('Use single sign-on')).toBeVisible();
  const answer = app.page.waitForResponse('**/getSignInOptions');
  await app.fillFields({ 'Organization ID': (await createTeam()).orgId });
  await answer;
  await expect(app.getButton('Use single sign-on')).toHaveCount(0);
});

test('a user without a password steps up through the provider', async () => {
  const payment = await createPendingPayment(team);
  await signInThroughProvider();
  await app.tapRow(payment.reference);
  await app.tapButton('Authorize');
  await app.completeSso(subject);
  await app.expectText('You authorized 1 payment.');
});

test("only the user's own identity unlocks", async () => {
  await signInThroughProvider();
  await lockApp(app);
  await app.completeSso(randomUUID());
  await app.expectText('We could not confirm it’s you.');
  await expectLocked(app);

  await app.completeSso(subject);
  await app.expectHome();
});

test('cancelling returns to Sign-in with a message', async () => {
  await app.tapButton('Use single sign-on');
  await app.tapButton('Cancel');
  await app.expectText('Single sign-on was cancelled.');
});

test('a provider error returns to Sign-in with a message', async () => {
  await app.completeSso(subject, 'Deny');
  await app.expectText('Single sign-on failed.');
});

test('an unreachable provider returns to Sign-in with a message', async () => {
  await blockService(app, 'identityProvider');
  await app.tapButton('Use single sign-on');
  await app.expectText(UNREACHABLE_MESSAGE);
});

test('someone new through single sign-on can request access', async () => {
  await app.completeSso(subject);
  await app.expectText('You have not requested access yet');
  await app.tapButton('Request access');
  await app.fillFields({ 'Full name': 'Astrid Moen', 'User ID': 'astrid' });
  await app.tapRow('Viewer');
  await app.tapButton('Send request');
  await app.expectText('Your request is waiting for a decision');
});

test('an activation code links single sign-on', async () => {
  const { activationCode } = await inviteUser(team.admin, 'astrid');
  await app.tapButton('Activate with a code');
  await app.fillFields({
    'Activation code': activationCode,
    'User ID': 'astrid',
  });
  await app.completeSso(subject);
  await app.expectText('Activated.');

  await app.completeSso(subject);
  await app.tapButton('Not now');
  await app.expectHome();
});

test('a user who never typed a user ID can return with biometrics', async () => {
  await onboardSsoUser(team.admin, subject, 'Astrid Moen', ['viewer']);
  await app.completeSso(subject);
  await app.tapButton('Enable');
  await app.answerPrompt();
  await app.signOut();

  await app.confirmWithFaceId('Sign in');
  await app.expectHome();
});
