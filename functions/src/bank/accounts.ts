import { AppError, type Account } from '../../../domain';
import { readOrganization } from '../access/organizations';
import type { ServerContext } from '../core/context';
import { generateId } from '../core/crypto';
import { runTransaction } from '../core/transaction';
import { getBankCollections } from './collections';

export type AccountFields = Pick<
  Account,
  'orgId' | 'name' | 'number' | 'bankCode' | 'currency'
>;

/** Statements identify an account by number and currency, so that pair is unique across organizations. */
export function createAccount(
  context: ServerContext,
  { orgId, name, number, bankCode, currency }: AccountFields
): Promise<Account> {
  const stateRef = getBankCollections(context.db).getImportStateRef(
    number,
    currency
  );
  return runTransaction(context, async (transaction) => {
    await readOrganization(transaction, orgId);
    if (await transaction.read(stateRef)) {
      throw new AppError(
        'invalid_input',
        `An account with number=${number} and currency=${currency} already exists`
      );
    }
    const account: Account = {
      id: generateId(),
      orgId,
      name,
      number,
      bankCode,
      currency,
      ledgerBalance: null,
      availableBalance: null,
      unbookedDebits: {},
      updatedAt: null,
    };
    transaction.set(transaction.collections.accounts.doc(account.id), account);
    transaction.set(stateRef, {
      accountId: account.id,
      revision: 0,
      balanceSortKey: [],
      statementHashes: [],
      deferredDebits: {},
      deferredUntil: 0,
    });
    return account;
  });
}
