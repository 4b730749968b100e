import { once } from 'node:events';
import { createServer } from 'vite';
import { httpTransport } from './actors/transports';
import { createViteConfig } from './browser/viteConfig';
import { requireFreePort } from './emulators/prerequisites';
import { exitWithError, runWithEmulators } from './emulators/runWithEmulators';
import { getEmulatorContext } from './emulators/serverContext';
import { PORTS, PREVIEW_URL } from './environment';
import logins from './logins.json';
import { loadSampleData } from './sampleData/loadSampleData';
import { SAMPLE_ORGANIZATIONS } from './sampleData/organizations';
import { startStandInBank } from './standInBank';

const CORE_OPERATIONS = [
  'getSignInOptions',
  'openSession',
  'enrollDevice',
  'savePayment',
  'decidePayments',
] as const;

/** Each function's first call starts a process. An empty input is refused, and changes nothing. */
async function warmFunctions(): Promise<void> {
  await Promise.allSettled(
    CORE_OPERATIONS.map((name) => httpTransport(name, {}))
  );
}

function printLogins(): void {
  for (const { fields, description } of SAMPLE_ORGANIZATIONS) {
    console.log(`\nOrganization ID "${fields.id}": ${description}`);
    for (const { userId, password, roles, status } of logins.filter(
      ({ orgId }) => orgId === fields.id
    )) {
      const access =
        status === 'active' ? roles.join(', ') || 'no role' : status;
      console.log(`  ${userId.padEnd(13)} ${password}   ${access}`);
    }
  }
}

/** Resolves once the app and its libraries have been compiled. */
async function startPreview(): Promise<void> {
  const preview = await createServer(createViteConfig('development'));
  await preview.listen();
  await preview.warmupRequest('/index.tsx');
  await preview.waitForRequestsIdle();
}

async function startBackend(): Promise<void> {
  const context = getEmulatorContext();
  // Imported late, because the library prints a notice that would bury a start-up error.
  const { startIdentityProvider } = await import('./identityProvider');
  await Promise.all([
    startIdentityProvider(),
    loadSampleData(context),
    warmFunctions(),
  ]);
  startStandInBank(context);
}

async function startDevelopment(): Promise<void> {
  await requireFreePort(PORTS.preview, 'app preview');
  await requireFreePort(PORTS.identityProvider, 'identity provider');
  // Compiles while the emulators start.
  const previewReady = startPreview();
  await runWithEmulators(
    ['auth', 'firestore', 'functions'],
    async (interruption) => {
      await Promise.all([previewReady, startBackend()]);
      printLogins();
      console.log(`\nCountersign is ready at ${PREVIEW_URL} (Ctrl-C stops it)`);
      await once(interruption, 'abort');
      return 0;
    }
  );
}

startDevelopment().catch(exitWithError);
