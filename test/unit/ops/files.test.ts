import { readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import {
  MAX_FILE_BYTES,
  readInputFile,
  writeFileAtomically,
} from '../../../ops/files';
import {
  createTemporaryDirectory,
  createTemporaryFile,
} from './support/temporaryDirectory';

function createFileOfSize(byteCount) {
  const path = createTemporaryFile('');
  truncateSync(path, byteCount);
  return path;
}

test('a file at the size limit is read whole', async () => {
  const { byteLength } = await readInputFile(createFileOfSize(MAX_FILE_BYTES));
  expect(byteLength).toBe(MAX_FILE_BYTES);
});

test('a file one byte over the limit is refused', async () => {
  await expect(
    readInputFile(createFileOfSize(MAX_FILE_BYTES + 1))
  ).rejects.toThrow('larger than the limit of 50 MB');
});

test('an empty file is refused', async () => {
  await expect(readInputFile(createFileOfSize(0))).rejects.toThrow('is empty');
});

test('an atomic write leaves no temporary file', async () => {
  const directory = createTemporaryDirectory();
  await writeFileAtomically(join(directory, 'message.xml'), 'content');
  expect(readdirSync(directory)).toEqual(['message.xml']);
});
