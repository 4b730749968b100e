import {
  applyPaymentAction,
  getRequiredAuthorizations,
  isTransitionAllowed,
} from '../../../domain';
import { buildPayment } from './fixtures';

const ACTIONS = ['edit', 'submit', 'cancel', 'authorize', 'release', 'reject'];

test.each([
  [
    'draft',
    {
      edit: 'draft',
      submit: 'pending_authorization',
      cancel: 'cancelled',
      reject: 'rejected',
    },
  ],
  ['pending_authorization', { authorize: 'authorized', reject: 'rejected' }],
  ['authorized', { release: 'released', reject: 'rejected' }],
  ['released', {}],
  ['rejected', {}],
  ['cancelled', {}],
])('the only transitions from %s are %j', (status, expected) => {
  const transitions = ACTIONS.filter((action) =>
    isTransitionAllowed(status, action)
  ).map((action) => [
    action,
    applyPaymentAction(buildPayment({ status }), action, 'actor', 0).status,
  ]);

  expect(Object.fromEntries(transitions)).toEqual(expected);
});

test('the second of two required authorizations completes authorization', () => {
  const afterFirst = applyPaymentAction(
    buildPayment({ requiredAuthorizations: 2 }),
    'authorize',
    'first',
    0
  );
  const afterSecond = applyPaymentAction(afterFirst, 'authorize', 'second', 0);

  expect(afterFirst).toMatchObject({
    status: 'pending_authorization',
    authorizedBy: ['first'],
  });
  expect(afterSecond).toMatchObject({
    status: 'authorized',
    authorizedBy: ['first', 'second'],
  });
});

test.each(ACTIONS)(
  '%s raises the version and records actor and time',
  (action) => {
    expect(
      applyPaymentAction(buildPayment({ version: 4 }), action, 'actor', 99)
    ).toMatchObject({ version: 5, updatedBy: 'actor', updatedAt: 99 });
  }
);

test.each([
  ['99999.99', 1],
  ['100000.00', 2],
  ['100000', 2],
  [null, 2],
])('reportingAmount=%j requires %i authorizations', (amount, expected) => {
  expect(getRequiredAuthorizations(amount)).toBe(expected);
});
