export const MESSAGE = {
  id: 'ab'.repeat(16),
  createdAt: Date.parse('2026-03-31T22:30:00Z'),
};

export function buildPaymentId(index) {
  return index.toString(16).padStart(32, '0');
}

export function buildInstruction(index, overrides = {}) {
  return {
    id: buildPaymentId(index),
    orgId: 'acme',
    debtorName: 'Acme GmbH',
    debitAccountId: 'operating',
    debitAccountNumber: 'DE02120300000000202051',
    debitBankCode: 'BYLADEM1001',
    debitCurrency: 'EUR',
    beneficiaryName: `Supplier ${index}`,
    beneficiaryAccount: 'DE02500105170137075030',
    bankCode: 'INGDDEFF',
    amount: '500.00',
    currency: 'EUR',
    valueDate: '2026-04-01',
    executionDate: '2026-04-01',
    reference: `INV-${index}`,
    releasedBy: 'releaser',
    releasedAt: index,
    messageId: null,
    bookedAt: null,
    ...overrides,
  };
}
