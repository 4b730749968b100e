import { getAccountEmail } from '../../../domain';
import {
  approveRequest,
  createUserRequest,
  rejectRequest,
} from '../../support/accessRequests';
import { setRoles, suspendUser } from '../../support/administration';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { UNREACHABLE_MESSAGE } from '../support/flows';
import { blockService } from '../support/network';

let team;
let app;

test.beforeEach(async ({ openApp }) => {
  team = await createTeam({ viewer: ['viewer'] });
  app = await openApp();
});

test('a waiting user sees their code, and moves to Home on approval', async () => {
  const request = await createUserRequest(team, 'newcomer');
  await app.submitLogin(team.buildLogin('newcomer'));
  await app.expectText(request.code);
  await approveRequest(team.admin, request);
  await app.expectHome();
});

test('a rejected user sees the reason and can ask again', async () => {
  await rejectRequest(
    team.admin,
    await createUserRequest(team, 'newcomer'),
    'Ask your manager first'
  );
  await app.submitLogin(team.buildLogin('newcomer'));
  await app.expectText('Reason: Ask your manager first');
  await app.tapButton('Ask again');
  await app.tapRow('Viewer');
  await app.tapButton('Send request');
  await app.expectText('Your request is waiting for a decision');
});

test('a suspended user is told so', async () => {
  await suspendUser(team.admin, team.viewer);
  await app.submitLogin(team.viewer.login);
  await app.expectText('Your access is suspended');
});

test('an active user with no role can request one', async () => {
  await setRoles(team.admin, team.viewer, []);
  await app.submitLogin(team.viewer.login);
  await app.expectText('You have no role yet');
  await expect(app.getButton('Request access')).toBeVisible();
});

test('an account with no User record is denied', async () => {
  await team.context.auth.createUser({
    email: getAccountEmail(team.orgId, 'stranger'),
    password: PASSWORD,
  });
  await app.submitLogin(team.buildLogin('stranger'));
  await app.expectText('Access denied');
});

test('an unreachable Firestore is neither a denial nor a way in', async () => {
  const restoreFirestore = await blockService(app, 'firestore');
  await app.submitLogin(team.viewer.login);
  await app.expectText(UNREACHABLE_MESSAGE);
  await expect(app.getText('Access denied')).toHaveCount(0);

  await restoreFirestore();
  await app.tapButton('Not now');
  await app.expectHome();
});
