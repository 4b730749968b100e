import { getEmulatorContext } from '../../dev/emulators/serverContext';
import logins from '../../dev/logins.json';
import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { TABLET_LANDSCAPE } from '../browser/support/AppDriver';
import { expect, test } from '../browser/support/fixtures';

const treasurer = {
  login: logins.find(({ userId }) => userId === 'treasurer'),
};

async function saveScreenshot({ page }, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

test.beforeAll(() => loadSampleData(getEmulatorContext()));

test('phone screens', async ({ signInAs }) => {
  const app = await signInAs(treasurer, { isEnrolled: true });
  await saveScreenshot(app, 'list');

  await app.tapRow('INV-2041');
  await app.expectText('Second authorization');
  await saveScreenshot(app, 'detail');

  await app.tapButton('Back');
  await app.tapButton('Select');
  for (const reference of [
    'INV-2041',
    'PO-88213',
    'Supply 1215',
    'Annual licences',
  ]) {
    await app.tapRow(reference);
  }
  await app.tapButton('Authorize (4)');
  // A trial click waits for the sheet to stop moving.
  await app.getButton('Authorize with Face ID').click({ trial: true });
  await saveScreenshot(app, 'batch');
});

test('tablet dashboard', async ({ signInAs }) => {
  const app = await signInAs(treasurer, { viewport: TABLET_LANDSCAPE });
  await expect(app.page.getByRole('img', { name: 'Chart' })).toBeVisible();
  await saveScreenshot(app, 'dashboard');
});
