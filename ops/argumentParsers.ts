import { InvalidArgumentError } from 'commander';
import { countrySpecs } from 'ibantools';
import { resolve } from 'node:path';
import {
  isCurrency,
  MAX_LENGTH,
  normalizeCode,
  parseAccountNumber,
  parseName,
  parseOrgId,
  parseRequiredText,
  parseUserId,
  plainDateSchema,
  RATE_BASE_CURRENCY,
  type Decimal,
  type FieldError,
  type ParseResult,
  type PlainDate,
} from '../domain';
import { isValidRate } from '../functions/src/bank/ecbRates';

const MAX_CLIENT_ID_LENGTH = 255;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const FIELD_ERROR_MESSAGES: Partial<Record<FieldError, string>> = {
  required: 'A value is required.',
  too_long: `It is too long. Limits: name ${MAX_LENGTH.name}, ID ${MAX_LENGTH.identifier}, account number ${MAX_LENGTH.accountNumber}, bank code ${MAX_LENGTH.bankCode} characters.`,
  invalid_characters: 'It contains a control or unsupported character.',
  iban_country: 'It starts with two letters that are not an IBAN country.',
  iban_length: 'The IBAN has the wrong length for its country.',
  iban_format: 'The IBAN has the wrong format for its country.',
  iban_checksum: 'The check digits of the IBAN do not match.',
  bic_format: 'Expected a BIC of 8 or 11 characters.',
  org_id_format:
    'Expected letters a-z and digits, with single hyphens between them.',
  user_id_format:
    'Expected letters a-z and digits, with single dots, hyphens or underscores between them.',
};

export function describeFieldError(error: FieldError): string {
  return FIELD_ERROR_MESSAGES[error] ?? error;
}

function createArgumentParser(
  parseText: (text: string) => ParseResult
): (text: string) => string {
  return (text) => {
    const result = parseText(text);
    if (!result.ok) {
      throw new InvalidArgumentError(describeFieldError(result.error));
    }
    return result.value;
  };
}

function assertArgument(isValid: boolean, message: string): void {
  if (!isValid) {
    throw new InvalidArgumentError(message);
  }
}

export const parseOrgIdArgument = createArgumentParser(parseOrgId);
export const parseUserIdArgument = createArgumentParser(parseUserId);
export const parseNameArgument = createArgumentParser(parseName);
export const parseAccountNumberArgument =
  createArgumentParser(parseAccountNumber);
export const parseClientId = createArgumentParser((text) =>
  parseRequiredText(text, MAX_CLIENT_ID_LENGTH)
);

export function parseCurrency(text: string): string {
  const currency = normalizeCode(text).toUpperCase();
  assertArgument(
    isCurrency(currency),
    'Expected an ISO 4217 currency such as EUR.'
  );
  return currency;
}

export function parseQuotedCurrency(text: string): string {
  const currency = parseCurrency(text);
  assertArgument(
    currency !== RATE_BASE_CURRENCY,
    `${RATE_BASE_CURRENCY} is the base currency; its rate is always 1.`
  );
  return currency;
}

export function parseMarket(text: string): string {
  const market = normalizeCode(text).toUpperCase();
  // `countrySpecs` lists every country, also those without IBANs.
  assertArgument(
    market in countrySpecs,
    'Expected an ISO 3166 country code such as DE or GB.'
  );
  return market;
}

export function parseTimeZone(text: string): string {
  const name = normalizeCode(text);
  const message = 'Expected an IANA time zone such as Europe/Berlin.';
  // Intl also accepts ambiguous abbreviations: it reads BST as Asia/Dhaka.
  assertArgument(name.includes('/') || name.toUpperCase() === 'UTC', message);
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions()
      .timeZone;
  } catch {
    throw new InvalidArgumentError(message);
  }
}

export function parseDate(text: string): PlainDate {
  const date = normalizeCode(text);
  assertArgument(
    plainDateSchema.safeParse(date).success,
    'Expected a date as yyyy-mm-dd.'
  );
  return date;
}

export function parseRate(text: string): Decimal {
  const rate = normalizeCode(text).replace(',', '.');
  assertArgument(
    isValidRate(rate),
    'Expected a positive number without thousands separators, such as 48.25.'
  );
  assertArgument(
    !/^[1-9]\d{0,2}\.\d{3}$/.test(rate),
    `The separator is ambiguous; write ${rate.replace('.', '')} or ${rate}0.`
  );
  return rate;
}

export function parseSwitch(text: string): boolean {
  const state = normalizeCode(text).toLowerCase();
  assertArgument(state === 'on' || state === 'off', 'Expected on or off.');
  return state === 'on';
}

export function parseCount(text: string): number {
  const count = normalizeCode(text);
  assertArgument(
    /^[1-9]\d{0,3}$/.test(count),
    'Expected an integer from 1 to 9999.'
  );
  return Number(count);
}

export function parseMessageId(text: string): string {
  const messageId = normalizeCode(text).toLowerCase();
  assertArgument(
    /^[0-9a-f]{32}$/.test(messageId),
    'Expected 32 hexadecimal characters, as "payments list" prints them.'
  );
  return messageId;
}

export function parseProviderId(text: string): string {
  const providerId = normalizeCode(text);
  assertArgument(
    /^oidc\.[\w.-]{1,100}$/.test(providerId),
    'Expected a Firebase OIDC provider ID such as oidc.acme.'
  );
  return providerId;
}

/** Returns the URL as typed, because an issuer is compared character by character. */
export function parseSecureUrl(text: string): string {
  const address = normalizeCode(text);
  const message = 'Expected an https:// URL.';
  assertArgument(
    /^https?:\/\/\S+$/.test(address) && URL.canParse(address),
    message
  );
  const { protocol, hostname } = new URL(address);
  assertArgument(
    protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname),
    message
  );
  return address;
}

/** npm runs scripts in the package root, and passes the caller's directory as `INIT_CWD`. */
export function parsePath(text: string): string {
  return resolve(process.env.INIT_CWD ?? '', text);
}
