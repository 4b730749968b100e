import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { access, constants, mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { AppError } from '../domain';

const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export async function readInputFile(path: string): Promise<Uint8Array> {
  // `end` is inclusive, so this reads at most one byte over the limit, also from a pipe.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES) {
    throw new AppError(
      'invalid_input',
      `${path} is larger than the limit of ${MAX_FILE_MEGABYTES} MB`
    );
  }
  if (bytes.length === 0) {
    throw new AppError('invalid_input', `${path} is empty`);
  }
  return bytes;
}

export async function prepareOutputDirectory(path: string): Promise<void> {
  await mkdir(path, { recursive: true });
  await access(path, constants.W_OK);
}

/** A reader of `path` never sees partial content. */
export async function writeFileAtomically(
  path: string,
  content: string
): Promise<void> {
  const temporaryPath = join(dirname(path), `.${randomUUID()}.tmp`);
  await writeFile(temporaryPath, content, { flush: true, mode: 0o640 });
  await rename(temporaryPath, path);
}
