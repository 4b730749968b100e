import { buildIntentMessage } from '../../domain';
import { getOutcome } from '../support/outcomes';
import { createUnspentProof, openSession } from '../support/sessions';

/** Spends the proof on a sign-in, which every account may do. */
async function createSpentProof(actor) {
  const proof = await actor.createPasswordProof();
  await getOutcome(openSession(actor, proof));
  return proof;
}

export async function createProof(
  model,
  { person, operation, input, proofKind }
) {
  const { actor } = person;
  const colleague = model.people.find(
    (other) => other !== person && other.orgId === person.orgId
  ).actor;
  switch (proofKind) {
    case 'signature':
      return actor.signIntent(operation, input);
    case 'password':
      return createUnspentProof(actor);
    case 'spentPassword':
      return createSpentProof(actor);
    case 'otherIntent':
      return actor.signIntent(operation, { ...input, requestId: 'another' });
    case 'colleagueKey':
      return colleague.signMessage(
        buildIntentMessage(actor.session.sessionId, operation, input)
      );
    case 'colleaguePassword':
      return colleague.createPasswordProof();
    default:
      return undefined;
  }
}
