import { assessRisk, DAY_MS, getCurrentRisk, NO_RISK } from '../../../domain';
import { buildPayment, buildRoster, IBAN, RATES } from './fixtures';

const NOW = 100 * DAY_MS;
const PAID_NAME = { paidCount: 3, lastAccount: IBAN };

/** By default, a routine payment to a known account. */
function assessPayment({
  amount = '500.00',
  balance = '1000000.00',
  ...history
}) {
  return assessRisk({
    payment: { amount, currency: 'EUR', reportingAmount: amount },
    debitAccount: { currency: 'EUR', availableBalance: balance },
    history: {
      name: PAID_NAME,
      largestPaid: { EUR: '90000.00' },
      submissions: [],
      duplicateTimes: [],
      ...history,
    },
    rates: RATES,
    now: NOW,
  });
}

function buildSubmissions(reportingAmount, ageMs) {
  return { submissions: [{ reportingAmount, at: NOW - ageMs }] };
}

test.each([
  [['changed_account', 'first_payment'], true, { largestPaid: {} }],
  [['duplicate'], true, { duplicateTimes: [NOW - 14 * DAY_MS] }],
  [['first_payment'], false, { name: null, largestPaid: {} }],
  [['near_threshold'], false, { amount: '95000.00' }],
  [['over_threshold'], false, { amount: '100000.00' }],
  [['split_payment'], false, buildSubmissions('99500.00', DAY_MS)],
  [
    ['split_payment', 'first_payment'],
    true,
    { ...buildSubmissions('99500.00', 0), name: null, largestPaid: {} },
  ],
  [
    ['unusual_amount'],
    false,
    { amount: '300.00', largestPaid: { USD: '125.00' } },
  ],
  [['over_balance'], false, { balance: '499.99' }],
])('%j gives riskFlag=%s', (kinds, riskFlag, input) => {
  expect(assessPayment(input)).toMatchObject({
    riskFlag,
    riskSignals: kinds.map((kind) => ({ kind })),
  });
});

test.each([
  ['a routine payment', {}],
  [
    'a duplicate of over 14 days ago',
    { duplicateTimes: [NOW - 14 * DAY_MS - 1] },
  ],
  ['pieces one cent short of the threshold', buildSubmissions('99499.99', 0)],
  ['pieces over 24 hours apart', buildSubmissions('99500.00', DAY_MS + 1)],
  [
    'an earlier payment that needed two authorizers',
    buildSubmissions('100000.00', 0),
  ],
  [
    'a larger earlier payment in another currency',
    { largestPaid: { EUR: '1.00', USD: '900.00' } },
  ],
  ['the whole balance', { balance: '500.00' }],
  ['an unknown balance', { balance: null }],
])('%s raises no signal', (_description, input) => {
  expect(assessPayment(input)).toEqual(NO_RISK);
});

test('the score stops at 100', () => {
  expect(
    assessPayment({ largestPaid: {}, duplicateTimes: [NOW] }).riskScore
  ).toBe(100);
});

describe('getCurrentRisk', () => {
  const payment = buildPayment({
    status: 'authorized',
    authorizedBy: ['signer'],
  });
  const roster = buildRoster({ suspended: ['signer'] });

  test.each([
    ['creator', true],
    ['signer', true],
    ['other', false],
  ])('with %s suspended has riskFlag=%s', (uid, expected) => {
    expect(
      getCurrentRisk(payment, buildRoster({ suspended: [uid] })).riskFlag
    ).toBe(expected);
  });

  test('does not add the signal twice', () => {
    const risk = getCurrentRisk(payment, roster);

    expect(getCurrentRisk({ ...payment, ...risk }, roster)).toEqual(risk);
  });

  test('does not flag a payment that is already released', () => {
    expect(getCurrentRisk({ ...payment, status: 'released' }, roster)).toEqual(
      NO_RISK
    );
  });
});
