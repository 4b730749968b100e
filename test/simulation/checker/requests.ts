import { getOrgId, getRequestKey, getRolesAt, isSuspendedAt } from './history';

const FLAG_SCORE = 70;
const VALID_PROOF_KINDS = ['signature', 'password'];
const STEP_UP_ACTIONS = [
  'authorize',
  'release',
  'setUserRoles',
  'reinstateUser',
];
const SESSION_ENDING_OPERATIONS = ['suspendUser', 'signOutUser'];

function hadLiveSession(
  { appliedRequests, signIns },
  { uid, stepIndex, commitTime }
) {
  const signInIndex =
    signIns.findLast(
      (signIn) => signIn.uid === uid && signIn.stepIndex < stepIndex
    )?.stepIndex ?? -1;
  return !appliedRequests.some(
    (other) =>
      SESSION_ENDING_OPERATIONS.includes(other.operation) &&
      other.input.uid === uid &&
      other.stepIndex > signInIndex &&
      other.commitTime < commitTime
  );
}

function checkSender(history, request, check) {
  const { key, uid, operation, input, commitTime, proofKind } = request;
  const action = input.action ?? operation;
  check(commitTime, 'an acknowledged request must have a receipt', key);
  check(
    hadLiveSession(history, request),
    'a request needs a live session',
    key
  );
  check(
    getRolesAt(history, uid, getOrgId(history, uid), commitTime).length > 0,
    'a request needs entitlement',
    key
  );
  if (STEP_UP_ACTIONS.includes(action)) {
    check(
      VALID_PROOF_KINDS.includes(proofKind),
      `${action} must be refused with proofKind=${proofKind}`,
      key
    );
  }
  if (input.uid) {
    const roles = getRolesAt(
      history,
      uid,
      getOrgId(history, input.uid),
      commitTime
    );
    check(
      roles.includes('administrator'),
      `${action} needs an administrator of the user's organization`,
      key
    );
    check(input.uid !== uid, 'nobody may change their own entitlement', key);
  }
}

function hadSuspendedSigner(history, payment, time) {
  return payment.trail.some(
    ({ action, userId, commitTime }) =>
      ['submit', 'authorize'].includes(action) &&
      commitTime < time &&
      isSuspendedAt(history, userId, time)
  );
}

function checkDecidedItems(history, { input, result, commitTime }, check) {
  input.items.forEach((item, index) => {
    const { ok, payment: decided } = result.results[index];
    if (!ok) {
      return;
    }
    const payment = history.payments.find(({ id }) => id === item.paymentId);
    for (const field of ['amount', 'currency', 'beneficiaryAccount']) {
      check(
        item[field] === payment[field],
        `the reviewed ${field} must equal the payment's`,
        payment.id
      );
    }
    const isFlagged =
      decided.riskScore >= FLAG_SCORE ||
      hadSuspendedSigner(history, payment, commitTime);
    if (isFlagged && input.action !== 'reject') {
      check(
        item.typedAmount === payment.amount,
        'a flagged payment needs its typed amount',
        payment.id
      );
    }
  });
}

function checkReply(history, entry, check) {
  const key = getRequestKey(entry);
  const original = history.appliedRequests.find(
    (request) => request.key === key
  );
  check(
    JSON.stringify(entry.input) === JSON.stringify(original.input),
    'a request ID must serve one input',
    key
  );
  check(
    JSON.stringify(entry.result) === JSON.stringify(original.result),
    'a repeat must get the stored result',
    key
  );
  for (const { payment } of entry.result?.results ?? []) {
    check(
      !payment || payment.orgId === getOrgId(history, entry.uid),
      "a reply must not hold another organization's payment",
      key
    );
  }
}

export function checkRequests(history, check) {
  for (const request of history.appliedRequests) {
    checkSender(history, request, check);
    if (request.operation === 'decidePayments') {
      checkDecidedItems(history, request, check);
    }
  }
  for (const entry of history.entries.filter(({ error }) => !error)) {
    checkReply(history, entry, check);
  }
}
