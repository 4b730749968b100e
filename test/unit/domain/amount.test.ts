import fc from 'fast-check';
import { LOCALES, parseAmount } from '../../../domain';
import { assertProperty } from './fixtures';

const anyLocale = fc.constantFrom(...LOCALES);
const positiveInteger = fc
  .integer({ min: 1, max: 13 })
  .chain((digitCount) => fc.integer({ min: 1, max: 10 ** digitCount - 1 }));

test.each([
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1 234,56', '1234.56'],
  ['1\u202F234,56', '1234.56'],
  ["1'234.56", '1234.56'],
  ['1’234.56', '1234.56'],
  ['１，２３４．５６', '1234.56'],
  ['๑๒๓', '123.00'],
  ['12.50', '12.50'],
  ['12,5', '12.50'],
  [',5', '0.50'],
  ['12.', '12.00'],
  ['12,-', '12.00'],
  [' 007 ', '7.00'],
  ['1.234.567', '1234567.00'],
  ['12,34,567.89', '1234567.89'],
  ['€ 12', '12.00'],
  ['12,00 eur', '12.00'],
  ['\uFEFF12\u200B', '12.00'],
  ['9999999999999.99', '9999999999999.99'],
])('%j is %s EUR in every locale', (text, value) => {
  for (const locale of LOCALES) {
    expect(parseAmount(text, 'EUR', locale)).toEqual({ ok: true, value });
  }
});

test.each([
  ['1,234', 'en', { value: '1234.00' }],
  ['1.234', 'de', { value: '1234.00' }],
  ['1.234', 'es', { value: '1234.00' }],
  ['1.234', 'en', { error: 'amount_ambiguous' }],
  ['1,234', 'de', { error: 'amount_ambiguous' }],
  ['1,234', 'fr', { error: 'amount_ambiguous' }],
  ['1.234', 'fr', { error: 'amount_ambiguous' }],
])('the lone separator in %j under %s gives %j', (text, locale, expected) => {
  expect(parseAmount(text, 'EUR', locale)).toMatchObject(expected);
});

test.each([
  [' ', 'required'],
  ['0,00', 'amount_not_positive'],
  ['-5', 'amount_not_positive'],
  ['−5', 'amount_not_positive'],
  ['0,125', 'amount_too_many_decimals'],
  ['1234.567', 'amount_too_many_decimals'],
  ['10000000000000', 'amount_too_large'],
  ...[
    '.',
    '1e3',
    '0x10',
    '10²',
    '½',
    '5-',
    '(5)',
    '12 50',
    '1,23,4',
    '1.234.56',
    '1,234 567',
    '$12',
    '12 USD',
    'NaN',
  ].map((text) => [text, 'amount_format']),
])('%j EUR is refused with %s', (text, error) => {
  expect(parseAmount(text, 'EUR', 'en')).toEqual({ ok: false, error });
});

test.each(['JPY', 'KRW', 'VND'])('%s takes no decimals', (currency) => {
  expect(parseAmount('150,000', currency, 'en').value).toBe('150000');
  expect(parseAmount('1.5', currency, 'en').error).toBe('amount_no_decimals');
});

test('an amount with decimals reads the same whichever locale wrote it', () => {
  assertProperty(
    positiveInteger,
    anyLocale,
    anyLocale,
    (cents, writerLocale, readerLocale) => {
      const text = (cents / 100).toLocaleString(writerLocale, {
        minimumFractionDigits: 2,
      });

      expect(parseAmount(text, 'EUR', readerLocale).value).toBe(
        (cents / 100).toFixed(2)
      );
    }
  );
});

test("a whole amount is read correctly in its writer's locale", () => {
  assertProperty(positiveInteger, anyLocale, (units, locale) => {
    expect(parseAmount(units.toLocaleString(locale), 'EUR', locale).value).toBe(
      `${units}.00`
    );
  });
});

test('a whole amount from another locale is read correctly or refused, never misread', () => {
  assertProperty(
    positiveInteger,
    anyLocale,
    anyLocale,
    (units, writerLocale, readerLocale) => {
      const { value, error } = parseAmount(
        units.toLocaleString(writerLocale),
        'EUR',
        readerLocale
      );

      expect([`${units}.00`, 'amount_ambiguous']).toContain(value ?? error);
    }
  );
});

test('no text has different values in two locales', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789.., ') });

  assertProperty(numericText, (text) => {
    const values = ['en', 'de', 'fr'].flatMap(
      (locale) => parseAmount(text, 'EUR', locale).value ?? []
    );

    expect(new Set(values).size).toBeLessThanOrEqual(1);
  });
});
