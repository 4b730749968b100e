import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Runs the operator's command line against the emulator database of `context`. */
export async function runOps(context, commandArguments, environment = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'ops/main.ts', ...commandArguments],
    {
      env: {
        ...process.env,
        ...environment,
        GCLOUD_PROJECT: context.db.projectId,
      },
    }
  );
  const [stdout, stderr, [exitCode, signal]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode, signal };
}
