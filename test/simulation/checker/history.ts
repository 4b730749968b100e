const PAYMENT_FIELDS = [
  'debitAccountId',
  'beneficiaryName',
  'beneficiaryAccount',
  'bankCode',
  'amount',
  'currency',
  'valueDate',
  'reference',
];

/** `commitTime` is Firestore's own, so it gives the true order of racing requests. */
async function readRecords(query) {
  const { docs } = await query.get();
  return docs.map((snapshot) => ({
    ...snapshot.data(),
    id: snapshot.id,
    commitTime: snapshot.createTime.valueOf(),
  }));
}

export function getRequestKey({ uid, input }) {
  return `${uid}:${input.requestId}`;
}

/** The first acknowledgment of each request. Later ones are repeats. */
function listAppliedRequests(entries, receipts) {
  const requestsByKey = new Map();
  for (const entry of entries.filter(({ error }) => !error)) {
    const key = getRequestKey(entry);
    if (!requestsByKey.has(key)) {
      const commitTime = receipts.find(({ id }) => id === key)?.commitTime;
      requestsByKey.set(key, { ...entry, key, commitTime });
    }
  }
  return [...requestsByKey.values()];
}

export async function readHistory(db, journal) {
  const [payments, accounts, instructions, notifications, receipts] =
    await Promise.all(
      ['payments', 'accounts', 'instructions', 'notifications', 'receipts'].map(
        (name) => readRecords(db.collection(name))
      )
    );
  const appliedRequests = listAppliedRequests(journal.entries, receipts);
  const trail = (await readRecords(db.collectionGroup('approvals'))).sort(
    (left, right) => left.version - right.version
  );
  return {
    ...journal,
    accounts,
    instructions,
    notifications,
    appliedRequests,
    trail,
    payments: payments.map((payment) => ({
      ...payment,
      trail: trail.filter(({ paymentId }) => paymentId === payment.id),
    })),
  };
}

function findLastChange({ appliedRequests }, uid, time, operations) {
  return appliedRequests.findLast(
    ({ operation, input, commitTime }) =>
      input.uid === uid && commitTime < time && operations.includes(operation)
  );
}

function getInitialUser({ initialUsers }, uid) {
  return initialUsers.find((user) => user.uid === uid);
}

export function getOrgId(history, uid) {
  return getInitialUser(history, uid).orgId;
}

export function isSuspendedAt(history, uid, time) {
  return (
    findLastChange(history, uid, time, ['suspendUser', 'reinstateUser'])
      ?.operation === 'suspendUser'
  );
}

/** The roles that `uid` could use in `orgId` just before `time`. */
export function getRolesAt(history, uid, orgId, time) {
  if (getOrgId(history, uid) !== orgId || isSuspendedAt(history, uid, time)) {
    return [];
  }
  return (
    findLastChange(history, uid, time, ['setUserRoles'])?.input.roles ??
    getInitialUser(history, uid).roles
  );
}

export function haveSameFields(left, right) {
  return PAYMENT_FIELDS.every((name) => left?.[name] === right?.[name]);
}

/** Checks that `actualKeys` holds each of `expectedKeys` once, and nothing else. */
export function checkExactlyOnce(
  check,
  expectedKeys,
  actualKeys,
  { missingRule, unexpectedRule }
) {
  for (const key of expectedKeys) {
    check(
      actualKeys.filter((actualKey) => actualKey === key).length === 1,
      missingRule,
      key
    );
  }
  for (const key of actualKeys) {
    check(expectedKeys.includes(key), unexpectedRule, key);
  }
}
