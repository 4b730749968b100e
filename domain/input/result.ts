import type { FieldError } from '../errors';

export type ParseResult =
  { ok: true; value: string } | { ok: false; error: FieldError };

export function acceptValue(value: string): ParseResult {
  return { ok: true, value };
}

export function rejectValue(error: FieldError): ParseResult {
  return { ok: false, error };
}
