import { readDocuments } from '../../support/documents';
import {
  createPendingPayment,
  createReleasedPayment,
} from '../../support/payments';

export async function createPendingPayments(
  team,
  paymentCount,
  getOverrides = () => ({})
) {
  const payments = [];
  for (let index = 0; index < paymentCount; index += 1) {
    payments.push(await createPendingPayment(team, getOverrides(index)));
  }
  return payments;
}

/** A pending payment to a name paid before, with another account. */
export async function createFlaggedPayment(team, overrides = {}) {
  const { beneficiaryName = 'Halden Freight' } = overrides;
  await createReleasedPayment(team, { beneficiaryName });
  return createPendingPayment(team, {
    beneficiaryName,
    amount: '4820.50',
    reference: 'FLAGGED',
    ...overrides,
  });
}

export function readPayments({ collections, orgId }) {
  return readDocuments(collections.payments.where('orgId', '==', orgId));
}

export async function countByStatus(team, status) {
  return (await readPayments(team)).filter(
    (payment) => payment.status === status
  ).length;
}
