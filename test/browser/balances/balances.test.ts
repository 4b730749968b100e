import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';

let team;
let app;

test.beforeEach(async ({ signInAs }) => {
  team = await createTeam();
  app = await signInAs(team.admin);
  await app.openTab('Balances');
});

async function openIntraday(balance, amounts) {
  const time = Date.now();
  const movements = amounts.map((amount, index) => ({
    time,
    amount,
    description: `Movement ${index + 1}`,
  }));
  await team.addAccount({ name: 'Clearing', balance, movements });
  await app.tapRow('Clearing');
}

function expectChart(description) {
  return expect(app.page.getByRole('img', { name: description })).toBeVisible();
}

test("the total follows the user's reporting currency", async () => {
  await team.addAccount({
    name: 'Payroll',
    currency: 'GBP',
    balance: '800.00',
  });
  await app.expectText(/^2,001,000.00 EUR/);
  await app.openTab('Settings');
  await app.tapRow('Reporting currency');
  await app.selectOption('GBP');
  await app.openTab('Balances');
  await app.expectText(/^1,600,800.00 GBP/);
});

test('a stale rate is labelled', async () => {
  await team.addAccount({ name: 'Zurich', currency: 'CHF' });
  await app.expectText('Outdated rate from Jan 2, 2020');
});

test('a missing rate hides the total and names the currency', async () => {
  await team.addAccount({ name: 'Kyiv', currency: 'UAH' });
  await app.expectText('no exchange rate for UAH');
  await expect(app.getText('Total available')).toHaveCount(0);
});

test('a day without movements is a flat line', async () => {
  await openIntraday('70.00', []);
  await app.expectText('No movements today.');
  await expectChart(
    'Opening 70.00 EUR, lowest 70.00 EUR, highest 70.00 EUR, now 70.00 EUR'
  );
});

test('one movement can take the balance below zero', async () => {
  await openIntraday('-30.00', ['-100.00']);
  await app.expectText('Balance -30.00');
  await expectChart(
    'Opening 70.00 EUR, lowest -30.00 EUR, highest 70.00 EUR, now -30.00 EUR'
  );
});

test('2,000 movements keep their peak, and list the newest first', async () => {
  await openIntraday(
    '0.00',
    Array.from({ length: 2000 }, (_, index) =>
      index < 1000 ? '1.00' : '-1.00'
    )
  );
  await app.expectText('Movement 2000');
  await expectChart(
    'Opening 0.00 EUR, lowest 0.00 EUR, highest 1,000.00 EUR, now 0.00 EUR'
  );
});
