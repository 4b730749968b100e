import { AppError } from '../../domain';
import { writeNotifications } from '../../functions/src/notifications/writeNotifications';
import { readDocuments } from '../support/documents';
import { createIsolatedContext } from '../support/isolatedContext';
import { getOutcome } from '../support/outcomes';
import { findViolations } from './checker';
import { applyResult, createModel, RATES } from './model';
import { createProof } from './proofs';
import { buildRequests } from './requests';
import { listMembers, preferMatching, selectItem } from './selection';

const REDELIVERY_INTERVAL = 10;

async function signIn(model, step) {
  const person = selectItem(
    preferMatching(listMembers(model, step), ({ isSignedIn }) => !isSignedIn),
    step.actorIndex
  );
  await person.actor.signIn();
  const outcome = await getOutcome(person.actor.enrollDevice());
  person.isSignedIn = outcome === 'ok';
  return { uid: person.uid, outcome };
}

/** Returns the journal entry: what was sent, and the result or the refusal. */
async function sendRequest(
  { action, person, operation, input, proofKind },
  proof
) {
  const { uid, actor } = person;
  const entry = { action, uid, operation, input, proofKind };
  try {
    const result = await actor.callOperation(
      operation,
      proof ? { ...input, proof } : input
    );
    return { ...entry, result, error: null };
  } catch (error) {
    if (error instanceof AppError) {
      return { ...entry, result: null, error: error.code };
    }
    throw error;
  }
}

async function sendStep(model, step) {
  const requests = buildRequests(model, step);
  model.requests.push(...requests);
  const proofs = await Promise.all(
    requests.map((request) => createProof(model, request))
  );
  const entries = await Promise.all(
    requests.map((request, index) => sendRequest(request, proofs[index]))
  );
  entries.forEach((entry) => applyResult(model, entry));
  return entries;
}

function listOutcomes({ action, result, error }) {
  const items = result?.results ?? [{ error }];
  return items.map((item) => ({ action, outcome: item.error ?? 'ok' }));
}

/** Stands in for the receipt trigger, which delivers each receipt at least once. */
async function deliverReceipts(context) {
  const receipts = await readDocuments(context.db.collection('receipts'));
  const redelivered = receipts.filter(
    (_, index) => index % REDELIVERY_INTERVAL === 0
  );
  for (const receipt of [...receipts, ...redelivered]) {
    await writeNotifications(context, receipt);
  }
}

async function simulateAndCheck(context, { memberRoles, steps }) {
  const model = await createModel(context, memberRoles);
  const initialUsers = model.people.map(({ uid, orgId, roles }) => ({
    uid,
    orgId,
    roles,
  }));
  const entries = [];
  const outcomes = [];
  const signIns = [];

  for (const [stepIndex, step] of steps.entries()) {
    if (step.action === 'signIn') {
      const { uid, outcome } = await signIn(model, step);
      signIns.push({ uid, stepIndex });
      outcomes.push({ action: step.action, outcome });
    } else {
      const stepEntries = await sendStep(model, step);
      entries.push(...stepEntries.map((entry) => ({ ...entry, stepIndex })));
      outcomes.push(...stepEntries.flatMap(listOutcomes));
    }
  }
  await deliverReceipts(context);

  const violations = await findViolations(context.db, {
    initialUsers,
    rates: RATES,
    entries,
    signIns,
  });
  return { outcomes, violations };
}

/** Runs one episode on an empty database, then checks that database. */
export async function runEpisode(episode) {
  const context = createIsolatedContext();
  try {
    return await simulateAndCheck(context, episode);
  } finally {
    await context.db.terminate();
  }
}
