import type { PlainDate } from '../dates';
import type { FieldError } from '../errors';
import {
  isIban,
  parseAccountNumber,
  parseBankCode,
} from '../input/accountNumber';
import { parseAmount } from '../input/amount';
import { documentIdSchema, plainDateSchema } from '../input/fieldSchemas';
import { acceptValue, rejectValue, type ParseResult } from '../input/result';
import { parseName, parseOptionalText } from '../input/text';
import { MAX_LENGTH } from '../limits';
import { isCurrency } from '../money/currencies';
import type { PaymentFields } from '../records/payment';

type FieldName = keyof PaymentFields;

export type PaymentFieldErrors = Partial<Record<FieldName, FieldError>>;

export type PaymentValidation =
  | { ok: true; value: PaymentFields }
  | { ok: false; errors: PaymentFieldErrors };

const FIELD_NAMES: readonly FieldName[] = [
  'debitAccountId',
  'beneficiaryName',
  'beneficiaryAccount',
  'bankCode',
  'amount',
  'currency',
  'valueDate',
  'reference',
];

function parseValueDate(text: string, today: PlainDate): ParseResult {
  if (!plainDateSchema.safeParse(text).success) {
    return rejectValue('date_format');
  }
  return text < today ? rejectValue('date_in_past') : acceptValue(text);
}

function parseFields(
  entry: PaymentFields,
  today: PlainDate,
  locale: string
): Record<FieldName, ParseResult> {
  const account = parseAccountNumber(entry.beneficiaryAccount);
  const hasIban = account.ok
    ? isIban(account.value)
    : account.error.startsWith('iban_');
  return {
    debitAccountId: documentIdSchema.safeParse(entry.debitAccountId).success
      ? acceptValue(entry.debitAccountId)
      : rejectValue('required'),
    beneficiaryName: parseName(entry.beneficiaryName),
    beneficiaryAccount: account,
    bankCode: parseBankCode(entry.bankCode, hasIban),
    amount: parseAmount(entry.amount, entry.currency, locale),
    currency: isCurrency(entry.currency)
      ? acceptValue(entry.currency)
      : rejectValue('currency_unknown'),
    valueDate: parseValueDate(entry.valueDate, today),
    reference: parseOptionalText(entry.reference, MAX_LENGTH.reference),
  };
}

/** Turns typed text into canonical fields. The form and the server both call it. */
export function validatePaymentFields(
  entry: PaymentFields,
  today: PlainDate,
  locale: string
): PaymentValidation {
  const results = parseFields(entry, today, locale);
  const value = pickPaymentFields(entry);
  const errors: PaymentFieldErrors = {};
  for (const name of FIELD_NAMES) {
    const result = results[name];
    if (result.ok) {
      value[name] = result.value;
    } else {
      errors[name] = result.error;
    }
  }
  return Object.keys(errors).length > 0
    ? { ok: false, errors }
    : { ok: true, value };
}

export function pickPaymentFields(source: PaymentFields): PaymentFields {
  return {
    debitAccountId: source.debitAccountId,
    beneficiaryName: source.beneficiaryName,
    beneficiaryAccount: source.beneficiaryAccount,
    bankCode: source.bankCode,
    amount: source.amount,
    currency: source.currency,
    valueDate: source.valueDate,
    reference: source.reference,
  };
}

export function haveEqualFields(
  left: PaymentFields,
  right: PaymentFields
): boolean {
  return FIELD_NAMES.every((name) => left[name] === right[name]);
}
