import { createUserRequest } from '../../support/accessRequests';
import { clonePayments } from '../../support/clonePayments';
import { createPendingPayment } from '../../support/payments';
import { createTeam } from '../../support/team';
import { expect, test } from '../support/fixtures';

let team;

test.beforeEach(async () => {
  team = await createTeam({ initiator: ['initiator'] });
  await createPendingPayment(team, { beneficiaryName: 'Zürich Cargo' });
  await team.addAccount({ name: 'Zurich branch' });
  await createUserRequest(team, 'anna', { displayName: 'Anna Zürich' });
});

async function searchFor(app, query) {
  await app.tapButton('Search');
  await app.fillFields({ 'Search payments, accounts and requests': query });
}

test('results are grouped by type and open their detail', async ({
  signInAs,
}) => {
  const app = await signInAs(team.admin);
  await searchFor(app, 'ZURICH');

  for (const [group, row, detailTitle] of [
    ['Payments', 'Zürich Cargo', 'Payment'],
    ['Accounts', 'Zurich branch', 'Intraday position'],
    ['User requests', 'Anna Zürich', 'Access request'],
  ]) {
    await expect(app.getControl('heading', group)).toBeVisible();
    await app.tapRow(row);
    await expect(app.getControl('heading', detailTitle)).toBeVisible();
    await app.tapButton('Back');
  }
});

test('only administrators find user requests', async ({ signInAs }) => {
  const app = await signInAs(team.initiator);
  await searchFor(app, 'zurich');
  await expect(app.getRow('Zürich Cargo')).toBeVisible();
  await expect(app.getRow('Anna Zürich')).toHaveCount(0);
});

test('payments beyond the loaded windows are searched on request', async ({
  signInAs,
}) => {
  const reference = 'BEYOND-THE-WINDOW';
  await clonePayments(
    team,
    await createPendingPayment(team, { reference }),
    50
  );
  const app = await signInAs(team.initiator);
  await searchFor(app, reference);
  await app.expectText('Older payments are not covered yet.');
  await app.expectText('Nothing matches.');

  await app.tapButton('Load more payments');
  await expect(app.getRow(reference)).toBeVisible();
  await expect(app.getButton('Load more payments')).toHaveCount(0);
});
