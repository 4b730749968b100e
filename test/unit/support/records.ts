export const TODAY = '2027-01-08';

export function buildUser(overrides = {}) {
  return {
    id: 'me',
    orgId: 'acme',
    userId: 'me',
    status: 'active',
    roles: ['authorizer', 'releaser'],
    notificationsEnabled: true,
    ...overrides,
  };
}

export function buildPayment(overrides = {}) {
  return {
    id: 'payment',
    orgId: 'acme',
    status: 'pending_authorization',
    beneficiaryName: 'Brisa Packaging',
    beneficiaryAccount: 'DE89370400440532013000',
    amount: '12480.50',
    currency: 'EUR',
    valueDate: TODAY,
    reference: 'INV-2041',
    createdBy: 'initiator',
    authorizedBy: [],
    requiredAuthorizations: 1,
    riskSignals: [],
    version: 1,
    createdAt: 0,
    ...overrides,
  };
}
