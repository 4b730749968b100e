import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories = [];

afterAll(() => {
  directories.forEach((directory) => rmSync(directory, { recursive: true }));
});

/** The directory is deleted after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'countersign-'));
  directories.push(directory);
  return directory;
}

export function createTemporaryFile(content) {
  const path = join(createTemporaryDirectory(), 'bank file.xml');
  writeFileSync(path, content);
  return path;
}
