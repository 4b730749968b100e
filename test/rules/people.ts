import { HOUR_MS, ROLES } from '../../domain';

export const ORG_ID = 'acme';
export const FOREIGN_ORG_ID = 'globex';

export function buildUser(uid, overrides = {}) {
  return {
    id: uid,
    orgId: ORG_ID,
    userId: uid,
    displayName: uid,
    roles: [...ROLES],
    status: 'active',
    biometricEnabled: false,
    locale: null,
    notificationsEnabled: true,
    reportingCurrency: null,
    ...overrides,
  };
}

/**
 * A person holds every role, matching claims and a live session, except as
 * overridden. So each differs from an administrator in one respect. Null omits the part.
 */
function definePerson(uid, { user = {}, claims = {}, session = {} }) {
  const record = buildUser(uid, user);
  return {
    uid,
    user: user && record,
    claims: claims && {
      sessionId: uid,
      orgId: record.orgId,
      roles: record.roles,
      ...claims,
    },
    session: session && {
      uid,
      isLive: true,
      endsAt: Date.now() + HOUR_MS,
      device: { id: 'phone' },
      ...session,
    },
  };
}

const NO_ENTITLEMENT_CLAIMS = { orgId: undefined, roles: undefined };

export const PEOPLE = Object.entries({
  signedOut: { claims: null },
  noRecord: { user: null },
  requested: { user: { status: 'requested' } },
  rejected: { user: { status: 'rejected' } },
  suspended: { user: { status: 'suspended' } },
  suspendedInSession: {
    user: { status: 'suspended' },
    session: { isLive: false },
  },
  noRole: { user: { roles: [] }, claims: { roles: ROLES } },

  initiator: { user: { roles: ['initiator'] } },
  authorizer: { user: { roles: ['authorizer'] } },
  releaser: { user: { roles: ['releaser'] } },
  viewer: { user: { roles: ['viewer'] } },
  administrator: { user: { roles: ['administrator'] } },
  owner: { user: { roles: ['viewer'] } },
  foreignAdministrator: { user: { orgId: FOREIGN_ORG_ID } },

  demotedWithStaleClaims: {
    user: { roles: ['viewer'] },
    claims: { roles: ROLES },
  },
  promotedWithStaleClaims: { claims: { roles: ['viewer'] } },
  withoutClaims: { claims: NO_ENTITLEMENT_CLAIMS },
  withEmptyRoleClaims: { claims: { roles: [] } },
  withWrongOrgClaim: {
    user: { orgId: FOREIGN_ORG_ID },
    claims: { orgId: ORG_ID },
  },

  passwordTokenOnly: { claims: { sessionId: undefined } },
  deletedSession: { session: null },
  endedSession: { session: { isLive: false } },
  expiredSession: { session: { endsAt: Date.now() - 1 } },
  withAnotherUsersSession: { claims: { sessionId: 'administrator' } },
}).map(([uid, overrides]) => definePerson(uid, overrides));

export const OWNER = PEOPLE.find(({ uid }) => uid === 'owner');

export const ADMINISTRATORS = ['administrator'];
export const MEMBERS = [
  ...ADMINISTRATORS,
  'initiator',
  'authorizer',
  'releaser',
  'viewer',
  'owner',
  'demotedWithStaleClaims',
  'promotedWithStaleClaims',
];
export const ENTITLED = [...MEMBERS, 'foreignAdministrator'];
export const OWN_RECORD_READERS = [
  ...ENTITLED,
  'noRecord',
  'requested',
  'rejected',
  'suspended',
  'suspendedInSession',
  'noRole',
  'withoutClaims',
  'withEmptyRoleClaims',
  'withWrongOrgClaim',
];
