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
// In a short run, the optimizing compiler and parallel collector cost more CPU than they save.
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** Points the Admin SDK at the emulators, in this process and its children. */
const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: DEMO_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

/**
 * Otherwise the emulator starts a process for each concurrent call. The single
 * process of `--inspect-functions` starts faster, but under load it hands about
 * one call in 1,000 to the wrong function (Firebase CLI 14.27).
 */
const SEQUENTIAL_FUNCTIONS = { FUNCTIONS_EMULATOR_PARALLEL: '1' };

export async function startEmulators(
  names: EmulatorName[],
  configPath: string
): Promise<Emulators> {
  requireProgram('firebase', 'The Firebase CLI');
  requireProgram('java', 'Java 17 or later');
  for (const name of names) {
    await requireFreePort(PORTS[name], `${name} emulator`);
  }

  const cliArguments = [
    'emulators:start',
    '--config',
    configPath,
    '--only',
    names.join(),
    '--project',
    DEMO_PROJECT_ID,
  ];
  if (names.includes('functions')) {
    execFileSync(
      'npm',
      ['run', '--silent', 'bundle', '--workspace', 'functions'],
      { stdio: 'inherit' }
    );
  }

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  // Detached, so that Ctrl-C reaches the CLI once: a second SIGINT makes it orphan Java.
  const cli = spawn('firebase', cliArguments, {
    detached: true,
    env: { JAVA_TOOL_OPTIONS, ...process.env, ...SEQUENTIAL_FUNCTIONS },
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
