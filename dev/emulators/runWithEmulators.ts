import { startEmulators, type EmulatorName } from './startEmulators';

const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs `task` once the emulators are ready, stops them when it ends or the
 * process is interrupted, and exits with the task's exit code.
 */
export async function runWithEmulators(
  names: EmulatorName[],
  task: (interruption: AbortSignal) => Promise<number>,
  configPath: string = 'firebase.json'
): Promise<never> {
  const emulators = await startEmulators(names, configPath);
  const interruption = new AbortController();
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });

  let exitCode: number;
  try {
    exitCode = await Promise.race([
      interrupted,
      emulators.crashed,
      emulators.ready.then(() => task(interruption.signal)),
    ]);
  } finally {
    interruption.abort();
    await emulators.stop();
  }
  process.exit(exitCode);
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
