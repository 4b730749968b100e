import { z } from 'zod/v3';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { isCurrency } from '../money/currencies';
import { ROLES } from '../records/user';
import { parseActivationCode, parseOrgId, parseUserId } from './identifiers';
import type { ParseResult } from './result';
import { parseName, parseReason } from './text';

// Forms and callables share these. A message that a user can trigger is a `FieldError`.

// A signed request is stored as sent, so padding counts toward the document size limit.
const MAX_UNTRIMMED_LENGTH = 4000;

function createTextSchema(
  parseText: (text: string) => ParseResult
): z.ZodEffects<z.ZodString, string, string> {
  return z
    .string()
    .max(MAX_UNTRIMMED_LENGTH, 'too_long')
    .transform((text, context) => {
      const result = parseText(text);
      if (result.ok) {
        return result.value;
      }
      context.addIssue({ code: 'custom', message: result.error });
      return z.NEVER;
    });
}

export const orgIdSchema = createTextSchema(parseOrgId);
export const userIdSchema = createTextSchema(parseUserId);
export const nameSchema = createTextSchema(parseName);
export const reasonSchema = createTextSchema(parseReason);
export const activationCodeSchema = createTextSchema(parseActivationCode);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_LENGTH.password, 'too_long');

/** Deduplicates, and sorts in the order of `ROLES`. */
export const rolesSchema = z
  .array(z.enum(ROLES))
  .max(ROLES.length)
  .transform((roles) => ROLES.filter((role) => roles.includes(role)));

export const nonEmptyRolesSchema = rolesSchema.refine(
  (roles) => roles.length > 0,
  'roles_empty'
);

/** Safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const currencySchema = z.string().refine(isCurrency, 'currency_unknown');
export const plainDateSchema = z.string().date('date_format');
