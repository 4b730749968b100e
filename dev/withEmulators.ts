// Usage: withEmulators.ts <emulator,...> <command> [argument...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { exitWithError, runWithEmulators } from './emulators/runWithEmulators';
import type { EmulatorName } from './emulators/startEmulators';

const [names = '', command = '', ...commandArguments] = process.argv.slice(2);

async function runCommand(signal: AbortSignal): Promise<number> {
  const [exitCode] = await once(
    spawn(command, commandArguments, { stdio: 'inherit', signal }),
    'exit'
  );
  return exitCode ?? 1;
}

runWithEmulators(names.split(',') as EmulatorName[], runCommand).catch(
  exitWithError
);
