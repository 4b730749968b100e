const REQUIRED_ROLE = {
  draft: 'initiator',
  edit: 'initiator',
  submit: 'initiator',
  submitDraft: 'initiator',
  cancel: 'initiator',
  authorize: 'authorizer',
  release: 'releaser',
  reject: 'authorizer',
};

const TARGET_STATUSES = {
  edit: ['draft'],
  submitDraft: ['draft'],
  cancel: ['draft'],
  authorize: ['pending_authorization'],
  release: ['authorized'],
  reject: ['draft', 'pending_authorization', 'authorized'],
};

export function selectItem(items, index) {
  return items[index % items.length];
}

/** Returns the items that match, or all of them when none does. */
export function preferMatching(items, isPreferred) {
  const matches = items.filter(isPreferred);
  return matches.length > 0 ? matches : items;
}

export function listMembers(model, { organizationIndex }) {
  return model.people.filter(
    ({ orgId }) => orgId === model.teams[organizationIndex].orgId
  );
}

export function selectPayments(model, step) {
  const {
    action,
    organizationIndex,
    targetIndex,
    targetsAnyStatus,
    batchSize = 1,
  } = step;
  const team = model.teams[organizationIndex];
  const payments = [...model.paymentsById.values()].filter(
    ({ orgId }) => orgId === team.orgId
  );
  if (payments.length === 0) {
    return [
      { ...team.buildFields(), id: 'unknown', version: 1, authorizedBy: [] },
    ];
  }
  const candidates = preferMatching(
    payments,
    ({ status }) => targetsAnyStatus || TARGET_STATUSES[action].includes(status)
  );
  return Array.from(
    { length: Math.min(batchSize, candidates.length) },
    (_, offset) => selectItem(candidates, targetIndex + offset)
  );
}

function isEligible({ uid, roles, isSignedIn }, action, payment) {
  const role = REQUIRED_ROLE[action] ?? 'administrator';
  if (!isSignedIn || !roles.includes(role)) {
    return false;
  }
  if (!payment) {
    return true;
  }
  return role === 'initiator'
    ? uid === payment.createdBy
    : ![payment.createdBy, ...payment.authorizedBy].includes(uid);
}

export function selectActor(model, step, payment) {
  const members = listMembers(model, step);
  const isSelected = {
    eligible: (person) => isEligible(person, step.action, payment),
    creator: ({ uid }) => uid === payment?.createdBy,
    earlierAuthorizer: ({ uid }) => payment?.authorizedBy.includes(uid),
    signedOut: ({ isSignedIn, isSuspended }) => !isSignedIn && !isSuspended,
    anyMember: () => true,
  }[step.actorSelector];
  const candidates =
    step.actorSelector === 'outsider'
      ? model.people.filter((person) => !members.includes(person))
      : preferMatching(members, isSelected);
  return selectItem(candidates, step.actorIndex);
}
