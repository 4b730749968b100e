import { pickPaymentFields } from '../../../domain';
import { reinstateUser, suspendUser } from '../../support/administration';
import { createIsolatedContext } from '../../support/isolatedContext';
import {
  buildDecision,
  createPendingPayment,
  PAYMENT_MEMBERS,
  sendDecision,
} from '../../support/payments';
import { createTeam } from '../../support/team';

let team;

beforeAll(async () => {
  team = await createTeam(PAYMENT_MEMBERS, {
    context: createIsolatedContext(),
  });
});

async function createFlaggedPayment() {
  return createPendingPayment(
    team,
    pickPaymentFields(await createPendingPayment(team))
  );
}

async function approvePayment(action, payment, typedAmount) {
  const actor = action === 'authorize' ? team.authorizer : team.releaser;
  const [result] = await sendDecision(
    actor,
    buildDecision(action, payment, typedAmount)
  );
  return result;
}

describe.each([
  ['authorize', createFlaggedPayment],
  [
    'release',
    async () =>
      team.authorizer.decidePayment('authorize', await createFlaggedPayment()),
  ],
])('to %s a flagged payment of 500.00', (action, createPayment) => {
  test.each([
    [null, { ok: false, error: 'typed_amount_required' }],
    ['50.00', { ok: false, error: 'typed_amount_mismatch' }],
    ['500', { ok: true }],
  ])('typedAmount=%j gives %j', async (typedAmount, expected) => {
    expect(
      await approvePayment(action, await createPayment(), typedAmount)
    ).toMatchObject(expected);
  });
});

test('a batch sets aside only its flagged payment', async () => {
  const withoutTypedAmount = {
    ...(await createFlaggedPayment()),
    riskFlag: false,
  };

  const results = await team.authorizer.decidePayments('authorize', [
    withoutTypedAmount,
    await createPendingPayment(team),
  ]);

  expect(results).toMatchObject([
    { error: 'typed_amount_required' },
    { ok: true },
  ]);
});

test('a flagged payment is rejected without its amount', async () => {
  const decision = {
    ...buildDecision('reject', await createFlaggedPayment()),
    reason: 'Duplicate',
  };

  expect(await sendDecision(team.authorizer, decision, null)).toMatchObject([
    { ok: true },
  ]);
});

describe('a suspension after submit', () => {
  async function submitThenSuspend(userId) {
    const submitter = await team.addMember(userId, ['initiator']);
    const payment = await submitter.submitPayment(team.buildFields());
    await suspendUser(team.admin, submitter);
    return { submitter, payment };
  }

  test('of the submitter demands the amount at authorize', async () => {
    const { payment } = await submitThenSuspend('submitter1');

    expect((await approvePayment('authorize', payment)).error).toBe(
      'typed_amount_required'
    );
  });

  test('of an authorizer demands the amount at release', async () => {
    const signer = await team.addMember('signer', ['authorizer']);
    const payment = await signer.decidePayment(
      'authorize',
      await createPendingPayment(team)
    );
    await suspendUser(team.admin, signer);

    expect((await approvePayment('release', payment)).error).toBe(
      'typed_amount_required'
    );
  });

  test('is stored as a signal with the next decision', async () => {
    const { payment } = await submitThenSuspend('submitter2');

    await approvePayment('authorize', payment, payment.amount);

    expect(await team.readPayment(payment.id)).toMatchObject({
      riskFlag: true,
      riskSignals: [{ kind: 'suspended_signer' }, { kind: 'first_payment' }],
    });
  });

  test('stops flagging after reinstatement', async () => {
    const { submitter, payment } = await submitThenSuspend('submitter3');
    await reinstateUser(team.admin, submitter);

    expect((await approvePayment('authorize', payment)).ok).toBe(true);
  });
});
