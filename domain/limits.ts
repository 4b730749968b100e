export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_LENGTH = {
  name: 140,
  accountNumber: 34,
  bankCode: 15,
  reference: 35,
  reason: 500,
  identifier: 40,
  password: 128,
} as const;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_AMOUNT_DIGITS = 15;
export const MAX_BATCH_SIZE = 50;

export const SESSION_DURATION_MS = 8 * HOUR_MS;
export const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
export const MAX_FAILED_ATTEMPTS = 5;
