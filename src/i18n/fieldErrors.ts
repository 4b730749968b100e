import type { TFunction } from 'i18next';
import {
  MAX_AMOUNT_DIGITS,
  MAX_LENGTH,
  MIN_PASSWORD_LENGTH,
  type FieldError,
} from '../../domain';

const FIXED_LIMITS: Partial<Record<FieldError, number>> = {
  amount_too_large: MAX_AMOUNT_DIGITS,
  password_too_short: MIN_PASSWORD_LENGTH,
};

export function describeFieldError(
  t: TFunction,
  error: FieldError,
  characterLimit: number = MAX_LENGTH.identifier
): string {
  return t(`fieldErrors.${error}`, {
    limit: FIXED_LIMITS[error] ?? characterLimit,
  });
}
