import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { HOST } from '../environment';

export function requireProgram(command: string, description: string): void {
  if (spawnSync(command, ['--version']).status !== 0) {
    throw new Error(
      `${description} is required, but "${command}" does not run from PATH.`
    );
  }
}

export function requireFreePort(port: number, purpose: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', () =>
      reject(new Error(`Port ${port} (${purpose}) is already in use.`))
    );
    server.listen(port, HOST, () => server.close(() => resolve()));
  });
}
