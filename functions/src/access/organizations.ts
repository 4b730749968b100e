import { AppError, type Organization } from '../../../domain';
import type { BufferedTransaction } from '../core/transaction';

export async function readOrganization(
  transaction: BufferedTransaction,
  orgId: string
): Promise<Organization> {
  const organization = await transaction.read(
    transaction.collections.organizations.doc(orgId)
  );
  if (!organization) {
    throw new AppError('not_found', `No organization has orgId=${orgId}`);
  }
  return organization;
}
