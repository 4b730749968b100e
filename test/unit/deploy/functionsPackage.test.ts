import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { INPUT_SCHEMAS } from '../../../domain';
import manifest from '../../../functions/package.json';
import { createTemporaryDirectory } from '../ops/support/temporaryDirectory';

/** Bundles the functions outside the repository, where only the declared dependencies resolve. */
function createStandalonePackage() {
  const directory = createTemporaryDirectory();
  execFileSync('npm', [
    'run',
    'bundle',
    '--workspace',
    'functions',
    '--',
    `--outfile=${join(directory, manifest.main)}`,
  ]);
  copyFileSync('functions/package.json', join(directory, 'package.json'));
  mkdirSync(join(directory, 'node_modules'));
  for (const name of Object.keys(manifest.dependencies)) {
    symlinkSync(
      resolve('node_modules', name),
      join(directory, 'node_modules', name)
    );
  }
  return directory;
}

test('the package loads alone and exports every function', () => {
  const output = execFileSync(
    process.execPath,
    ['--print', "JSON.stringify(Object.keys(require('./')))"],
    {
      cwd: createStandalonePackage(),
      env: {
        GCLOUD_PROJECT: 'demo-package',
        METADATA_SERVER_DETECTION: 'none',
      },
    }
  );
  const expectedNames = [
    ...Object.keys(INPUT_SCHEMAS),
    'flushReleaseJournal',
    'notifyOnReceipt',
    'updateRates',
  ];
  expect(JSON.parse(output).sort()).toEqual(expectedNames.sort());
});

test('dependencies have exact versions, because a deploy has no lockfile', () => {
  const versionRanges = Object.values(manifest.dependencies).filter(
    (version) => !/^\d+\.\d+\.\d+$/.test(version)
  );
  expect(versionRanges).toEqual([]);
});
