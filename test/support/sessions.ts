import { Actor, waitForNextSecond } from '../../dev/actors/Actor';
import { buildChallengeMessage } from '../../domain';

/** A proof whose `auth_time` differs from that of every earlier sign-in. */
export async function createUnspentProof(actor) {
  await waitForNextSecond();
  return actor.createPasswordProof();
}

export async function createChallengeProof(actor) {
  const { challenge } = await actor.transport('createChallenge', {
    keyId: actor.keyId,
  });
  return { ...actor.signMessage(buildChallengeMessage(challenge)), challenge };
}

export function openSession(actor, proof, overrides = {}) {
  return actor.transport('openSession', {
    orgId: actor.login.orgId,
    device: actor.device,
    proof,
    ...overrides,
  });
}

export async function signInWithKey(actor) {
  await actor.adoptSession(
    await openSession(actor, await createChallengeProof(actor))
  );
}

export async function signInOnNewDevice({ login, transport }) {
  const actor = new Actor(login, transport);
  await actor.signIn();
  return actor;
}
