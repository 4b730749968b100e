import Big from 'big.js';
import { z } from 'zod/v3';
import {
  AppError,
  getFractionDigits,
  plainDateSchema,
  toDecimal,
  type Decimal,
} from '../../domain';
import {
  findElements,
  findText,
  requireText,
  type XmlElement,
} from '../../functions/src/bank/xml';

const UNSIGNED_DECIMAL = /^\+?(\d{1,18}(\.\d{0,18})?|\.\d{1,18})$/;
const DATE_WITH_OFFSET = /^(\d{4}-\d\d-\d\d)(Z|[+-]\d\d:\d\d)$/;
const timeSchema = z.union([
  plainDateSchema,
  z.string().datetime({ local: true, offset: true }),
]);

/** Maps `elements`, and prefixes an error's message with `label` and the element's position. */
export function readElements<T>(
  elements: XmlElement[],
  label: string,
  readElement: (element: XmlElement) => T
): T[] {
  return elements.map((element, index) => {
    try {
      return readElement(element);
    } catch (error) {
      throw error instanceof AppError
        ? new AppError(error.code, `${label} ${index + 1}: ${error.message}`)
        : error;
    }
  });
}

export function findAmountCurrency(parent: XmlElement): string | undefined {
  return findElements(parent, 'Amt')[0]?.attributes.Ccy?.trim().toUpperCase();
}

export function isDebit(parent: XmlElement): boolean {
  const indicator = requireText(parent, 'CdtDbtInd').toUpperCase();
  if (indicator !== 'DBIT' && indicator !== 'CRDT') {
    throw new AppError(
      'invalid_input',
      `CdtDbtInd "${indicator}" is neither CRDT nor DBIT`
    );
  }
  return indicator === 'DBIT';
}

/** `CdtDbtInd` gives the sign of a reversal too, so `RvslInd` does not invert it. */
export function readSignedAmount(
  parent: XmlElement,
  currency: string
): Decimal {
  const text = requireText(parent, 'Amt');
  if (!UNSIGNED_DECIMAL.test(text)) {
    throw new AppError(
      'invalid_input',
      `Amt "${text}" is not an unsigned decimal such as 1234.50`
    );
  }
  const amountCurrency = findAmountCurrency(parent) ?? currency;
  if (amountCurrency !== currency) {
    throw new AppError(
      'invalid_input',
      `Amt is in ${amountCurrency}, but the account is in ${currency}`
    );
  }
  const value = Big(text.replace('+', '')).times(isDebit(parent) ? -1 : 1);
  const amount = toDecimal(value, currency);
  if (!value.eq(amount)) {
    throw new AppError(
      'invalid_input',
      `Amt "${text}" has more than the ${getFractionDigits(currency)} decimals supported for ${currency}`
    );
  }
  return amount;
}

function parseTime(text: string): string {
  // xs:date allows an offset, which does not change the day that the bank means.
  const time = text.replace(DATE_WITH_OFFSET, '$1');
  if (!timeSchema.safeParse(time).success || Number.isNaN(Date.parse(time))) {
    throw new AppError(
      'invalid_input',
      `"${text}" is not an ISO 8601 date or time such as 2026-03-31 or 2026-03-31T14:30:00`
    );
  }
  return time;
}

export function findTime(
  parent: XmlElement,
  ...paths: string[]
): string | undefined {
  const text = findText(parent, ...paths);
  return text === undefined ? undefined : parseTime(text);
}

export function requireTime(parent: XmlElement, ...paths: string[]): string {
  return parseTime(requireText(parent, ...paths));
}

export function findInteger(
  parent: XmlElement,
  ...paths: string[]
): number | undefined {
  const text = findText(parent, ...paths);
  if (text === undefined) {
    return undefined;
  }
  if (!/^\d{1,18}$/.test(text)) {
    throw new AppError(
      'invalid_input',
      `${paths.join(' or ')} "${text}" is not an integer`
    );
  }
  return Number(text);
}
