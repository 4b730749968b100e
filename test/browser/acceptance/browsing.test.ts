import japanese from '../../../src/i18n/locales/ja.json';
import { createPendingPayment } from '../../support/payments';
import { createTeam } from '../../support/team';
import { TABLET_LANDSCAPE } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { LAST_UPDATED } from '../support/flows';

let team;

test.beforeEach(async () => {
  team = await createTeam({ initiator: ['initiator'] });
  await createPendingPayment(team, {
    reference: 'INV-2041',
    amount: '12480.50',
  });
});

test('Check 6: offline, Balances shows cached values and actions are disabled', async ({
  signInAs,
}) => {
  const app = await signInAs(team.initiator);
  await expect(app.getButton('New payment')).toBeEnabled();
  await app.setOffline(true);
  await expect(app.getButton('New payment')).toBeDisabled();
  await app.openTab('Balances');

  await expect(app.getRow('Operating')).toContainText('2,000,000.00 EUR');
  await app.expectText(LAST_UPDATED);
  await expect(app.getButton('Refresh')).toBeDisabled();
});

test('Check 10: searching "2041" finds INV-2041 and opens it', async ({
  signInAs,
}) => {
  const app = await signInAs(team.initiator);
  await app.tapButton('Search');
  await app.fillFields({ 'Search payments, accounts and requests': '2041' });
  await app.tapRow('INV-2041');

  await expect(app.getButton('Reference: INV-2041. Copy')).toBeVisible();
});

test('Check 11: Japanese changes the labels and the amount format', async ({
  signInAs,
}) => {
  // English formats amounts as Japanese does, so this starts from German.
  const app = await signInAs(team.initiator);
  await app.openTab('Settings');
  await app.tapRow('English');
  await app.selectOption('Deutsch');
  await expect(app.page.getByText('12.480,50')).toBeAttached();
  await app.tapRow('Deutsch');
  await app.selectOption('日本語');

  await app.openTab(japanese.tabs.Payments);
  await expect(app.getRow('INV-2041')).toContainText('12,480.50 EUR');
  await expect(app.getRow('INV-2041')).toContainText(japanese.dates.today);
});

test('Check 12: a tablet in landscape opens on the dashboard', async ({
  signInAs,
}) => {
  const app = await signInAs(team.initiator, { viewport: TABLET_LANDSCAPE });

  for (const title of ['Pending payments', 'Balances', 'Intraday position']) {
    await expect(app.getControl('heading', title)).toBeInViewport();
  }
  await expect(app.getRow('INV-2041')).toBeVisible();
  await expect(app.getRow('Operating')).toBeVisible();
});
