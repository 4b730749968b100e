import { randomBytes } from 'node:crypto';
import { composeIBAN } from 'ibantools';
import { onboardAdministrator, onboardUser } from '../../dev/actors/onboarding';
import { createDirectTransport } from '../../dev/actors/transports';
import { getEmulatorContext } from '../../dev/emulators/serverContext';
import { getDateInZone } from '../../domain';
import {
  createOrganization,
  setMarketBiometrics,
} from '../../functions/src/access/operatorOperations';
import { createAccount } from '../../functions/src/bank/accounts';
import { importStatements } from '../../functions/src/bank/importStatements';
import { getCollections } from '../../functions/src/core/collections';
import { readDocuments } from './documents';

export const PASSWORD = 'correct-horse-battery';
export const TIME_ZONE = 'Europe/Berlin';
export const BIOMETRIC_MARKET = 'DE';

/** A valid IBAN that differs for each `index`. */
export function buildIban(index) {
  return composeIBAN({
    countryCode: 'DE',
    bban: `37040044${String(index).padStart(10, '0')}`,
  });
}

/** Skips a redundant write, which would wait for every transaction that reads the flag. */
async function enableBiometricMarket(context) {
  const settings = await getCollections(context.db).marketSettings.get();
  if (!settings.get(`biometrics.${BIOMETRIC_MARKET}`)) {
    await setMarketBiometrics(context, BIOMETRIC_MARKET, true);
  }
}

/**
 * Creates an organization of its own for one test, through the real operations.
 * `members` maps user IDs to roles; each becomes a signed-in Actor on the result.
 */
export async function createTeam(members = {}, options = {}) {
  const {
    context = getEmulatorContext(),
    transport = createDirectTransport(context),
    market = BIOMETRIC_MARKET,
    hasAccount = true,
  } = options;
  const orgId = `org-${randomBytes(5).toString('hex')}`;
  const buildLogin = (userId) => ({ orgId, userId, password: PASSWORD });

  await enableBiometricMarket(context);
  await createOrganization(context, {
    id: orgId,
    name: 'Test Company',
    market,
    reportingCurrency: 'EUR',
    timeZone: TIME_ZONE,
  });
  const admin = await onboardAdministrator(
    context,
    transport,
    buildLogin('admin'),
    'Name of admin'
  );

  let payeeCount = 0;
  const team = {
    orgId,
    context,
    collections: getCollections(context.db),
    admin,
    account: null,
    buildLogin,
    addMember: (userId, roles) =>
      onboardUser(admin, buildLogin(userId), `Name of ${userId}`, roles),

    async addAccount({
      name = 'Operating',
      currency = 'EUR',
      balance = '2000000.00',
      movements = [],
    } = {}) {
      const number = String(randomBytes(6).readUIntBE(0, 6));
      const account = await createAccount(context, {
        orgId,
        name,
        number,
        bankCode: 'COBADEFFXXX',
        currency,
      });
      await importStatements(context, [
        {
          account: number,
          currency,
          ledgerBalance: balance,
          availableBalance: balance,
          balanceTime: context.now(),
          movements,
        },
      ]);
      return account;
    },

    /** Valid fields with a new payee each time, so that no risk signal links two payments. */
    buildFields(overrides = {}) {
      payeeCount += 1;
      return {
        debitAccountId: team.account.id,
        beneficiaryName: `Supplier ${payeeCount}`,
        beneficiaryAccount: buildIban(payeeCount),
        bankCode: 'COBADEFFXXX',
        amount: '500.00',
        currency: 'EUR',
        valueDate: getDateInZone(context.now(), TIME_ZONE),
        reference: `REF-${payeeCount}`,
        ...overrides,
      };
    },

    async readPayment(paymentId) {
      return (await team.collections.payments.doc(paymentId).get()).data();
    },

    async readUser(uid) {
      return (await team.collections.users.doc(uid).get()).data();
    },

    readTrail: (paymentId) =>
      readDocuments(
        team.collections.getApprovals(paymentId).orderBy('version')
      ),
  };

  team.account = hasAccount ? await team.addAccount() : null;
  for (const [userId, roles] of Object.entries(members)) {
    team[userId] = await team.addMember(userId, roles);
  }
  return team;
}
