import { getEmulatorContext } from '../../../dev/emulators/serverContext';
import { startIdentityProvider } from '../../../dev/identityProvider';
import { getDateInZone } from '../../../domain';
import { storeQuotes } from '../../../functions/src/bank/rates';
import { startPreviewServer } from './previewServer';

/** All organizations share the rates. CHF is stale, and UAH is missing. */
function storeTestRates() {
  const date = getDateInZone(Date.now(), 'UTC');
  return storeQuotes(getEmulatorContext(), {
    GBP: { rate: '0.8', date },
    JPY: { rate: '160', date },
    USD: { rate: '1.25', date },
    CHF: { rate: '1', date: '2020-01-02' },
  });
}

/** Resolves to the teardown. */
export default async function runGlobalSetup() {
  const [previewServer, identityProvider] = await Promise.all([
    startPreviewServer(),
    startIdentityProvider(),
    storeTestRates(),
  ]);
  return async () => {
    identityProvider.close();
    await previewServer.close();
  };
}
