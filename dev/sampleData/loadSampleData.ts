import { getDateInZone } from '../../domain';
import {
  createOrganization,
  setMarketBiometrics,
  setSingleSignOn,
} from '../../functions/src/access/operatorOperations';
import { createAccount } from '../../functions/src/bank/accounts';
import { storeQuotes } from '../../functions/src/bank/rates';
import type { ServerContext } from '../../functions/src/core/context';
import { onboardSsoUser } from '../actors/ssoAccount';
import { DEV_SSO_SETTINGS } from '../environment';
import {
  BIOMETRIC_MARKETS,
  BUSY_ORG_ID,
  SAMPLE_ORGANIZATIONS,
  SAMPLE_RATES,
  SSO_ORG_ID,
  SSO_USER_ID,
  type SampleOrganization,
} from './organizations';
import { createPayments, type SampleClock } from './payments';
import { createPeople, getActor } from './people';
import { importSampleStatements } from './statements';

async function loadOrganization(
  baseContext: ServerContext,
  organization: SampleOrganization
): Promise<void> {
  const { id: orgId, timeZone } = organization.fields;
  const context = { ...baseContext };
  const clock: SampleClock = {
    timeZone,
    setAge(ageMs) {
      context.now = () => Date.now() - ageMs;
    },
  };

  await createOrganization(context, organization.fields);
  const people = await createPeople(context, orgId);
  const accounts = [];
  for (const { name, number, currency } of organization.accounts) {
    accounts.push(
      await createAccount(context, {
        orgId,
        name,
        number,
        currency,
        bankCode: 'COBADEFFXXX',
      })
    );
  }
  const releasedPayments =
    orgId === BUSY_ORG_ID ? await createPayments(people, accounts, clock) : [];
  await importSampleStatements(
    context,
    organization,
    accounts,
    releasedPayments
  );

  if (orgId === SSO_ORG_ID) {
    await setSingleSignOn(context, orgId, DEV_SSO_SETTINGS);
    await onboardSsoUser(
      getActor(people, 'admin'),
      SSO_USER_ID,
      'Astrid Moen',
      ['authorizer', 'releaser']
    );
  }
  // Everyone starts signed out and without biometrics.
  for (const actor of people.values()) {
    await actor.callOperation('removeDevice', { deviceId: actor.device.id });
  }
}

/** Creates everything through the real server operations, with dates relative to now. */
export async function loadSampleData(context: ServerContext): Promise<void> {
  for (const market of BIOMETRIC_MARKETS) {
    await setMarketBiometrics(context, market, true);
  }
  const date = getDateInZone(context.now(), 'UTC');
  await storeQuotes(
    context,
    Object.fromEntries(
      Object.entries(SAMPLE_RATES).map(([currency, rate]) => [
        currency,
        { rate, date },
      ])
    )
  );
  for (const organization of SAMPLE_ORGANIZATIONS) {
    await loadOrganization(context, organization);
  }
}
