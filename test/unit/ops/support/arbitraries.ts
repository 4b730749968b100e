import fc from 'fast-check';
import {
  AppError,
  MAX_LENGTH,
  parseName,
  parseOptionalText,
} from '../../../../domain';
import { buildInstruction } from './instructions';

export const PROPERTY_OPTIONS = { seed: 20022, numRuns: 150 };

const MARKUP = [
  '&',
  '&amp;',
  '&#38;',
  '<',
  '>',
  ']]>',
  '<!--',
  '"',
  "'",
  '$&',
  '  ',
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...MARKUP),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 3 })
  ),
});

/** The values that `parseText` lets into a record. */
function createAcceptedTextArbitrary(parseText) {
  return textArbitrary
    .map(parseText)
    .filter((result) => result.ok)
    .map((result) => result.value);
}

export const nameArbitrary = createAcceptedTextArbitrary(parseName);

export const amountArbitrary = fc
  .bigInt({ min: 1n, max: 999_999_999_999_999n })
  .map((cents) => String(cents).padStart(3, '0').replace(/\d\d$/, '.$&'));

const accountArbitrary = fc.constantFrom(
  'DE02500105170137075030',
  '000123456',
  '12-3456/0800',
  '1E5'
);
const bankCodeArbitrary = fc.constantFrom(
  '',
  'INGDDEFF',
  'COBADEFFXXX',
  '001234',
  '04-00-04'
);

export const instructionsArbitrary = fc
  .array(
    fc.record({
      debtorName: nameArbitrary,
      debitAccountNumber: accountArbitrary,
      debitBankCode: bankCodeArbitrary,
      beneficiaryName: nameArbitrary,
      beneficiaryAccount: accountArbitrary,
      bankCode: bankCodeArbitrary,
      amount: amountArbitrary,
      currency: fc.constantFrom('EUR', 'USD'),
      executionDate: fc.constantFrom('2026-12-31', '2027-01-01'),
      reference: createAcceptedTextArbitrary((text) =>
        parseOptionalText(text, MAX_LENGTH.reference)
      ),
    }),
    { minLength: 1, maxLength: 5 }
  )
  .map((items) =>
    items.map((fields, index) => buildInstruction(index, fields))
  );

/** `text` with a short range replaced by random characters. */
export function createCorruptionArbitrary(text) {
  return fc
    .tuple(fc.nat(text.length), fc.nat(6), fc.string({ maxLength: 3 }))
    .map(
      ([index, length, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + length)
    );
}

export function throwsOnlyAppError(readInput) {
  try {
    readInput();
    return true;
  } catch (error) {
    return error instanceof AppError;
  }
}
