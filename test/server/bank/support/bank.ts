import { createOrganization } from '../../../../functions/src/access/operatorOperations';
import { createAccount } from '../../../../functions/src/bank/accounts';
import { importStatements } from '../../../../functions/src/bank/importStatements';
import { getCollections } from '../../../../functions/src/core/collections';
import { runTransaction } from '../../../../functions/src/core/transaction';
import { writeInstruction } from '../../../../functions/src/payments/instructions';
import { readDocuments } from '../../../support/documents';
import { createIsolatedContext } from '../../../support/isolatedContext';
import { ACCOUNT_NUMBER } from '../../../unit/ops/support/camtBuilder';
import { buildInstruction } from '../../../unit/ops/support/instructions';

export const DATE = '2026-03-31';
export const ORGANIZATION = {
  id: 'acme',
  name: 'Acme GmbH',
  market: 'DE',
  reportingCurrency: 'EUR',
  timeZone: 'Europe/Berlin',
};
export const NO_BALANCES = { ledgerBalance: null, availableBalance: null };

export function buildStatement(overrides = {}) {
  return {
    account: ACCOUNT_NUMBER,
    currency: 'EUR',
    ledgerBalance: '1000.00',
    availableBalance: '900.00',
    balanceTime: DATE,
    movements: [],
    ...overrides,
  };
}

export function buildMovement(amount, overrides = {}) {
  return { time: DATE, amount, description: 'Transfer', ...overrides };
}

/** Runs the last step of a release, without the approvals before it. */
export async function writeInstructions(context, organization, payments) {
  await runTransaction(context, async (transaction) => {
    for (const payment of payments) {
      await writeInstruction({ transaction, organization }, payment);
    }
  });
}

/** An empty database with one organization and one account. */
export async function createBank(organizationOverrides = {}) {
  const context = createIsolatedContext();
  const collections = getCollections(context.db);
  const organization = { ...ORGANIZATION, ...organizationOverrides };
  const addAccount = (overrides = {}) =>
    createAccount(context, {
      orgId: organization.id,
      name: 'Operating',
      number: ACCOUNT_NUMBER,
      bankCode: '',
      currency: 'EUR',
      ...overrides,
    });
  await createOrganization(context, organization);
  const account = await addAccount();
  let paymentCount = 0;

  return {
    context,
    collections,
    account,
    addAccount,

    async importStatement(overrides, onProgress) {
      const [result] = await importStatements(
        context,
        [buildStatement(overrides)],
        onProgress
      );
      return result;
    },

    /** Returns the IDs of `count` new payments of 500 EUR. */
    async releasePayments(count, overrides = {}) {
      const payments = Array.from({ length: count }, () =>
        buildInstruction(++paymentCount, {
          debitAccountId: account.id,
          updatedBy: 'releaser',
          ...overrides,
        })
      );
      await writeInstructions(context, organization, payments);
      return payments.map(({ id }) => id);
    },

    async readAccount() {
      return (await collections.accounts.doc(account.id).get()).data();
    },

    async readInstruction(paymentId) {
      return (await collections.instructions.doc(paymentId).get()).data();
    },

    readMovements: () =>
      readDocuments(
        collections.getMovements(account.id).orderBy('time').orderBy('sequence')
      ),
  };
}
