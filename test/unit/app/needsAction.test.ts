import fc from 'fast-check';
import { listNeedsAction } from '../../../src/stores/paymentSelectors';
import { buildPayment, buildUser } from '../support/records';

const STATUSES = ['pending_authorization', 'authorized'];

const paymentsArbitrary = fc
  .array(
    fc.record({
      status: fc.constantFrom(...STATUSES),
      createdBy: fc.constantFrom('me', 'colleague'),
    }),
    { maxLength: 30, size: 'max' }
  )
  .map((records) =>
    records.map((record, index) =>
      buildPayment({ ...record, id: `payment-${index}`, createdAt: index })
    )
  );

function buildWindows(payments, windowSizes) {
  return Object.fromEntries(
    STATUSES.map((status, index) => {
      const matches = payments.filter((payment) => payment.status === status);
      return [
        status,
        {
          payments: matches.slice(0, windowSizes[index]),
          hasMore: matches.length > windowSizes[index],
        },
      ];
    })
  );
}

test('partial windows give a prefix of the full list, and say when it is incomplete', () => {
  const sizeArbitrary = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(
      paymentsArbitrary,
      fc.tuple(sizeArbitrary, sizeArbitrary),
      (payments, windowSizes) => {
        const fullList = payments.filter(({ createdBy }) => createdBy !== 'me');
        const list = listNeedsAction(
          buildWindows(payments, windowSizes),
          buildUser()
        );
        expect(list.payments).toEqual(
          list.nextWindow ? fullList.slice(0, list.payments.length) : fullList
        );
      }
    ),
    { seed: 2041 }
  );
});

test('an earlier value date comes first, whichever status it has', () => {
  const payments = [
    buildPayment({ id: 'later', valueDate: '2027-02-01' }),
    buildPayment({ id: 'earlier', status: 'authorized', createdAt: 1 }),
  ];
  expect(
    listNeedsAction(buildWindows(payments, [5, 5]), buildUser()).payments.map(
      ({ id }) => id
    )
  ).toEqual(['earlier', 'later']);
});

test('a window that has not loaded is not an empty list', () => {
  expect(
    listNeedsAction(
      { authorized: { payments: [], hasMore: false } },
      buildUser()
    )
  ).toBeNull();
});
