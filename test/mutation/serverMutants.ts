const DUTIES = 'domain/payments/duties.ts';
const STATE_MACHINE = 'domain/payments/stateMachine.ts';
const GUARD = 'functions/src/access/guard.ts';
const PROOF = 'functions/src/access/proof.ts';
const ADMINISTRATION = 'functions/src/access/administration.ts';
const DECISIONS = 'functions/src/payments/decisions.ts';
const DRAFTS = 'functions/src/payments/drafts.ts';
const RECORD_ACTION = 'functions/src/payments/recordAction.ts';

function replaceText(path, original, replacement) {
  return { path, original, replacement };
}

function forceFalse(path, condition) {
  return replaceText(path, condition, 'false');
}

function forceTrue(path, condition) {
  return replaceText(path, condition, 'true');
}

/** Turns `call(arguments)` into `void (arguments)`. */
function skipCall(path, callee, firstArgument) {
  return replaceText(
    path,
    `${callee}(${firstArgument}`,
    `void (${firstArgument}`
  );
}

/** The edits that remove each guard on the path of a payment. Each applies to every occurrence. */
const EDITS_BY_GUARD = {
  'role for the action': [
    forceFalse(DUTIES, '!hasRoleForAction(user, payment, action)'),
  ],
  'state machine': [
    forceFalse(DUTIES, '!isTransitionAllowed(payment.status, action)'),
  ],
  'only the creator changes a draft': [
    replaceText(DUTIES, "isCreator ? null : 'not_creator'", 'null'),
  ],
  'the creator does not approve': [
    replaceText(DUTIES, "return 'own_payment'", ''),
  ],
  'one authorization for each person': [
    replaceText(DUTIES, "'already_authorized'", 'null'),
  ],
  'an authorizer does not release': [
    replaceText(DUTIES, "'authorizer_cannot_release'", 'null'),
  ],
  'authorization count': [
    forceTrue(
      STATE_MACHINE,
      'payment.authorizedBy.length + 1 >= payment.requiredAuthorizations'
    ),
  ],
  'threshold boundary': [replaceText(STATE_MACHINE, '.lt(DUAL', '.lte(DUAL')],
  'threshold in the reporting currency': [
    replaceText(
      DRAFTS,
      'getRequiredAuthorizations(reportingAmount)',
      'getRequiredAuthorizations(reportingAmount && fields.amount)'
    ),
  ],
  'two authorizations without a rate': [
    replaceText(
      DRAFTS,
      'getRequiredAuthorizations(reportingAmount)',
      "getRequiredAuthorizations(reportingAmount ?? '0')"
    ),
  ],
  'reason for a rejection': [
    forceTrue(
      'domain/api/inputs.ts',
      "(action === 'reject') === Boolean(reason)"
    ),
  ],

  'reviewed version of a decision': [
    forceTrue(DECISIONS, 'payment.version === item.version'),
  ],
  'reviewed amount': [forceTrue(DECISIONS, 'payment.amount === item.amount')],
  'reviewed currency': [
    forceTrue(DECISIONS, 'payment.currency === item.currency'),
  ],
  'reviewed account': [
    forceTrue(
      DECISIONS,
      'payment.beneficiaryAccount === item.beneficiaryAccount'
    ),
  ],
  'reviewed version of a draft': [
    forceFalse(DRAFTS, 'payment.version !== version'),
  ],
  'typed amount is present': [
    replaceText(DECISIONS, "'typed_amount_required'", 'null'),
  ],
  'typed amount matches': [
    replaceText(DECISIONS, "'typed_amount_mismatch'", 'null'),
  ],
  'suspended signer flags': [skipCall(DECISIONS, 'getCurrentRisk', 'stored')],
  "a decided payment's organization": [
    replaceText(DECISIONS, 'stored?.orgId !== user.orgId', '!stored'),
  ],
  "the debit account's organization": [
    replaceText(DRAFTS, 'account?.orgId !== user.orgId', '!account'),
  ],

  'proof for an approval': [skipCall(DECISIONS, 'requireProof', 'scope')],
  'proof for a grant': [skipCall(ADMINISTRATION, 'requireProof', 'scope')],
  'signature covers the request': [
    forceFalse(PROOF, '!isSignatureValid(key.publicKey, message, signature)'),
  ],
  "the key is the sender's": [
    forceTrue('functions/src/access/deviceKeys.ts', 'key.uid === user?.id'),
    forceFalse(PROOF, 'key.device.id !== deviceId'),
  ],
  "the password is the sender's": [
    forceFalse(
      PROOF,
      'uid !== subject.uid || !isRegisteredCredential(subject, credential)'
    ),
  ],
  'a password proof is single-use': [
    forceFalse(PROOF, 'await transaction.read(spentRef)'),
  ],

  'live session': [forceFalse(GUARD, '!session.isLive')],
  'entitlement': [forceFalse(GUARD, '!isEntitled(user)')],
  'suspension removes entitlement': [
    forceTrue('domain/entitlement.ts', "user?.status === 'active'"),
  ],
  'administrator role': [forceFalse(GUARD, "!hasRole(user, 'administrator')")],
  'no change to own entitlement': [
    forceFalse(ADMINISTRATION, 'uid === user.id'),
  ],
  "a changed user's organization": [
    replaceText(
      ADMINISTRATION,
      'colleague?.orgId !== user.orgId',
      '!colleague'
    ),
  ],
  'sign-out ends sessions': [
    skipCall(ADMINISTRATION, 'signOutDevices', 'scope'),
  ],

  'a repeat is answered from its receipt': [
    replaceText(GUARD, 'if (receipt)', 'if (false)'),
  ],
  'a request ID serves one input': [
    forceFalse(
      'functions/src/core/receipts.ts',
      'request.inputHash !== inputHash'
    ),
  ],
  'transaction isolation': [
    replaceText(
      'functions/src/core/transaction.ts',
      'this.transaction.getAll',
      'this.collections.users.firestore.getAll'
    ),
  ],
  'a release writes an instruction': [
    skipCall(DECISIONS, 'writeInstruction', 'scope'),
  ],
  'a refused release writes no instruction': [
    replaceText(
      DECISIONS,
      'result.ok ? result.payment : []',
      'result.payment ?? []'
    ),
  ],
  'each action is in the trail': [
    skipCall(RECORD_ACTION, 'transaction.set', 'getApprovals'),
  ],
  'the next approvers are notified': [
    skipCall(RECORD_ACTION, 'events.push', 'event'),
  ],
  'only eligible approvers are notified': [
    replaceText(
      RECORD_ACTION,
      'listNextApprovers(payment, roster)',
      "approval === 'authorize' ? roster.authorizers : roster.releasers"
    ),
  ],
  'a notification is written once': [
    replaceText(
      'functions/src/notifications/writeNotifications.ts',
      '_${userId}`',
      '_${Math.random()}`'
    ),
  ],
};

export const SERVER_MUTANTS = Object.entries(EDITS_BY_GUARD).map(
  ([name, edits]) => ({ name, edits })
);
