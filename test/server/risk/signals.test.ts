import { DAY_MS, HOUR_MS } from '../../../domain';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  createAuthorizedPayment,
  createDraft,
  createPendingPayment,
  createReleasedPayment,
  PAYMENT_MEMBERS,
} from '../../support/payments';
import { signInWithKey } from '../../support/sessions';
import { createTeam } from '../../support/team';

const context = createIsolatedContext();
let team;
let payee;

beforeAll(async () => {
  team = await createTeam(PAYMENT_MEMBERS, { context });
});

beforeEach(() => {
  const { beneficiaryName, beneficiaryAccount } = team.buildFields();
  payee = { beneficiaryName, beneficiaryAccount };
});
afterEach(() => context.resetClock());

async function submitForRisk(overrides) {
  const { riskFlag, riskSignals } = await createPendingPayment(team, overrides);
  return { riskFlag, kinds: riskSignals.map(({ kind }) => kind) };
}

async function advanceClock(durationMs) {
  context.advanceClock(durationMs);
  await signInWithKey(team.initiator);
}

describe('a name paid before, with an account never paid', () => {
  test('is flagged, and the signal names the earlier account', async () => {
    await createReleasedPayment(team, payee);
    await createReleasedPayment(team, payee);

    const payment = await createPendingPayment(team, {
      beneficiaryName: payee.beneficiaryName,
    });

    expect(payment.riskFlag).toBe(true);
    expect(payment.riskSignals).toContainEqual({
      kind: 'changed_account',
      paidCount: 2,
      previousAccount: payee.beneficiaryAccount,
    });
  });

  test.each([
    ['case', 'Nordwind Logistik', 'NORDWIND logistik'],
    ['accents', 'Société Crémière', 'Societe Cremiere'],
    ['spacing', 'Blue Harbor Foods', 'BlueHarbor   Foods'],
    ['a legal suffix', 'Kessler Stahl GmbH & Co. KG', 'Kessler Stahl Ltd.'],
  ])(
    'is flagged when the names differ only in %s',
    async (_difference, paidName, beneficiaryName) => {
      await createReleasedPayment(team, { beneficiaryName: paidName });

      expect(await submitForRisk({ beneficiaryName })).toEqual({
        riskFlag: true,
        kinds: ['changed_account', 'first_payment'],
      });
    }
  );

  test('is flagged when a domestic account number moves to another bank', async () => {
    const domesticPayee = { ...payee, beneficiaryAccount: '0012345678' };
    await createReleasedPayment(team, {
      ...domesticPayee,
      bankCode: '021000021',
    });

    expect(
      (await submitForRisk({ ...domesticPayee, bankCode: '026009593' })).kinds
    ).toContain('changed_account');
  });

  test('is not flagged when the earlier payment was never released', async () => {
    await createAuthorizedPayment(team, payee);

    expect(
      await submitForRisk({ beneficiaryName: payee.beneficiaryName })
    ).toEqual({ riskFlag: false, kinds: ['first_payment'] });
  });
});

describe('a duplicate', () => {
  let invoice;

  beforeEach(() => {
    invoice = { ...payee, reference: 'INV-2041' };
  });

  test.each([
    ['pending', createPendingPayment],
    ['authorized', createAuthorizedPayment],
    ['released', createReleasedPayment],
  ])('of a payment that is %s is flagged', async (_status, createPayment) => {
    await createPayment(team, invoice);

    expect(await submitForRisk(invoice)).toEqual({
      riskFlag: true,
      kinds: expect.arrayContaining(['duplicate']),
    });
  });

  test('of a draft is not flagged', async () => {
    await createDraft(team, invoice);

    expect((await submitForRisk(invoice)).riskFlag).toBe(false);
  });

  test('of a rejected payment is not flagged', async () => {
    await team.authorizer.decidePayment(
      'reject',
      await createPendingPayment(team, invoice)
    );

    expect((await submitForRisk(invoice)).riskFlag).toBe(false);
  });

  test.each([
    { amount: '500.01' },
    { currency: 'USD' },
    { reference: 'INV-2042' },
    { beneficiaryAccount: '99887766' },
  ])('is not reported with the difference %j', async (difference) => {
    await createPendingPayment(team, invoice);

    expect(
      (await submitForRisk({ ...invoice, ...difference })).kinds
    ).not.toContain('duplicate');
  });

  test.each([
    [13, true],
    [15, false],
  ])('after %i days has riskFlag=%s', async (dayCount, expectedFlag) => {
    await createReleasedPayment(team, invoice);
    await advanceClock(dayCount * DAY_MS);

    expect((await submitForRisk(invoice)).riskFlag).toBe(expectedFlag);
  });

  test('submitted at the same moment flags exactly one of the two', async () => {
    const risks = await Promise.all([
      submitForRisk(invoice),
      submitForRisk(invoice),
    ]);

    expect(risks.map(({ riskFlag }) => riskFlag).sort()).toEqual([false, true]);
  });

  test("of another organization's payment is not flagged", async () => {
    await createReleasedPayment(
      await createTeam(PAYMENT_MEMBERS, { context }),
      invoice
    );

    expect(await submitForRisk(invoice)).toEqual({
      riskFlag: false,
      kinds: ['first_payment'],
    });
  });
});

describe('signals that do not flag alone', () => {
  test('a routine payment to a known account scores under 20', async () => {
    await createReleasedPayment(team, payee);

    expect((await createPendingPayment(team, payee)).riskScore).toBeLessThan(
      20
    );
  });

  test.each([
    ['500.00', ['first_payment']],
    ['94999.99', ['first_payment']],
    ['95000.00', ['first_payment', 'near_threshold']],
    ['100000.00', ['first_payment', 'over_threshold']],
    ['150000.00', ['first_payment', 'over_threshold']],
  ])('a first payment of %s EUR has %j', async (amount, kinds) => {
    expect(await submitForRisk({ amount })).toEqual({ riskFlag: false, kinds });
  });

  test.each([
    ['1499.99', []],
    ['1500.00', ['unusual_amount']],
  ])(
    '%s EUR after a largest payment of 500.00 has %j',
    async (amount, kinds) => {
      await createReleasedPayment(team, { ...payee, amount: '500.00' });
      await createReleasedPayment(team, { ...payee, amount: '20.00' });

      expect(await submitForRisk({ ...payee, amount })).toEqual({
        riskFlag: false,
        kinds,
      });
    }
  );

  test('more than the available balance', async () => {
    const account = await team.addAccount({ balance: '499.99' });
    await createReleasedPayment(team, payee);

    expect(
      await submitForRisk({ ...payee, debitAccountId: account.id })
    ).toEqual({ riskFlag: false, kinds: ['over_balance'] });
  });
});

describe('pieces that reach the threshold', () => {
  let piece;

  beforeEach(() => {
    piece = { ...payee, amount: '50000.00' };
  });

  test('are flagged for an account never paid', async () => {
    await createPendingPayment(team, piece);

    expect(await submitForRisk(piece)).toEqual({
      riskFlag: true,
      kinds: ['split_payment', 'first_payment'],
    });
  });

  test('only add weight for a known account', async () => {
    await createReleasedPayment(team, piece);

    expect(await submitForRisk(piece)).toEqual({
      riskFlag: false,
      kinds: ['split_payment'],
    });
  });

  test('do not count when over 24 hours apart', async () => {
    await createPendingPayment(team, piece);
    await advanceClock(25 * HOUR_MS);

    expect(await submitForRisk(piece)).toEqual({
      riskFlag: false,
      kinds: ['first_payment'],
    });
  });
});
