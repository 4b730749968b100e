import { setMarketBiometrics } from '../../../functions/src/access/operatorOperations';
import {
  createUserRequest,
  readUserRequest,
} from '../../support/accessRequests';
import { createPendingPayment } from '../../support/payments';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { recordCalls, recordFirestoreTargets } from '../support/network';

test('Check 1: a requested user sees Access Denied and loads no data', async ({
  openApp,
}) => {
  const team = await createTeam({ initiator: ['initiator'] });
  await createPendingPayment(team);
  const request = await createUserRequest(team, 'newcomer');
  const app = await openApp();
  const targets = recordFirestoreTargets(app);
  const calls = recordCalls(app);
  await app.submitLogin(team.buildLogin('newcomer'));

  await app.expectText('security administrator must grant you access');
  await app.tapButton('Sign out');
  await expect
    .poll(() => new Set(calls))
    .toEqual(new Set(['getSignInOptions', 'openSession', 'closeSession']));
  expect([...targets]).toEqual([`users/${request.userRef}`]);
});

test('Check 7: Sign-in has no biometric button when the market flag is off', async ({
  signInAs,
}) => {
  const team = await createTeam({}, { market: 'FI' });
  await setMarketBiometrics(team.context, 'FI', true);
  const app = await signInAs(team.admin, { isEnrolled: true });
  await app.signOut();
  await expect(app.getButton('Sign in with Face ID')).toBeVisible();

  await setMarketBiometrics(team.context, 'FI', false);
  await app.restartApp();

  await app.expectText(
    'Biometrics are not available in your organization’s market.'
  );
  await expect(app.getButton('Sign in with Face ID')).toHaveCount(0);
});

test('Check 9: an approved request lets its user sign in', async ({
  signInAs,
}) => {
  const team = await createTeam();
  const request = await createUserRequest(team, 'newcomer');
  const app = await signInAs(team.admin);
  await app.openTab('Users');
  await app.tapRow(request.displayName);
  await app.tapButton('Approve');
  await app.confirmWithPassword('Confirm', PASSWORD);

  await app.expectText('Request approved');
  expect(await readUserRequest(team, request.code)).toMatchObject({
    status: 'approved',
  });
  const newcomer = await signInAs({ login: team.buildLogin('newcomer') });
  await newcomer.expectText('No payments in this view.');
});
