import fc from 'fast-check';
import {
  computeAvailableAfter,
  computeReportingTotal,
  convertAmount,
  EMPTY_RATES,
  isCurrency,
  isRateStale,
  sumByCurrency,
} from '../../../domain';
import { assertProperty, RATES } from './fixtures';

const MONDAY = '2026-01-05';

function parseMoney(text) {
  const [amount, currency] = text.split(' ');
  return { amount, currency };
}

test.each([
  ['EUR', true],
  ['XOF', true],
  ['XAU', false],
  ['XTS', false],
  ['eur', false],
  ['constructor', false],
])('isCurrency(%j) is %s', (code, expected) => {
  expect(isCurrency(code)).toBe(expected);
});

test('sumByCurrency keeps currencies apart', () => {
  expect(
    sumByCurrency(['0.10 EUR', '5 JPY', '0.20 EUR'].map(parseMoney))
  ).toEqual({ EUR: '0.30', JPY: '5' });
});

test('sums of 15-digit amounts are exact', () => {
  const formatCents = (cents) => String(cents).replace(/(..)$/, '.$1');
  const centAmounts = fc.array(
    fc.bigInt({ min: 100n, max: 999_999_999_999_999n }),
    { minLength: 50, maxLength: 50 }
  );

  assertProperty(centAmounts, (amounts) => {
    const items = amounts.map((cents) => ({
      amount: formatCents(cents),
      currency: 'EUR',
    }));

    expect(sumByCurrency(items).EUR).toBe(
      formatCents(amounts.reduce((total, cents) => total + cents))
    );
  });
});

test.each([
  ['100.00 EUR', 'USD', '125.00'],
  ['100.00 GBP', 'USD', '156.25'],
  ['0.02 EUR', 'USD', '0.03'],
  ['1.00 GBP', 'JPY', '200'],
  ['-100.00 USD', 'EUR', '-80.00'],
  ['5.00 THB', 'THB', '5.00'],
  ['5.00 THB', 'EUR', null],
  ['5.00 EUR', 'THB', null],
])('%s in %s is %j', (money, targetCurrency, expected) => {
  expect(convertAmount(parseMoney(money), targetCurrency, RATES)).toBe(
    expected
  );
});

test('a debit that rounds to zero has no minus sign', () => {
  const rates = { quotes: { VND: { rate: '27000', date: MONDAY } } };

  expect(convertAmount(parseMoney('-1 VND'), 'EUR', rates)).toBe('0.00');
});

test.each([
  ["Friday's rate on Saturday", '2026-01-02', '2026-01-03', false],
  ["Friday's rate on Sunday", '2026-01-02', '2026-01-04', false],
  ["Friday's rate on Monday", '2026-01-02', MONDAY, false],
  ["Friday's rate on Tuesday", '2026-01-02', '2026-01-06', true],
  ["Thursday's rate on Monday", '2026-01-01', MONDAY, true],
  ["Monday's rate on Tuesday", MONDAY, '2026-01-06', false],
])(
  '%s (%s on %s) has isRateStale=%s',
  (_description, rateDate, today, expected) => {
    expect(isRateStale(rateDate, today)).toBe(expected);
  }
);

test.each([
  [[], 'EUR', { amount: '0.00', staleRateDate: null }],
  [
    ['10.00 EUR', '125.00 USD'],
    'EUR',
    { amount: '110.00', staleRateDate: null },
  ],
  [
    ['160 JPY', '125.00 USD'],
    'EUR',
    { amount: '101.00', staleRateDate: '2025-12-30' },
  ],
  [['1.00 EUR'], 'JPY', { amount: '160', staleRateDate: '2025-12-30' }],
  [['160 JPY'], 'JPY', { amount: '160', staleRateDate: null }],
  [
    ['1.00 EUR', '1.00 THB'],
    'USD',
    { amount: null, missingCurrencies: ['THB'] },
  ],
  [['1.00 EUR'], 'THB', { amount: null, missingCurrencies: ['THB'] }],
])("Monday's total of %j in %s is %j", (items, targetCurrency, expected) => {
  expect(
    computeReportingTotal(items.map(parseMoney), targetCurrency, RATES, MONDAY)
  ).toEqual(expected);
});

describe('computeAvailableAfter', () => {
  const account = {
    currency: 'EUR',
    availableBalance: '100.00',
    unbookedDebits: { EUR: '30.00' },
  };

  test('subtracts converted payments and unbooked debits', () => {
    expect(
      computeAvailableAfter(account, [parseMoney('125.00 USD')], RATES)
    ).toBe('-30.00');
  });

  test('is null without a rate', () => {
    expect(
      computeAvailableAfter(account, [parseMoney('1.00 THB')], RATES)
    ).toBeNull();
  });

  test('is null without a balance', () => {
    expect(
      computeAvailableAfter({ ...account, availableBalance: null }, [], RATES)
    ).toBeNull();
  });

  test('needs no rate for a currency whose debits are all booked', () => {
    expect(
      computeAvailableAfter(
        { ...account, unbookedDebits: { THB: '0.00' } },
        [],
        EMPTY_RATES
      )
    ).toBe('100.00');
  });
});
