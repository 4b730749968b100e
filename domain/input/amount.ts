import { MAX_AMOUNT_DIGITS } from '../limits';
import { getFractionDigits } from '../money/currencies';
import { acceptValue, rejectValue, type ParseResult } from './result';
import { normalizeCode } from './text';

const MAX_TEXT_LENGTH = 64;
const THAI_ZERO_CODE_POINT = 0x0e50;

const CURRENCY_SYMBOLS: Record<string, string> = {
  CNY: '¥',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  KRW: '₩',
  RUB: '₽',
  THB: '฿',
  TRY: '₺',
  UAH: '₴',
  USD: '$',
  VND: '₫',
};

// Thousands (1,234,567) or lakh (12,34,567) grouping, with one separator throughout.
const GROUPED_INTEGER = [
  /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/,
  /^[1-9]\d?(,\d{2})+,\d{3}$/,
];

interface AmountParts {
  integer: string;
  fraction: string;
}

function stripCurrency(text: string, currency: string): string {
  for (const marker of [currency, CURRENCY_SYMBOLS[currency] ?? currency]) {
    if (text.startsWith(marker)) {
      return text.slice(marker.length).trim();
    }
    if (text.endsWith(marker)) {
      return text.slice(0, -marker.length).trim();
    }
  }
  return text;
}

function normalizeAmountText(text: string, currency: string): string {
  return (
    stripCurrency(normalizeCode(text).toUpperCase(), currency)
      .replace(/[๐-๙]/g, (digit) =>
        String(digit.charCodeAt(0) - THAI_ZERO_CODE_POINT)
      )
      .replace(/\p{Zs}+/gu, ' ')
      .replace(/’/g, "'")
      .replace(/。/g, '.')
      // German and Swiss invoices write a whole amount as "12,-".
      .replace(/(\d)[.,][-–]{1,2}$/, '$1')
  );
}

function getGroupSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(1_000_000).charAt(1);
}

/** Returns null when the only separator could be a decimal or a group separator. */
function splitAmount(text: string, locale: string): AmountParts | null {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(index);
  const hasDecimalSeparator = index >= 0 && text.indexOf(separator) === index;
  if (!hasDecimalSeparator) {
    return { integer: text, fraction: '' };
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return separator === getGroupSeparator(locale)
      ? { integer: text, fraction: '' }
      : null;
  }
  return { integer: text.slice(0, index), fraction: text.slice(index + 1) };
}

function isWellFormed({ integer, fraction }: AmountParts): boolean {
  const isIntegerValid =
    /^\d*$/.test(integer) ||
    GROUPED_INTEGER.some((pattern) => pattern.test(integer));
  return isIntegerValid && /^\d*$/.test(fraction) && integer + fraction !== '';
}

function toCanonicalAmount(
  { integer, fraction }: AmountParts,
  currency: string
): ParseResult {
  const fractionDigits = getFractionDigits(currency);
  if (fraction.length > fractionDigits) {
    return rejectValue(
      fractionDigits === 0 ? 'amount_no_decimals' : 'amount_too_many_decimals'
    );
  }
  if (!/[1-9]/.test(integer + fraction)) {
    return rejectValue('amount_not_positive');
  }
  const units = integer.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (units.length + fractionDigits > MAX_AMOUNT_DIGITS) {
    return rejectValue('amount_too_large');
  }
  return acceptValue(
    fractionDigits === 0
      ? units
      : `${units}.${fraction.padEnd(fractionDigits, '0')}`
  );
}

/** Reads a positive amount in any common notation, as `1234.50`. */
export function parseAmount(
  text: string,
  currency: string,
  locale: string
): ParseResult {
  if (text.length > MAX_TEXT_LENGTH) {
    return rejectValue('too_long');
  }
  const normalizedText = normalizeAmountText(text, currency);
  if (normalizedText === '') {
    return rejectValue('required');
  }
  if (/^[-−]/.test(normalizedText)) {
    return rejectValue('amount_not_positive');
  }
  const parts = splitAmount(normalizedText, locale);
  if (!parts) {
    return rejectValue('amount_ambiguous');
  }
  return isWellFormed(parts)
    ? toCanonicalAmount(parts, currency)
    : rejectValue('amount_format');
}
