import {
  ADMINISTRATORS,
  buildUser,
  ENTITLED,
  MEMBERS,
  ORG_ID,
  OWN_RECORD_READERS,
  OWNER,
  PEOPLE,
} from './people';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

const SERVER_ONLY_PATHS = [
  'sessions/any',
  'deviceKeys/any',
  'challenges/any',
  'spentProofs/any',
  'activations/any',
  'rateLimits/any',
  'userIds/any',
  'receipts/any',
  'instructions/any',
  'payeeAccounts/any',
  'payeeNames/any',
  'releaseJournals/any',
  'settings/markets',
  'paymentMessages/any',
  'importStates/any',
];
const UNKNOWN_PATHS = [
  'unknown/any',
  'rates/other',
  'payments/payment/unknown/any',
  'users/owner/unknown/any',
];

function buildOrganizationTarget(path) {
  return ({ uid }) => ({
    path,
    // Being named in the document must grant nothing.
    data: { orgId: ORG_ID, uid, userId: uid, createdBy: uid },
    filter: ['orgId', ORG_ID],
    changes: { name: 'Changed' },
  });
}

export function buildUserTarget({ uid, user }) {
  return {
    path: `users/${uid}`,
    data: user ?? buildUser(uid),
    isAbsent: !user,
    filter: ['orgId', ORG_ID],
    changes: {
      locale: 'ja',
      notificationsEnabled: false,
      reportingCurrency: 'USD',
    },
  };
}

export function buildNotificationTarget({ uid }) {
  return {
    path: `notifications/${uid}`,
    data: { userId: uid, kind: 'rejected', body: 'Text', read: false },
    filter: ['userId', uid],
    changes: { read: true },
  };
}

export function buildDeviceTokenTarget({ uid }, deviceId = 'phone') {
  const id = `${uid}_${deviceId}`;
  return {
    path: `deviceTokens/${id}`,
    data: { id, userId: uid, pushToken: 'token', platform: 'ios', lastSeen: 1 },
    filter: ['userId', uid],
    changes: { lastSeen: 2 },
  };
}

/** Everyone acts on one document, which belongs to `OWNER`. */
function defineSharedRow(buildTarget, allowed = {}) {
  const target = buildTarget(OWNER);
  return { name: target.path, buildTarget: () => target, allowed };
}

function defineReadOnlyRow(path, readers) {
  return defineSharedRow(buildOrganizationTarget(path), {
    get: readers,
    list: readers,
  });
}

/** `allowed` lists who may run each operation. Everyone else is denied. */
const ACCESS_TABLE = [
  defineSharedRow(buildOrganizationTarget(`organizations/${ORG_ID}`), {
    get: MEMBERS,
  }),
  {
    name: "the caller's own User record",
    buildTarget: buildUserTarget,
    allowed: {
      get: OWN_RECORD_READERS,
      list: ADMINISTRATORS,
      update: ENTITLED,
    },
  },
  defineSharedRow(buildUserTarget, {
    get: ['owner', ...ADMINISTRATORS],
    list: ADMINISTRATORS,
    update: ['owner'],
  }),
  defineReadOnlyRow('users/owner/changes/change', ADMINISTRATORS),
  defineReadOnlyRow('userRequests/request', ADMINISTRATORS),
  defineReadOnlyRow('accounts/account', MEMBERS),
  defineReadOnlyRow('accounts/account/movements/movement', MEMBERS),
  defineReadOnlyRow('payments/payment', MEMBERS),
  defineReadOnlyRow('payments/payment/approvals/approval', MEMBERS),
  defineSharedRow(buildOrganizationTarget('rates/latest'), { get: ENTITLED }),
  {
    name: "the caller's own notification",
    buildTarget: buildNotificationTarget,
    allowed: { get: ENTITLED, list: ENTITLED, update: ENTITLED },
  },
  defineSharedRow(buildNotificationTarget, {
    get: ['owner'],
    list: ['owner'],
    update: ['owner'],
  }),
  {
    name: "the caller's own device token",
    buildTarget: buildDeviceTokenTarget,
    allowed: {
      get: ENTITLED,
      create: ENTITLED,
      update: ENTITLED,
      delete: ENTITLED,
    },
  },
  defineSharedRow(buildDeviceTokenTarget, {
    get: ['owner'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  }),
  ...[...SERVER_ONLY_PATHS, ...UNKNOWN_PATHS].map((path) =>
    defineSharedRow(buildOrganizationTarget(path))
  ),
];

export const ACCESS_CASES = ACCESS_TABLE.flatMap(
  ({ name, buildTarget, allowed }) =>
    [...OPERATIONS, ...(allowed.list ? ['listUnfiltered'] : [])].map(
      (operation) => ({
        title: `${operation} on ${name}`,
        operation,
        people: PEOPLE,
        buildTarget,
        expectedUids: [...(allowed[operation] ?? [])].sort(),
      })
    )
);

export function getCollectionName({ buildTarget }) {
  return buildTarget(OWNER).path.split('/').at(-2);
}
