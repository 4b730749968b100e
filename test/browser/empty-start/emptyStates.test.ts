import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';

test('every list of a new organization shows its empty state', async ({
  signInAs,
}) => {
  const { admin } = await createTeam({}, { hasAccount: false });
  const app = await signInAs(admin);

  for (const view of [
    'Needs my action',
    'Draft',
    'Pending authorization',
    'Authorized',
    'Released',
    'Rejected',
  ]) {
    await app.selectOption(view);
    await expect(app.getControl('radio', view)).toBeChecked();
    await app.expectText('No payments in this view.');
  }
  await app.openTab('Balances');
  await app.expectText('No accounts yet.');
  await app.openTab('Users');
  await app.expectText('No pending requests.');
  await app.tapButton('Notifications');
  await app.expectText('No notifications yet.');
});
