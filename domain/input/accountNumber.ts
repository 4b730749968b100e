import {
  countrySpecs,
  isValidBIC,
  validateIBAN,
  ValidationErrorsIBAN,
} from 'ibantools';
import { MAX_LENGTH } from '../limits';
import { acceptValue, rejectValue, type ParseResult } from './result';
import {
  hasForbiddenCharacter,
  normalizeCode,
  parseRequiredText,
} from './text';

const SEPARATORS = /[\s\p{P}]/gu;
const PRINTABLE_ASCII = /^[!-~]*$/;

/** `accountNumber` is canonical. */
export function isIban(accountNumber: string): boolean {
  return /^[A-Z]{2}/.test(accountNumber);
}

function parseIban(iban: string): ParseResult {
  const expectedLength = countrySpecs[iban.slice(0, 2)]?.chars;
  if (!expectedLength) {
    return rejectValue('iban_country');
  }
  if (iban.length !== expectedLength) {
    return rejectValue('iban_length');
  }
  const { valid, errorCodes } = validateIBAN(iban);
  if (valid) {
    return acceptValue(iban);
  }
  return rejectValue(
    errorCodes.includes(ValidationErrorsIBAN.WrongBBANFormat)
      ? 'iban_format'
      : 'iban_checksum'
  );
}

/** Domestic formats give meaning to punctuation and leading zeros, so both stay. */
function parseFreeFormCode(text: string, maxLength: number): ParseResult {
  const code = text.replace(/\p{Zs}/gu, '').replace(/\p{Pd}/gu, '-');
  if (!PRINTABLE_ASCII.test(code)) {
    return rejectValue('invalid_characters');
  }
  return /[A-Z\d]/.test(code)
    ? parseRequiredText(code, maxLength)
    : rejectValue('required');
}

export function parseAccountNumber(text: string): ParseResult {
  const entry = normalizeCode(text).toUpperCase();
  if (hasForbiddenCharacter(entry)) {
    return rejectValue('invalid_characters');
  }
  const compactEntry = entry.replace(SEPARATORS, '');
  return isIban(compactEntry)
    ? parseIban(compactEntry.replace(/^IBAN/, ''))
    : parseFreeFormCode(entry, MAX_LENGTH.accountNumber);
}

/** An IBAN identifies its bank, so the bank code is optional with one. */
export function parseBankCode(text: string, hasIban: boolean): ParseResult {
  const entry = normalizeCode(text).toUpperCase();
  if (hasIban && entry === '') {
    return acceptValue('');
  }
  if (hasIban && /^[A-Z]/.test(entry)) {
    const bic = entry.replace(SEPARATORS, '');
    return isValidBIC(bic) ? acceptValue(bic) : rejectValue('bic_format');
  }
  return parseFreeFormCode(entry, MAX_LENGTH.bankCode);
}
