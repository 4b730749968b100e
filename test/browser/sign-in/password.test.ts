import { signInOnNewDevice } from '../../support/sessions';
import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';
import { UNREACHABLE_MESSAGE } from '../support/flows';
import { blockService } from '../support/network';

let admin;

test.beforeEach(async () => {
  ({ admin } = await createTeam());
});

for (const field of ['orgId', 'userId', 'password']) {
  test(`a wrong ${field} gets the message that names no field`, async ({
    openApp,
  }) => {
    const app = await openApp();
    await app.submitLogin({ ...admin.login, [field]: 'wrong-value' });
    await app.expectText('The organization ID, user ID or password is wrong.');
  });
}

test('too many tries get an inline error', async ({ openApp }) => {
  const app = await openApp();
  // The Auth emulator has no rate limit, so this plays Firebase's documented reply.
  await app.page.route('**/accounts:signInWithPassword*', (route) =>
    route.fulfill({
      status: 400,
      json: { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } },
    })
  );
  await app.submitLogin(admin.login);
  await app.expectText('Too many attempts.');
});

test('an unreachable service gets an inline error', async ({ openApp }) => {
  const app = await openApp();
  await blockService(app, 'auth');
  await app.submitLogin(admin.login);
  await app.expectText(UNREACHABLE_MESSAGE);
});

test('IDs ignore case and outer spaces, and are remembered', async ({
  signInAs,
}) => {
  const { orgId } = admin.login;
  const app = await signInAs({
    login: {
      orgId: ` ${orgId.toUpperCase()} `,
      userId: 'Admin ',
      password: PASSWORD,
    },
  });
  await app.signOut();
  await app.restartApp();

  await expect(app.getField('Organization ID')).toHaveValue(orgId);
  await expect(app.getField('User ID')).toHaveValue('admin');
  await expect(app.getField('Password')).toHaveValue('');
});

test('the session survives a restart', async ({ signInAs }) => {
  const app = await signInAs(admin);
  await app.restartApp();
  await app.expectHome();
});

test('changing the password keeps this device signed in', async ({
  signInAs,
}) => {
  const password = 'a-brand-new-password';
  const app = await signInAs(admin);
  await app.openTab('Settings');
  await app.tapRow('Change password');
  await app.fillFields({
    'Current password': PASSWORD,
    'New password': password,
  });
  await app.tapButton('Change password');

  await app.expectText('Password changed.');
  await expect(app.getRow('My devices')).toBeEnabled();
  const otherDevice = await signInOnNewDevice({
    login: { ...admin.login, password },
    transport: admin.transport,
  });
  expect(otherDevice.uid).toBe(admin.uid);
});

test('removing a device signs it out', async ({ signInAs }) => {
  await admin.callOperation('removeDevice', { deviceId: admin.device.id });
  const lostDevice = await signInAs(admin);
  const app = await signInAs(admin);
  await app.openTab('Settings');
  await app.tapRow('My devices');
  await app.tapButton('Remove');
  await app.tap(app.getSheet().getByRole('button', { name: 'Remove' }));

  await lostDevice.expectText('Your session was ended.');
  await expect(app.getButton('Remove')).toHaveCount(0);
});
