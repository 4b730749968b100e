import fc from 'fast-check';
import {
  applyPaymentAction,
  getAvailableApproval,
  getNextApproval,
  getPaymentDenial,
  hasEnoughApprovers,
  isLastPossibleReleaser,
  listNextApprovers,
  ROLES,
} from '../../../domain';
import { assertProperty, buildPayment, buildRoster } from './fixtures';

const PAYMENTS = {
  draft: buildPayment({ status: 'draft' }),
  pending: buildPayment({
    requiredAuthorizations: 2,
    authorizedBy: ['signer'],
  }),
  authorized: buildPayment({ status: 'authorized', authorizedBy: ['signer'] }),
  released: buildPayment({ status: 'released' }),
};

function buildUser(overrides) {
  return {
    id: 'other',
    orgId: 'acme',
    status: 'active',
    roles: ROLES,
    ...overrides,
  };
}

describe('getPaymentDenial', () => {
  test.each([
    ['creator', 'edit', 'draft', ['initiator']],
    ['creator', 'submit', 'draft', ['initiator']],
    ['creator', 'cancel', 'draft', ['initiator']],
    ['creator', 'reject', 'draft', ['authorizer', 'releaser']],
    ['creator', 'reject', 'pending', ['initiator', 'authorizer', 'releaser']],
    ['signer', 'reject', 'authorized', ['authorizer', 'releaser']],
    ['other', 'authorize', 'pending', ['authorizer']],
    ['other', 'release', 'authorized', ['releaser']],
  ])(
    'lets %s %s a %s payment only as %j',
    (id, action, state, expectedRoles) => {
      const permittedRoles = ROLES.filter(
        (role) =>
          !getPaymentDenial(
            buildUser({ id, roles: [role] }),
            PAYMENTS[state],
            action
          )
      );

      expect(permittedRoles).toEqual(expectedRoles);
    }
  );

  test.each([
    [{ id: 'creator' }, 'authorize', 'pending', 'own_payment'],
    [{ id: 'creator' }, 'release', 'authorized', 'own_payment'],
    [{ id: 'signer' }, 'authorize', 'pending', 'already_authorized'],
    [{ id: 'signer' }, 'release', 'authorized', 'authorizer_cannot_release'],
    [{ id: 'other' }, 'edit', 'draft', 'not_creator'],
    [{ id: 'other' }, 'reject', 'released', 'wrong_state'],
    [{ orgId: 'globex' }, 'authorize', 'pending', 'not_found'],
    [{ status: 'requested' }, 'authorize', 'pending', 'not_entitled'],
    [{ status: 'rejected' }, 'authorize', 'pending', 'not_entitled'],
    [{ status: 'suspended' }, 'authorize', 'pending', 'not_entitled'],
    [{ roles: [] }, 'authorize', 'pending', 'not_entitled'],
  ])('refuses %j to %s a %s payment: %s', (user, action, state, expected) => {
    expect(getPaymentDenial(buildUser(user), PAYMENTS[state], action)).toBe(
      expected
    );
  });
});

test.each([
  ['other', 'draft', null],
  ['other', 'pending', 'authorize'],
  ['other', 'authorized', 'release'],
  ['signer', 'authorized', null],
])(
  'the approval available to %s on a %s payment is %s',
  (id, state, expected) => {
    expect(getAvailableApproval(buildUser({ id }), PAYMENTS[state])).toBe(
      expected
    );
  }
);

test.each([
  ['draft', []],
  ['pending', ['authorizer']],
  ['authorized', ['releaser']],
])('the next approvers of a %s payment are %j', (state, expected) => {
  const roster = buildRoster({
    authorizers: ['creator', 'signer', 'authorizer'],
    releasers: ['creator', 'signer', 'releaser'],
  });

  expect(listNextApprovers(PAYMENTS[state], roster)).toEqual(expected);
});

test('hasEnoughApprovers agrees with an exhaustive search for a release', () => {
  function canReachRelease(payment, roster) {
    return (
      payment.status === 'released' ||
      listNextApprovers(payment, roster).some((uid) =>
        canReachRelease(
          applyPaymentAction(payment, getNextApproval(payment), uid, 0),
          roster
        )
      )
    );
  }
  const uids = fc.subarray(['creator', 'signer', 'third', 'fourth']);
  const anyPayment = fc.constantFrom(
    buildPayment(),
    buildPayment({ requiredAuthorizations: 2 }),
    PAYMENTS.pending,
    PAYMENTS.authorized
  );

  assertProperty(anyPayment, uids, uids, (payment, authorizers, releasers) => {
    const roster = buildRoster({ authorizers, releasers });

    expect(hasEnoughApprovers(payment, roster)).toBe(
      canReachRelease(payment, roster)
    );
  });
});

test.each([
  [['both'], true],
  [['both', 'releaser'], false],
  [[], false],
])('with releasers=%j, isLastPossibleReleaser is %s', (releasers, expected) => {
  const roster = buildRoster({
    authorizers: ['both', 'authorizer'],
    releasers,
  });

  expect(isLastPossibleReleaser('both', buildPayment(), roster)).toBe(expected);
});
