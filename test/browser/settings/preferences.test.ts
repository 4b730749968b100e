import french from '../../../src/i18n/locales/fr.json';
import traditionalChinese from '../../../src/i18n/locales/zh-Hant.json';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';

test('the first start follows the device language', async ({ openApp }) => {
  const app = await openApp({ locale: 'zh-HK' });
  await app.expectText(traditionalChinese.signIn.tagline);
});

test('a language chosen on Sign-in follows the user to another device', async ({
  openApp,
}) => {
  const team = await createTeam();
  const { orgId, userId, password } = team.admin.login;
  const app = await openApp();
  await app.fillFields({
    'Organization ID': orgId,
    'User ID': userId,
    'Password': password,
  });
  await app.tapButton('English');
  await app.selectOption('Français');
  await app.tapButton(french.actions.signIn);
  await expect
    .poll(() => team.readUser(team.admin.uid))
    .toMatchObject({ locale: 'fr' });

  const otherDevice = await openApp();
  await otherDevice.submitLogin(team.admin.login);
  await expect(otherDevice.getButton(french.biometrics.notNow)).toBeVisible();
});

test('the notifications switch is saved', async ({ signInAs }) => {
  const team = await createTeam();
  const app = await signInAs(team.admin);
  await app.openTab('Settings');
  await app.tap(app.getControl('switch', 'Notifications'));

  await expect(app.getControl('switch', 'Notifications')).not.toBeChecked();
  expect(await team.readUser(team.admin.uid)).toMatchObject({
    notificationsEnabled: false,
  });
});

test('Settings explains a denied permission until it is granted', async ({
  signInAs,
}) => {
  const app = await signInAs((await createTeam()).admin);
  await app.openTab('Settings');
  await app.expectText('Alerts are blocked on this device.');
  await app.tapButton('Open device settings');
  await expect(app.getText('Alerts are blocked')).toHaveCount(0);
});
