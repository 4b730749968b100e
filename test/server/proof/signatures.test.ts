import { verifyAsync } from '@noble/ed25519';
import { randomUUID } from 'node:crypto';
import { httpTransport } from '../../../dev/actors/transports';
import { buildChallengeMessage, buildIntentMessage } from '../../../domain';
import { expectRefusal } from '../../support/outcomes';
import {
  buildDecision,
  createPendingPayment,
  sendDecision,
} from '../../support/payments';
import {
  createChallengeProof,
  openSession,
  signInOnNewDevice,
  signInWithKey,
} from '../../support/sessions';
import { createTeam } from '../../support/team';

let team;
let authorizer;

beforeAll(async () => {
  team = await createTeam(
    { initiator: ['initiator'], authorizer: ['authorizer'] },
    { transport: httpTransport }
  );
  authorizer = team.authorizer;
});

describe('a signed intent', () => {
  let payment;
  let decision;

  beforeEach(async () => {
    payment = await createPendingPayment(team);
    decision = buildDecision('authorize', payment);
  });

  async function expectDecisionRefusal(actor, proof, expectedCode) {
    await expectRefusal(sendDecision(actor, decision, proof), expectedCode);
    expect(await team.readPayment(payment.id)).toEqual(payment);
  }

  test('is kept as evidence that another library can verify', async () => {
    await sendDecision(authorizer, decision);

    const receipt = await team.collections.receipts
      .doc(`${authorizer.uid}:${decision.requestId}`)
      .get();
    const { message, signature, publicKey } = receipt.get('evidence');
    expect(message).toBe(
      buildIntentMessage(
        authorizer.session.sessionId,
        'decidePayments',
        decision
      )
    );
    expect(
      await verifyAsync(
        Buffer.from(signature, 'hex'),
        Buffer.from(message),
        Buffer.from(publicKey, 'hex')
      )
    ).toBe(true);
  });

  test.each([
    { amount: '5.00' },
    { currency: 'USD' },
    { beneficiaryAccount: '12345678' },
    { paymentId: 'another' },
    { version: 7 },
  ])('is refused when it covers an item with %j', async (difference) => {
    const proof = authorizer.signIntent('decidePayments', {
      ...decision,
      items: [{ ...decision.items[0], ...difference }],
    });

    await expectDecisionRefusal(authorizer, proof, 'proof_invalid');
  });

  test.each([{ action: 'release' }, { requestId: 'another' }])(
    'is refused when it covers %j',
    async (difference) => {
      const proof = authorizer.signIntent('decidePayments', {
        ...decision,
        ...difference,
      });

      await expectDecisionRefusal(authorizer, proof, 'proof_invalid');
    }
  );

  test('is refused when it covers another operation', async () => {
    await expectDecisionRefusal(
      authorizer,
      authorizer.signIntent('unlockSession', decision),
      'proof_invalid'
    );
  });

  test('is refused in another session', async () => {
    const proof = authorizer.signIntent('decidePayments', decision);
    await signInWithKey(authorizer);

    await expectDecisionRefusal(authorizer, proof, 'proof_invalid');
  });

  test("is refused from another user's key", async () => {
    const proof = team.admin.signMessage(
      buildIntentMessage(
        authorizer.session.sessionId,
        'decidePayments',
        decision
      )
    );

    await expectDecisionRefusal(authorizer, proof, 'biometric_key_invalid');
  });

  test("is refused from the key of the user's other device", async () => {
    const tablet = await signInOnNewDevice(authorizer);
    const proof = authorizer.signMessage(
      buildIntentMessage(tablet.session.sessionId, 'decidePayments', decision)
    );

    await expectDecisionRefusal(tablet, proof, 'biometric_key_invalid');
  });

  test('is refused from a removed key', async () => {
    const actor = await team.addMember('unenrolled', ['authorizer']);
    await actor.callOperation('disableBiometrics', {});

    await expectDecisionRefusal(
      actor,
      actor.signIntent('decidePayments', decision),
      'biometric_key_invalid'
    );
  });
});

describe('a signed challenge', () => {
  test('opens a session that has no enrollment ticket', async () => {
    expect(
      await openSession(authorizer, await createChallengeProof(authorizer))
    ).toMatchObject({
      uid: authorizer.uid,
      enrollmentTicket: null,
    });
  });

  test('is refused when replayed', async () => {
    const proof = await createChallengeProof(authorizer);
    await openSession(authorizer, proof);

    await expectRefusal(openSession(authorizer, proof), 'proof_invalid');
  });

  test.each([
    ['the server never issued', randomUUID],
    [
      'was issued for another key',
      async () => (await createChallengeProof(team.admin)).challenge,
    ],
  ])('that %s is refused', async (_description, createChallenge) => {
    const challenge = await createChallenge();
    const proof = {
      ...authorizer.signMessage(buildChallengeMessage(challenge)),
      challenge,
    };

    await expectRefusal(openSession(authorizer, proof), 'proof_invalid');
  });

  test("is refused with another user's signature", async () => {
    const proof = await createChallengeProof(authorizer);
    const { signature } = team.admin.signMessage(
      buildChallengeMessage(proof.challenge)
    );

    await expectRefusal(
      openSession(authorizer, { ...proof, signature }),
      'proof_invalid'
    );
  });

  test('is refused from another device', async () => {
    const proof = await createChallengeProof(authorizer);

    await expectRefusal(
      openSession(authorizer, proof, { device: team.admin.device }),
      'biometric_key_invalid'
    );
  });
});
