import { readDocuments } from '../../support/documents';
import { createIsolatedContext } from '../../support/isolatedContext';
import { expectRefusal } from '../../support/outcomes';
import {
  createDraft,
  createPendingPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { createTeam } from '../../support/team';

let team;

beforeAll(async () => {
  team = await createTeam(PAYMENT_MEMBERS, {
    context: createIsolatedContext(),
  });
});

test('50 payments are authorized with one proof and released with another', async () => {
  const pendingPayments = await Promise.all(
    Array.from({ length: 50 }, () => createPendingPayment(team))
  );

  const authorizations = await team.authorizer.decidePayments(
    'authorize',
    pendingPayments
  );
  const releases = await team.releaser.decidePayments(
    'release',
    authorizations.map(({ payment }) => payment)
  );

  const account = await team.collections.accounts.doc(team.account.id).get();
  expect(releases.map(({ payment }) => payment.status)).toEqual(
    Array(50).fill('released')
  );
  expect(await readDocuments(team.collections.instructions)).toHaveLength(50);
  expect(account.get('unbookedDebits')).toEqual({ EUR: '25000.00' });
});

test('refused items do not stop the rest, and each has its own cause', async () => {
  const stale = await createPendingPayment(team);
  await team.releaser.decidePayment('reject', stale);
  const valid = await createPendingPayment(team);

  const results = await team.authorizer.decidePayments('authorize', [
    stale,
    await createDraft(team),
    { ...valid, id: 'unknown' },
    valid,
  ]);

  expect(results.map(({ error }) => error)).toEqual([
    'version_conflict',
    'wrong_state',
    'not_found',
    undefined,
  ]);
  expect((await team.readPayment(valid.id)).status).toBe('authorized');
});

test.each([0, 51])('a batch of %i is refused', async (length) => {
  const payment = await createPendingPayment(team);
  const payments = Array.from({ length }, (_, index) => ({
    ...payment,
    id: `id-${index}`,
  }));

  await expectRefusal(
    team.authorizer.decidePayments('authorize', payments),
    'invalid_input'
  );
});

test('a batch cannot name one payment twice', async () => {
  const payment = await createPendingPayment(team, { amount: '150000.00' });

  await expectRefusal(
    team.authorizer.decidePayments('authorize', [
      payment,
      { ...payment, version: payment.version + 1 },
    ]),
    'invalid_input'
  );
});
