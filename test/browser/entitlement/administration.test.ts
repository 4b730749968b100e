import {
  createUserRequest,
  readUserRequest,
} from '../../support/accessRequests';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { activateAccount, addUser } from '../support/onboarding';

let team;
let app;

test.beforeEach(async ({ signInAs }) => {
  team = await createTeam();
  app = await signInAs(team.admin, { isEnrolled: true });
  await app.openTab('Users');
});

test('an empty organization gets a team through the screens alone', async ({
  openApp,
}) => {
  const initiator = await openApp();
  await activateAccount(
    initiator,
    team.buildLogin('tomas'),
    await addUser(app, 'tomas', 'Initiator')
  );
  await expect(initiator.getButton('New payment')).toBeEnabled();
  await expect(initiator.getTab('Users')).toHaveCount(0);

  const requester = await openApp();
  await requester.tapButton('Request access');
  await requester.fillFields({
    'Full name': 'Amara Osei',
    'Organization ID': team.orgId,
    'User ID': 'amara',
    'New password': PASSWORD,
  });
  await requester.tapRow('Authorizer');
  await requester.tapRow('Releaser');
  await requester.tapButton('Send request');
  const code = await requester.getText(/^[0-9A-Z]{6}$/).textContent();

  await app.tapRow('Amara Osei');
  await app.expectText(code);
  await app.tapRow('Releaser');
  await app.tapButton('Approve');
  await app.confirmWithFaceId('Confirm');

  await requester.expectHome();
  const { userRef } = await readUserRequest(team, code);
  expect((await team.readUser(userRef)).roles).toEqual(['authorizer']);
});

test('rejecting a request needs a reason', async () => {
  const request = await createUserRequest(team, 'newcomer');
  await app.tapRow(request.displayName);
  await app.tapButton('Reject');
  await app.tapButton('Confirm');
  await app.expectText('This is required.');

  await app.fillFields({ Reason: 'Unknown person' });
  await app.tapButton('Confirm');
  await app.expectText('Request rejected');
  expect(await readUserRequest(team, request.code)).toMatchObject({
    status: 'rejected',
    reason: 'Unknown person',
  });
});

test('each change to a person shows in their history with its reason', async () => {
  const viewer = await team.addMember('viewer', ['viewer']);
  await app.tapRow('Name of viewer');

  await app.tapRow('Change roles');
  await app.tapRow('Releaser');
  await app.fillFields({ Reason: 'Promoted' });
  await app.confirmWithFaceId('Confirm');
  for (const [action, reason] of [
    ['Sign out of all devices', 'Lost phone'],
    ['Suspend', 'On leave'],
  ]) {
    await app.tapRow(action);
    await app.fillFields({ Reason: reason });
    await app.tapButton('Confirm');
  }
  await app.tapRow('Reinstate');
  await app.fillFields({ Reason: 'Returned' });
  await app.confirmWithFaceId('Confirm');

  await expect(app.page.getByText(/^Reason: /)).toHaveText(
    ['Returned', 'On leave', 'Lost phone', 'Promoted'].map(
      (reason) => `Reason: ${reason}`
    )
  );
  expect(await team.readUser(viewer.uid)).toMatchObject({
    status: 'active',
    roles: ['releaser', 'viewer'],
  });
});
