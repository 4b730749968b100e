import fc from 'fast-check';
import { haveEqualFields, validatePaymentFields } from '../../../domain';
import { unusualText } from '../../support/arbitraries';
import { assertProperty, IBAN } from './fixtures';

const TODAY = '2026-03-10';
const FIELDS = {
  debitAccountId: 'account',
  beneficiaryName: 'Acme',
  beneficiaryAccount: IBAN,
  bankCode: 'COBADEFF',
  amount: '1234.50',
  currency: 'EUR',
  valueDate: TODAY,
  reference: 'INV-2041',
};

function validateFields(overrides) {
  return validatePaymentFields({ ...FIELDS, ...overrides }, TODAY, 'de');
}

test('typed text becomes canonical fields, and other properties are dropped', () => {
  expect(
    validateFields({
      amount: '1.234,5',
      beneficiaryAccount: IBAN.toLowerCase(),
      reference: ' INV-2041 ',
      status: 'released',
    })
  ).toEqual({ ok: true, value: FIELDS });
});

test.each([
  { reference: '' },
  { reference: 'R'.repeat(35) },
  { bankCode: '' },
  { valueDate: '2028-02-29' },
])('%j is valid', (overrides) => {
  expect(validateFields(overrides).ok).toBe(true);
});

test.each([
  [{ debitAccountId: '' }, { debitAccountId: 'required' }],
  [{ currency: 'XXX' }, { currency: 'currency_unknown' }],
  [{ currency: 'JPY' }, { amount: 'amount_no_decimals' }],
  [{ valueDate: '2026-03-09' }, { valueDate: 'date_in_past' }],
  [{ valueDate: '2027-02-29' }, { valueDate: 'date_format' }],
  [{ reference: 'R'.repeat(36) }, { reference: 'too_long' }],
  [{ beneficiaryAccount: '12345678', bankCode: '' }, { bankCode: 'required' }],
  [
    { beneficiaryAccount: 'DE89', bankCode: '' },
    { beneficiaryAccount: 'iban_length' },
  ],
  [
    { beneficiaryName: '', amount: '0' },
    { beneficiaryName: 'required', amount: 'amount_not_positive' },
  ],
])('%j gives exactly the errors %j', (overrides, errors) => {
  expect(validateFields(overrides)).toEqual({ ok: false, errors });
});

test('no text in any field throws', () => {
  assertProperty(
    fc.constantFrom(...Object.keys(FIELDS)),
    unusualText,
    (name, text) => {
      expect(() => validateFields({ [name]: text })).not.toThrow();
    }
  );
});

test.each(Object.keys(FIELDS))(
  'haveEqualFields detects a changed %s',
  (name) => {
    expect(haveEqualFields(FIELDS, { ...FIELDS, [name]: 'other' })).toBe(false);
  }
);
