import { createTeam, PASSWORD } from '../../support/team';
import { expect, test } from '../support/fixtures';

const UNAVAILABLE_MESSAGE = 'This device has no biometrics set up';

test('Not now is remembered', async ({ signInAs }) => {
  const { admin } = await createTeam();
  const app = await signInAs(admin);
  await app.signOut();
  await app.submitLogin(admin.login);
  await app.expectHome();
});

test('a market without biometrics gets no offer and no switch', async ({
  openApp,
}) => {
  const { admin } = await createTeam({}, { market: 'CL' });
  const app = await openApp();
  await app.submitLogin(admin.login);
  await app.openTab('Settings');

  await app.expectText(
    'Biometrics are not available in your organization’s market.'
  );
  await expect(app.getControl('switch', 'Biometric sign-in')).toBeDisabled();
});

test('a device without biometrics is told why, and skips', async ({
  openApp,
}) => {
  const { admin } = await createTeam();
  const app = await openApp({ settings: { biometricKind: null } });
  await app.submitLogin(admin.login);
  await app.expectText(UNAVAILABLE_MESSAGE);
  await app.tapButton('Continue');
  await app.expectHome();
});

test('a refused permission is explained, and skips', async ({ openApp }) => {
  const { admin } = await createTeam();
  const app = await openApp({
    settings: { isBiometricPermissionRefused: true },
  });
  await app.submitLogin(admin.login);
  await app.tapButton('Enable');
  await app.expectText(UNAVAILABLE_MESSAGE);
  await app.tapButton('Continue');
  await app.expectHome();
});

test('Settings turns biometrics on with the password', async ({ signInAs }) => {
  const { admin } = await createTeam();
  const app = await signInAs(admin);
  await app.openTab('Settings');
  await app.tap(app.getControl('switch', 'Biometric sign-in'));
  await app.confirmWithPassword('Confirm', PASSWORD);
  await app.answerPrompt();
  await expect(app.getControl('switch', 'Biometric sign-in')).toBeChecked();
});

test('Settings turns biometrics off and deletes the secret', async ({
  signInAs,
}) => {
  const { admin } = await createTeam();
  const app = await signInAs(admin, { isEnrolled: true });
  await app.openTab('Settings');
  await app.tap(app.getControl('switch', 'Biometric sign-in'));

  await expect(app.getControl('switch', 'Biometric sign-in')).not.toBeChecked();
  await expect
    .poll(() => app.readStorage('keychain:biometricSecret'))
    .toBeNull();
});

test("another user's sign-in deletes the device's enrollment", async ({
  signInAs,
}) => {
  const team = await createTeam({ viewer: ['viewer'] });
  const app = await signInAs(team.admin, { isEnrolled: true });
  expect(await app.readStorage('keychain:biometricSecret')).not.toBeNull();
  await app.signOut();
  await app.signIn(team.viewer.login);
  expect(await app.readStorage('keychain:biometricSecret')).toBeNull();
});
