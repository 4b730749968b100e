import { httpTransport } from '../../../dev/actors/transports';
import { expectRefusal } from '../../support/outcomes';
import {
  buildDecision,
  cancelDraft,
  createAuthorizedPayment,
  createDraft,
  createPendingPayment,
  createReleasedPayment,
  sendDecision,
  updateDraft,
} from '../../support/payments';
import { createUnspentProof } from '../../support/sessions';
import { createTeam } from '../../support/team';

// With every payment role, only separation of duties can be the cause of a refusal.
const PAYMENT_ROLES = ['initiator', 'authorizer', 'releaser'];

let team;
let otherTeam;

beforeAll(async () => {
  const options = { transport: httpTransport };
  team = await createTeam(
    {
      initiator: PAYMENT_ROLES,
      authorizer: PAYMENT_ROLES,
      releaser: ['releaser'],
      viewer: ['viewer'],
    },
    options
  );
  otherTeam = await createTeam({ member: PAYMENT_ROLES }, options);
});

async function expectUnchanged(payment) {
  expect(await team.readPayment(payment.id)).toEqual(payment);
  expect(await team.readTrail(payment.id)).toHaveLength(payment.version);
}

test('three distinct people submit, authorize and release through the callables', async () => {
  const { id } = await createReleasedPayment(team);

  expect(await team.readPayment(id)).toMatchObject({
    status: 'released',
    version: 3,
  });
});

const CREATE_PAYMENT = {
  'draft': createDraft,
  'pending': createPendingPayment,
  'half-authorized': () =>
    createAuthorizedPayment(team, { amount: '150000.00' }),
  'authorized': createAuthorizedPayment,
  'released': createReleasedPayment,
  'rejected': async () =>
    team.releaser.decidePayment('reject', await createAuthorizedPayment(team)),
  'cancelled': async () => cancelDraft(team.initiator, await createDraft(team)),
};

test.each([
  ['initiator', 'authorize', 'pending', 'own_payment'],
  ['initiator', 'release', 'authorized', 'own_payment'],
  ['authorizer', 'authorize', 'half-authorized', 'already_authorized'],
  ['authorizer', 'release', 'authorized', 'authorizer_cannot_release'],
  ['releaser', 'authorize', 'pending', 'missing_role'],
  ['admin', 'release', 'authorized', 'missing_role'],
  ['viewer', 'reject', 'pending', 'missing_role'],
  ['authorizer', 'authorize', 'draft', 'wrong_state'],
  ['releaser', 'release', 'pending', 'wrong_state'],
  ['releaser', 'release', 'half-authorized', 'wrong_state'],
  ['releaser', 'release', 'released', 'wrong_state'],
  ['releaser', 'release', 'rejected', 'wrong_state'],
  ['releaser', 'reject', 'released', 'wrong_state'],
  ['releaser', 'reject', 'cancelled', 'wrong_state'],
])(
  'the %s cannot %s a payment that is %s: %s',
  async (userId, action, state, code) => {
    const payment = await CREATE_PAYMENT[state](team);

    await expectRefusal(team[userId].decidePayment(action, payment), code);

    await expectUnchanged(payment);
  }
);

test.each([
  ['version', 2],
  ['amount', '5.00'],
  ['currency', 'USD'],
  ['beneficiaryAccount', '12345678'],
])(
  'a reviewed %s that differs from the record is a conflict',
  async (field, value) => {
    const payment = await createPendingPayment(team);

    await expectRefusal(
      team.authorizer.decidePayment('authorize', {
        ...payment,
        [field]: value,
      }),
      'version_conflict'
    );

    await expectUnchanged(payment);
  }
);

test('a stale version is answered with the current payment', async () => {
  const reviewed = await createAuthorizedPayment(team);
  const released = await team.releaser.decidePayment('release', reviewed);

  expect(await team.releaser.decidePayments('release', [reviewed])).toEqual([
    {
      paymentId: reviewed.id,
      ok: false,
      error: 'version_conflict',
      payment: released,
    },
  ]);
});

test.each([
  ['authorize', 'pending'],
  ['release', 'authorized'],
])('%s is refused without a proof', async (action, state) => {
  const payment = await CREATE_PAYMENT[state](team);
  const actor = action === 'authorize' ? team.authorizer : team.releaser;

  await expectRefusal(
    sendDecision(actor, buildDecision(action, payment), null),
    'proof_required'
  );

  await expectUnchanged(payment);
});

test('a spent password proof authorizes no second payment', async () => {
  const [first, second] = [
    await createPendingPayment(team),
    await createPendingPayment(team),
  ];
  const proof = await createUnspentProof(team.authorizer);
  await sendDecision(team.authorizer, buildDecision('authorize', first), proof);

  await expectRefusal(
    sendDecision(team.authorizer, buildDecision('authorize', second), proof),
    'proof_spent'
  );

  expect((await team.readPayment(first.id)).status).toBe('authorized');
  await expectUnchanged(second);
});

test.each([null, '', ' \n '])(
  'a rejection with reason=%j is refused',
  async (reason) => {
    const payment = await createPendingPayment(team);

    await expectRefusal(
      team.authorizer.decidePayment('reject', payment, reason),
      'invalid_input'
    );

    await expectUnchanged(payment);
  }
);

describe('another organization', () => {
  test.each(['authorize', 'release', 'reject'])(
    'cannot %s the payment, and learns nothing of it',
    async (action) => {
      const payment = await createPendingPayment(team);

      expect(await otherTeam.member.decidePayments(action, [payment])).toEqual([
        { paymentId: payment.id, ok: false, error: 'not_found', payment: null },
      ]);
      await expectUnchanged(payment);
    }
  );

  test.each([
    ['edit', updateDraft],
    ['cancel', cancelDraft],
  ])('cannot %s the draft', async (_action, changeDraft) => {
    const draft = await createDraft(team);

    await expectRefusal(changeDraft(otherTeam.member, draft), 'not_found');

    await expectUnchanged(draft);
  });

  test('cannot pay from the account', async () => {
    await expectRefusal(
      otherTeam.member.submitPayment(team.buildFields()),
      'account_not_found'
    );
  });
});
