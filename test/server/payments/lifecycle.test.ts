import { DAY_MS, getDateInZone, pickPaymentFields } from '../../../domain';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  createAuthorizedPayment,
  createDraft,
  createPendingPayment,
  createReleasedPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { signInWithKey } from '../../support/sessions';
import { createTeam, TIME_ZONE } from '../../support/team';

const context = createIsolatedContext();
let team;

beforeAll(async () => {
  team = await createTeam(
    { ...PAYMENT_MEMBERS, authorizer2: ['authorizer'] },
    { context }
  );
});
afterEach(() => context.resetClock());

async function readInstruction({ id }) {
  return (await team.collections.instructions.doc(id).get()).data();
}

test('a payment over the threshold is authorized by the second authorizer', async () => {
  const afterFirst = await createAuthorizedPayment(team, {
    amount: '150000.00',
  });
  const afterSecond = await team.authorizer2.decidePayment(
    'authorize',
    afterFirst
  );

  expect(afterFirst.status).toBe('pending_authorization');
  expect(afterSecond).toMatchObject({
    status: 'authorized',
    authorizedBy: [team.authorizer.uid, team.authorizer2.uid],
  });
});

test('the trail records each action with its version, actor and device', async () => {
  const payment = await createReleasedPayment(team);

  expect(await team.readTrail(payment.id)).toMatchObject(
    [
      ['submit', 'initiator'],
      ['authorize', 'authorizer'],
      ['release', 'releaser'],
    ].map(([action, userId], index) => ({
      action,
      version: index + 1,
      userId: team[userId].uid,
      userName: `Name of ${userId}`,
      deviceId: team[userId].device.id,
      reason: null,
    }))
  );
});

describe('rejection', () => {
  test.each([
    ['authorizer', 'draft', createDraft],
    ['authorizer', 'pending payment', createPendingPayment],
    ['authorizer', 'payment that they authorized', createAuthorizedPayment],
    ['releaser', 'pending payment', createPendingPayment],
    ['initiator', 'payment that they submitted', createAuthorizedPayment],
  ])(
    'the %s rejects a %s without a proof',
    async (userId, _description, createPayment) => {
      const payment = await createPayment(team);

      await team[userId].decidePayment('reject', payment, 'Wrong payee');

      expect((await team.readPayment(payment.id)).status).toBe('rejected');
      expect((await team.readTrail(payment.id)).at(-1)).toMatchObject({
        action: 'reject',
        reason: 'Wrong payee',
      });
    }
  );
});

describe('the bank instruction', () => {
  test('does not exist before release', async () => {
    expect(
      await readInstruction(await createAuthorizedPayment(team))
    ).toBeUndefined();
  });

  test('carries the approved fields', async () => {
    const payment = await createReleasedPayment(team);

    expect(await readInstruction(payment)).toMatchObject({
      ...pickPaymentFields(payment),
      debitAccountNumber: team.account.number,
      executionDate: payment.valueDate,
      releasedBy: team.releaser.uid,
    });
  });

  test('counts as an unbooked debit and leaves the balances unchanged', async () => {
    const { id: debitAccountId } = await team.addAccount({
      balance: '1000.00',
    });

    await createReleasedPayment(team, { debitAccountId, amount: '0.10' });
    await createReleasedPayment(team, { debitAccountId, amount: '0.20' });

    const account = await team.collections.accounts.doc(debitAccountId).get();
    expect(account.data()).toMatchObject({
      ledgerBalance: '1000.00',
      availableBalance: '1000.00',
      unbookedDebits: { EUR: '0.30' },
    });
  });

  test('executes on the day of release when the value date has passed', async () => {
    const payment = await createAuthorizedPayment(team);
    context.advanceClock(3 * DAY_MS);
    await signInWithKey(team.releaser);

    const { updatedAt } = await team.releaser.decidePayment('release', payment);

    expect(await readInstruction(payment)).toMatchObject({
      valueDate: payment.valueDate,
      executionDate: getDateInZone(updatedAt, TIME_ZONE),
    });
  });
});
