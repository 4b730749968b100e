import '../support/removeNonHermesApis';
import fc from 'fast-check';
import { LOCALES, parseAmount } from '../../../domain';
import { createFormatter } from '../../../src/i18n/format';

const moneyArbitrary = fc
  .tuple(
    fc.stringMatching(/^[1-9]\d{0,14}$/, { size: 'max' }),
    fc.constantFrom('EUR', 'HUF', 'JPY')
  )
  .map(([digits, currency]) => ({
    currency,
    amount:
      currency === 'JPY'
        ? digits
        : digits.padStart(3, '0').replace(/\d\d$/, '.$&'),
  }));

test.each(LOCALES)(
  'every amount formatted in %s is read back unchanged',
  (locale) => {
    const { formatAmount } = createFormatter(locale);
    fc.assert(
      fc.property(moneyArbitrary, ({ amount, currency }) => {
        expect(
          parseAmount(formatAmount(amount, currency), currency, locale)
        ).toEqual({ ok: true, value: amount });
      }),
      { seed: 2041, numRuns: 200 }
    );
  }
);

test.each([
  ['de', '1234567.50', 'EUR', '1.234.567,50'],
  ['ja', '4350000', 'JPY', '4,350,000'],
  ['hu', '12345.67', 'HUF', '12\u00A0345,67'],
  ['id', '12345.67', 'IDR', '12.345,67'],
  ['en', '-0.05', 'EUR', '-0.05'],
  ['en', '70', 'EUR', '70.00'],
  ['en', '499999999999999999.51', 'EUR', '499,999,999,999,999,999.51'],
])('%s formats %s %s as %s', (locale, amount, currency, expected) => {
  expect(createFormatter(locale).formatAmount(amount, currency)).toBe(expected);
});

test.each(LOCALES)('a date in %s has the Gregorian year', (locale) => {
  expect(createFormatter(locale).formatDate('2027-01-08')).toContain('2027');
});

test('a short date has a year only when it is not this year', () => {
  const { formatShortDate } = createFormatter('en');
  expect([
    formatShortDate('2027-01-11', '2027-01-08'),
    formatShortDate('2026-12-31', '2027-01-08'),
  ]).toEqual(['Jan 11', 'Dec 31, 2026']);
});
