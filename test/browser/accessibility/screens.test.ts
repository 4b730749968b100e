import { LOCALES } from '../../../domain';
import { PHONE, TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { doubleTextSize } from './audit';
import { createExtremeTeam, createTour } from './tours';

const SMALL_PHONE = { width: 320, height: 568 };

const FULL_TOURS = [
  { title: 'axe on a phone', locale: 'en', viewport: PHONE, runsAxe: true },
  {
    title: 'axe in landscape',
    locale: 'ja',
    viewport: TABLET_LANDSCAPE,
    runsAxe: true,
  },
  { title: 'portrait', locale: 'th', viewport: TABLET_PORTRAIT },
  { title: '320 dp', locale: 'el', viewport: SMALL_PHONE },
  { title: '200% text', locale: 'de', viewport: PHONE, hasLargeText: true },
];

let team;

test.beforeAll(async () => {
  team = await createExtremeTeam();
});

for (const { title, locale, viewport, runsAxe, hasLargeText } of FULL_TOURS) {
  test(`every screen passes: ${title}`, async ({ openApp }) => {
    const app = await openApp({ locale, viewport });
    if (hasLargeText) {
      await doubleTextSize(app);
    }
    const tour = createTour(app, team, locale, { runsAxe });
    await tour.visitAccessScreens();
    await tour.visitSignInScreens();
    await tour.visitPaymentScreens();
    await tour.visitCashScreens();
    await tour.visitUserScreens();
    await tour.visitSettingsScreens();
  });
}

for (const locale of LOCALES) {
  test(`sign-in and payment screens fit 320 dp in ${locale}`, async ({
    openApp,
  }) => {
    const tour = createTour(
      await openApp({ locale, viewport: SMALL_PHONE }),
      team,
      locale
    );
    await tour.visitSignInScreens();
    await tour.visitPaymentScreens();
  });
}

test('focus moves into a sheet and back to its opener', async ({ openApp }) => {
  const app = await openApp();
  await app.getButton('Forgot your password?').press('Enter');
  await expect(
    app.page.locator('[aria-modal=true] :focus, :focus:has([aria-modal=true])')
  ).toHaveCount(1);
  await app.tapButton('Close');
  await expect(app.getButton('Forgot your password?')).toBeFocused();
});
