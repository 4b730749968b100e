import type { FieldError } from '../errors';
import { MAX_LENGTH } from '../limits';
import { rejectValue, type ParseResult } from './result';
import { normalizeCode, parseRequiredText } from './text';

// Both IDs become parts of the account's email address.
const ORG_ID = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const USER_ID = /^[a-z0-9]+([._-][a-z0-9]+)*$/;

function parseIdentifier(
  text: string,
  pattern: RegExp,
  formatError: FieldError
): ParseResult {
  // A Turkish keyboard capitalizes "i" as "İ".
  const identifier = normalizeCode(text).replace(/İ/g, 'i').toLowerCase();
  const result = parseRequiredText(identifier, MAX_LENGTH.identifier);
  return result.ok && !pattern.test(result.value)
    ? rejectValue(formatError)
    : result;
}

export function parseOrgId(text: string): ParseResult {
  return parseIdentifier(text, ORG_ID, 'org_id_format');
}

export function parseUserId(text: string): ParseResult {
  return parseIdentifier(text, USER_ID, 'user_id_format');
}

/** Activation codes are Crockford base32, which reads O as 0, and I and L as 1. */
export function parseActivationCode(text: string): ParseResult {
  const code = normalizeCode(text)
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return parseRequiredText(code, MAX_LENGTH.identifier);
}
