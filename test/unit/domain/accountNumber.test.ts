import fc from 'fast-check';
import { parseAccountNumber, parseBankCode } from '../../../domain';
import { assertProperty, IBAN } from './fixtures';

describe('parseAccountNumber', () => {
  test.each([
    ['de89 3704 0044 0532 0130 00', IBAN],
    [`IBAN: ${IBAN}\n`, IBAN],
    ['ＤＥ８９370400440532013000', IBAN],
    ['GB29 NWBK 6016 1331 9268 19', 'GB29NWBK60161331926819'],
    ['FR14 2004 1010 0505 0001 3M02 606', 'FR1420041010050500013M02606'],
    ['NO93 8601 1117 947', 'NO9386011117947'],
    ['0012 3456', '00123456'],
    ['19–2000145399/0800', '19-2000145399/0800'],
  ])('reads %j as %s', (text, value) => {
    expect(parseAccountNumber(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'required'],
    ['--', 'required'],
    ['IBAN', 'iban_country'],
    ['ZZ89370400440532013000', 'iban_country'],
    [IBAN.slice(0, -1), 'iban_length'],
    ['DE8937040044053201300O', 'iban_format'],
    ['DE88370400440532013000', 'iban_checksum'],
    [`\u202E${IBAN}`, 'invalid_characters'],
    [`\u0414\u0415${IBAN.slice(2)}`, 'invalid_characters'],
    ['1'.repeat(35), 'too_long'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseAccountNumber(text)).toEqual({ ok: false, error });
  });

  test('ignores any spaces and punctuation in an IBAN', () => {
    const separator = fc.constantFrom(
      '',
      ' ',
      '\u00A0',
      '\u3000',
      '-',
      '.',
      '/',
      '\u200B'
    );

    assertProperty(
      fc.array(separator, { minLength: IBAN.length }),
      (separators) => {
        const text = [...IBAN]
          .map((character, index) => separators[index] + character)
          .join('');

        expect(parseAccountNumber(text).value).toBe(IBAN);
      }
    );
  });

  test('detects any one wrong digit in an IBAN', () => {
    assertProperty(
      fc.integer({ min: 2, max: IBAN.length - 1 }),
      fc.integer({ min: 1, max: 9 }),
      (index, offset) => {
        const digit = (Number(IBAN[index]) + offset) % 10;

        expect(
          parseAccountNumber(
            IBAN.slice(0, index) + digit + IBAN.slice(index + 1)
          ).error
        ).toBe('iban_checksum');
      }
    );
  });
});

test.each([
  ['coba de ff xxx', true, { value: 'COBADEFFXXX' }],
  ['', true, { value: '' }],
  ['370 400 44', true, { value: '37040044' }],
  ['COBA', true, { error: 'bic_format' }],
  ['', false, { error: 'required' }],
  ['021000021', false, { value: '021000021' }],
  ['hdfc0000001', false, { value: 'HDFC0000001' }],
  ['1'.repeat(16), false, { error: 'too_long' }],
])('parseBankCode(%j, hasIban=%s) gives %j', (text, hasIban, expected) => {
  expect(parseBankCode(text, hasIban)).toMatchObject(expected);
});
