import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { DEMO_PROJECT_ID, HOST, PORTS } from '../environment';
import { requireFreePort, requireProgram } from './prerequisites';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

export interface Emulators {
  ready: Promise<void>;
  /** Rejects when the emulators exit. */
  crashed: Promise<never>;
  stop(): Promise<void>;
}

const LOG_FILE = 'emulators.log';

/** Points the Admin SDK at the emulators, in this process and its children. */
const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: DEMO_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

export async function startEmulators(
  names: EmulatorName[]
): Promise<Emulators> {
  requireProgram('firebase', 'The Firebase CLI');
  requireProgram('java', 'Java 17 or later');
  for (const name of names) {
    await requireFreePort(PORTS[name], `${name} emulator`);
  }

  const cliArguments = [
    'emulators:start',
    '--only',
    names.join(),
    '--project',
    DEMO_PROJECT_ID,
  ];
  if (names.includes('functions')) {
    await requireFreePort(PORTS.functionsInspector, 'functions inspector');
    execFileSync(
      'npm',
      ['run', '--silent', 'bundle', '--workspace', 'functions'],
      { stdio: 'inherit' }
    );
    // Without this flag the emulator starts a process per function and concurrent call.
    cliArguments.push('--inspect-functions', String(PORTS.functionsInspector));
  }

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  // Detached, so that Ctrl-C reaches the CLI once: a second SIGINT makes it orphan Java.
  const cli = spawn('firebase', cliArguments, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(LOG_FILE);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  const exited = once(cli, 'exit');
  const ready = new Promise<void>((resolve) => {
    createInterface(cli.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });
  const crashed = exited.then(() => {
    throw new Error(`The emulators stopped; see ${LOG_FILE}.`);
  });

  async function stop(): Promise<void> {
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
    await exited;
  }

  return { ready, crashed, stop };
}
