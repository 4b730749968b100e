import { startIdentityProvider } from '../../../dev/identityProvider';
import { startPreviewServer } from './previewServer';
import { storeTestRates } from './rates';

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
