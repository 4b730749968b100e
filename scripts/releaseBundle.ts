import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export type BundlePlatform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  bytecodePath: string;
  byteCount: number;
}

const PROJECT_ROOT = path.resolve(__dirname, '..');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'].map((name) =>
  path.join(PROJECT_ROOT, name, path.sep)
);

// hermes-compiler declares no `bin`. Gradle and Xcode builds use these paths too.
const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(
  platform: BundlePlatform,
  bundlePath: string,
  sourceMapPath: string
): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Native release builds also skip minification when the output goes to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit'] }
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATH_BY_HOST[process.platform];
  if (!hermescPath) {
    throw new Error(`No hermesc binary for platform=${process.platform}`);
  }
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${hermescPath}`),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' }
  );
}

/** Throws if any of the absolute `sourcePaths` is under dev/ or test/. */
export function assertNoDevelopmentSources(sourcePaths: string[]): void {
  const developmentPaths = sourcePaths
    .filter((sourcePath) =>
      DEVELOPMENT_DIRECTORIES.some((directory) =>
        sourcePath.startsWith(directory)
      )
    )
    .map((sourcePath) => path.relative(PROJECT_ROOT, sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle contains development files: ${developmentPaths.join(', ')}`
    );
  }
}

/** Bundles index.js, checks its sources, and writes Hermes bytecode to build/<platform>/. */
export function buildReleaseBundle(platform: BundlePlatform): ReleaseBundle {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath, sourceMapPath);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8')
  );
  assertNoDevelopmentSources(sourceMap.sources);
  compileBytecode(bundlePath, bytecodePath);

  return { bytecodePath, byteCount: statSync(bytecodePath).size };
}
