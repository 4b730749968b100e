import { importStatements } from '../../../functions/src/bank/importStatements';
import { createIsolatedContext } from '../../support/isolatedContext';
import { createTeam } from '../../support/team';
import {
  buildMovement,
  buildStatement,
  createBank,
  DATE,
  NO_BALANCES,
} from './support/bank';

const BOOKING_TIME = Date.parse(`${DATE}T10:00:00Z`);

function buildBooking(endToEndIds, amount = '-500.00') {
  return buildMovement(amount, { time: BOOKING_TIME, endToEndIds });
}

describe('with three released payments of 500 EUR', () => {
  let bank;
  let paymentIds;
  let paymentId;

  beforeEach(async () => {
    bank = await createBank();
    paymentIds = await bank.releasePayments(3);
    [paymentId] = paymentIds;
  });

  async function readUnbookedDebits() {
    return (await bank.readAccount()).unbookedDebits;
  }

  test('a booking is linked to its payment', async () => {
    await bank.importStatement({ movements: [buildBooking([paymentId])] });
    expect(await bank.readMovements()).toMatchObject([{ paymentId }]);
    expect(await bank.readInstruction(paymentId)).toMatchObject({
      bookedAt: BOOKING_TIME,
    });
  });

  test('a payment in two statements leaves the unbooked debits once', async () => {
    const movements = [buildBooking([paymentId])];
    await bank.importStatement({ balanceTime: BOOKING_TIME, movements });
    await bank.importStatement({ movements });
    expect(await readUnbookedDebits()).toEqual({ EUR: '1000.00' });
  });

  test('a payment in two concurrent imports leaves the unbooked debits once', async () => {
    const statement = { movements: [buildBooking([paymentId])] };
    await Promise.all([
      bank.importStatement(statement),
      bank.importStatement(statement),
    ]);
    expect(await readUnbookedDebits()).toEqual({ EUR: '1000.00' });
  });

  test('a payment and its fee leave the unbooked debits once', async () => {
    await bank.importStatement({
      movements: [
        buildBooking([paymentId]),
        buildBooking([paymentId], '-1.50'),
      ],
    });
    expect(await readUnbookedDebits()).toEqual({ EUR: '1000.00' });
  });

  test('a batch entry books each of its payments', async () => {
    await bank.importStatement({
      movements: [buildBooking(paymentIds, '-1500.00')],
    });
    expect(await readUnbookedDebits()).toEqual({});
  });

  test('a foreign payment leaves the unbooked debits in its own currency', async () => {
    const foreignIds = await bank.releasePayments(1, {
      amount: '80000',
      currency: 'JPY',
    });
    await bank.importStatement({
      movements: [buildBooking(foreignIds, '-495.05')],
    });
    expect(await readUnbookedDebits()).toEqual({ EUR: '1500.00' });
  });

  test('an end-to-end ID matches in upper case', async () => {
    const [id] = await bank.releasePayments(1, { id: 'ab'.repeat(16) });
    const result = await bank.importStatement({
      movements: [buildBooking([id.toUpperCase()])],
    });
    expect(result.bookedPaymentCount).toBe(1);
  });

  test('a booked payment is counted until a balance includes it', async () => {
    await bank.importStatement({ balanceTime: '2026-03-30' });
    await bank.importStatement({
      ...NO_BALANCES,
      movements: [buildBooking([paymentId])],
    });
    expect(await readUnbookedDebits()).toEqual({ EUR: '1500.00' });
    await bank.importStatement();
    expect(await readUnbookedDebits()).toEqual({ EUR: '1000.00' });
  });

  test('a credit does not book a payment', async () => {
    await bank.importStatement({
      movements: [buildBooking([paymentId], '500.00')],
    });
    expect((await bank.readInstruction(paymentId)).bookedAt).toBeNull();
  });

  test("another account's debit does not book a payment", async () => {
    await bank.addAccount({ number: '0042' });
    await bank.importStatement({
      account: '0042',
      movements: [buildBooking([paymentId])],
    });
    expect((await bank.readInstruction(paymentId)).bookedAt).toBeNull();
  });

  test("another system's end-to-end ID links to no payment", async () => {
    await bank.importStatement({
      movements: [buildBooking(['INV/2026/7']), buildBooking(['f'.repeat(32)])],
    });
    expect(await bank.readMovements()).toMatchObject([
      { paymentId: null },
      { paymentId: null },
    ]);
  });
});

test('booking a released payment leaves its record unchanged', async () => {
  const team = await createTeam(
    {
      initiator: ['initiator'],
      authorizer: ['authorizer'],
      releaser: ['releaser'],
    },
    { context: createIsolatedContext() }
  );
  const submitted = await team.initiator.submitPayment(team.buildFields());
  const authorized = await team.authorizer.decidePayment(
    'authorize',
    submitted
  );
  const released = await team.releaser.decidePayment('release', authorized);

  const results = await importStatements(team.context, [
    buildStatement({
      account: team.account.number,
      movements: [buildBooking([released.id])],
    }),
  ]);

  expect(results).toMatchObject([{ bookedPaymentCount: 1 }]);
  expect(await team.readPayment(released.id)).toEqual(released);
});
