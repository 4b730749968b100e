import { randomUUID } from 'node:crypto';
import { setRoles } from '../../support/administration';
import { createIsolatedContext } from '../../support/isolatedContext';
import { expectRefusal } from '../../support/outcomes';
import {
  buildDecision,
  createPendingPayment,
  sendDecision,
} from '../../support/payments';
import { createUnspentProof } from '../../support/sessions';
import { createTeam } from '../../support/team';

let team;
let payment;
let decision;

beforeAll(async () => {
  team = await createTeam(
    { initiator: ['initiator'], authorizer: ['authorizer'] },
    { context: createIsolatedContext() }
  );
});

beforeEach(async () => {
  payment = await createPendingPayment(team);
  decision = buildDecision('authorize', payment);
});

function resolveDecision(actor) {
  return actor.callOperation('resolveRequest', {
    unresolvedRequestId: decision.requestId,
  });
}

async function decideThenLoseRoles(userId) {
  const actor = await team.addMember(userId, ['authorizer']);
  await sendDecision(actor, decision);
  await setRoles(team.admin, actor, []);
  return actor;
}

describe('a repeated request', () => {
  test('gets the stored result although its proof is spent', async () => {
    const proof = await createUnspentProof(team.authorizer);
    const results = await sendDecision(team.authorizer, decision, proof);

    expect(await sendDecision(team.authorizer, decision, proof)).toEqual(
      results
    );
    expect(await team.readTrail(payment.id)).toHaveLength(2);
  });

  test('creates no second payment', async () => {
    const input = {
      requestId: randomUUID(),
      draft: null,
      fields: team.buildFields(),
      submit: true,
    };
    const result = await team.initiator.callOperation('savePayment', input);

    expect(await team.initiator.callOperation('savePayment', input)).toEqual(
      result
    );
  });

  test('is refused when its input differs', async () => {
    await sendDecision(team.authorizer, decision);
    const { items } = buildDecision(
      'authorize',
      await createPendingPayment(team)
    );

    await expectRefusal(
      sendDecision(team.authorizer, { ...decision, items }),
      'request_id_reused'
    );
  });

  test('is refused once the sender has lost entitlement', async () => {
    await expectRefusal(
      sendDecision(await decideThenLoseRoles('repeater'), decision),
      'not_entitled'
    );
  });
});

describe('resolveRequest', () => {
  test('returns the result of an applied request', async () => {
    const results = await sendDecision(team.authorizer, decision);

    expect(await resolveDecision(team.authorizer)).toEqual({
      isApplied: true,
      result: { results },
    });
  });

  test('stops a request that arrives after it was reported as not applied', async () => {
    expect(await resolveDecision(team.authorizer)).toEqual({
      isApplied: false,
    });

    await expectRefusal(
      sendDecision(team.authorizer, decision),
      'request_not_applied'
    );
    expect(await team.readPayment(payment.id)).toEqual(payment);
  });

  test("does not return another user's receipt", async () => {
    await sendDecision(team.authorizer, decision);

    expect(await resolveDecision(team.initiator)).toEqual({ isApplied: false });
  });

  test('returns no payment to a user who has lost entitlement', async () => {
    await expectRefusal(
      resolveDecision(await decideThenLoseRoles('resolver')),
      'not_entitled'
    );
  });

  test('returns a request for roles to a user without entitlement', async () => {
    const actor = await decideThenLoseRoles('requester');
    const requestId = randomUUID();
    const result = await actor.callOperation('requestRoles', {
      requestId,
      roles: ['viewer'],
    });

    expect(
      await actor.callOperation('resolveRequest', {
        unresolvedRequestId: requestId,
      })
    ).toEqual({ isApplied: true, result });
  });
});
