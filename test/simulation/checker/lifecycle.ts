const THRESHOLD_IN_EUR = 100_000;

const STATUS_AFTER = {
  edit: 'draft',
  submit: 'pending_authorization',
  cancel: 'cancelled',
  release: 'released',
  reject: 'rejected',
};

function countRequiredAuthorizers({ rates }, { amount, currency }) {
  const rate = currency === 'EUR' ? '1' : rates[currency];
  return rate && Number(amount) < THRESHOLD_IN_EUR * Number(rate) ? 1 : 2;
}

/** Derives the state before and after each trail entry, without trusting the stored status. */
export function replayTrail(history, payment) {
  const requiredCount = countRequiredAuthorizers(history, payment);
  const creator = payment.trail[0]?.userId;
  let state = { status: 'draft', authorizers: [] };

  return payment.trail.map((entry) => {
    const before = state;
    if (entry.action === 'authorize') {
      const authorizers = [...new Set([...before.authorizers, entry.userId])];
      state = {
        authorizers,
        status:
          authorizers.length >= requiredCount
            ? 'authorized'
            : 'pending_authorization',
      };
    } else {
      state = { ...before, status: STATUS_AFTER[entry.action] };
    }
    return { entry, creator, before, after: state };
  });
}
