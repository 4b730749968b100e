export type FieldError =
  | 'required'
  | 'too_long'
  | 'invalid_characters'
  | 'amount_format'
  | 'amount_ambiguous'
  | 'amount_not_positive'
  | 'amount_too_many_decimals'
  | 'amount_no_decimals'
  | 'amount_too_large'
  | 'iban_country'
  | 'iban_length'
  | 'iban_format'
  | 'iban_checksum'
  | 'bic_format'
  | 'currency_unknown'
  | 'date_format'
  | 'date_in_past'
  | 'org_id_format'
  | 'user_id_format'
  | 'password_too_short'
  | 'roles_empty';

/** Why a user may not take an action on a payment. */
export type PaymentDenial =
  | 'not_entitled'
  | 'not_found'
  | 'missing_role'
  | 'wrong_state'
  | 'not_creator'
  | 'own_payment'
  | 'already_authorized'
  | 'authorizer_cannot_release';

export type ErrorCode =
  | PaymentDenial
  | 'version_conflict'
  | 'typed_amount_required'
  | 'typed_amount_mismatch'
  | 'account_not_found'
  | 'value_date_in_past'
  | 'invalid_input'
  | 'rate_limited'
  | 'session_ended'
  | 'request_id_reused'
  | 'request_not_applied'
  | 'proof_required'
  | 'proof_invalid'
  | 'proof_spent'
  | 'biometrics_not_allowed'
  | 'biometric_key_invalid'
  | 'access_request_refused'
  | 'activation_failed'
  | 'user_id_taken'
  | 'already_decided'
  | 'user_changed'
  | 'own_entitlement'
  | 'server_busy'
  // The codes below originate in the app.
  | 'invalid_credentials'
  | 'wrong_password'
  | 'unreachable'
  | 'outcome_unknown'
  | 'sso_cancelled'
  | 'sso_failed'
  | 'biometric_cancelled'
  | 'biometric_mismatch'
  | 'biometrics_blocked'
  | 'biometrics_unavailable'
  | 'unexpected';

/** A refusal that the app can put into words. `message` is for logs and operators. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
