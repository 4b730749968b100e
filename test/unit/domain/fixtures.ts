import fc from 'fast-check';
import { NO_RISK } from '../../../domain';
import { PROPERTY_SEED } from '../../support/arbitraries';

export const IBAN = 'DE89370400440532013000';

export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), {
    seed: PROPERTY_SEED,
    numRuns: 300,
  });
}

export function buildPayment(overrides = {}) {
  return {
    ...NO_RISK,
    orgId: 'acme',
    status: 'pending_authorization',
    createdBy: 'creator',
    authorizedBy: [],
    requiredAuthorizations: 1,
    version: 1,
    ...overrides,
  };
}

export function buildRoster(overrides = {}) {
  return {
    authorizers: [],
    releasers: [],
    administrators: [],
    suspended: [],
    ...overrides,
  };
}

/** The quotes are from Friday, 2 January 2026, except for JPY. */
export const RATES = {
  quotes: {
    USD: { rate: '1.25', date: '2026-01-02' },
    GBP: { rate: '0.8', date: '2026-01-02' },
    JPY: { rate: '160', date: '2025-12-30' },
  },
};
