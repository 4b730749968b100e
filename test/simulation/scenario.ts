import fc from 'fast-check';

export const STEPS_PER_EPISODE = 250;

const ORGANIZATION_COUNT = 2;
const MEMBER_COUNT = 5;

function weighted(...choices) {
  return fc.oneof(
    ...choices.map(([weight, choice]) => ({
      weight,
      arbitrary: choice instanceof fc.Arbitrary ? choice : fc.constant(choice),
    }))
  );
}

function occasionally(percentage) {
  return weighted([100 - percentage, false], [percentage, true]);
}

const roles = weighted(
  [3, ['initiator', 'authorizer', 'releaser']],
  [
    2,
    fc.subarray([
      'initiator',
      'authorizer',
      'releaser',
      'viewer',
      'administrator',
    ]),
  ]
);

const proofKind = weighted(
  [90, 'signature'],
  [1, 'password'],
  [2, 'spentPassword'],
  [2, 'missing'],
  [2, 'otherIntent'],
  [2, 'colleagueKey'],
  [1, 'colleaguePassword']
);

// Amounts on each side of the threshold. THB has no rate.
const content = fc.record({
  money: fc.constantFrom(
    ['500.00', 'EUR'],
    ['12.34', 'EUR'],
    ['99999.99', 'EUR'],
    ['100000.00', 'EUR'],
    ['84000.00', 'GBP'],
    ['95000.00', 'GBP'],
    ['150000', 'JPY'],
    ['10.00', 'THB']
  ),
  nameIndex: fc.nat(5),
  accountIndex: fc.nat(5),
  usesForeignAccount: occasionally(4),
});

/** Indexes and selectors are resolved against the state at the time of the step. */
function defineStep(action, fields = {}) {
  return fc.record({
    action: fc.constant(action),
    organizationIndex: fc.nat(ORGANIZATION_COUNT - 1),
    actorSelector: weighted(
      [68, 'eligible'],
      [8, 'anyMember'],
      [6, 'signedOut'],
      [6, 'creator'],
      [8, 'earlierAuthorizer'],
      [4, 'outsider']
    ),
    actorIndex: fc.nat(),
    targetIndex: fc.nat(),
    targetsAnyStatus: occasionally(12),
    isVersionStale: occasionally(7),
    proofKind,
    ...fields,
  });
}

const decisionFields = {
  batchSize: weighted([3, 1], [1, fc.integer({ min: 2, max: 8 })]),
  alteredField: weighted(
    [91, null],
    [3, 'amount'],
    [3, 'currency'],
    [3, 'beneficiaryAccount']
  ),
  typedAmountKind: weighted([8, 'correct'], [1, 'missing'], [1, 'wrong']),
  omitsReason: occasionally(10),
};

// A race lasts seconds on the emulator, so few steps have a rival.
const rival = weighted(
  [97, null],
  [3, fc.constantFrom('sameRequest', 'otherActor', 'rejection', 'suspension')]
);

const step = weighted(
  [8, defineStep('draft', { content })],
  [6, defineStep('edit', { content, rival })],
  [
    7,
    defineStep('submitDraft', {
      content: fc.option(content, { freq: 2 }),
      rival,
    }),
  ],
  [13, defineStep('submit', { content })],
  [3, defineStep('cancel')],
  [26, defineStep('authorize', { ...decisionFields, rival })],
  [16, defineStep('release', { ...decisionFields, rival })],
  [4, defineStep('reject', decisionFields)],
  [4, defineStep('repeat')],
  [2, defineStep('reuseRequestId', { content })],
  [4, defineStep('setUserRoles', { roles })],
  [2, defineStep('suspendUser')],
  [3, defineStep('reinstateUser')],
  [1, defineStep('signOutUser')],
  [3, defineStep('signIn')]
);

function repeatExactly(arbitrary, length) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

const episode = fc.record({
  memberRoles: repeatExactly(
    repeatExactly(
      roles.filter(({ length }) => length > 0),
      MEMBER_COUNT
    ),
    ORGANIZATION_COUNT
  ),
  // The first step is fixed so that a repeat always has an earlier request.
  steps: fc.tuple(
    defineStep('submit', { content }),
    ...Array(STEPS_PER_EPISODE - 1).fill(step)
  ),
});

export function generateEpisodes(seed, episodeCount) {
  return fc.sample(episode, { seed, numRuns: episodeCount, unbiased: true });
}
