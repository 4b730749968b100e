import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const executablePath = process.env.PATH.split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => join(directory, name))
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is required: put it on PATH, or set CHROMIUM_PATH.'
    );
  }
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu'],
};
