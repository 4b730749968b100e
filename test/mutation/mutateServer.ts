// Usage: npm run mutate:server -- [name filter...]
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { exitWithError } from '../../dev/emulators/runWithEmulators';
import { generateEpisodes } from '../simulation/scenario';
import { filterMutants, reportMutants } from './report';
import { SERVER_MUTANTS } from './serverMutants';

const SEED = 1;
const MAX_EPISODE_COUNT = 10;
const CONCURRENCY = 16;
const OUTPUT_DIRECTORY = 'build/mutants';

function applyEdits(edits) {
  const sourcesByPath = new Map();
  for (const { path, original, replacement } of edits) {
    const source =
      sourcesByPath.get(resolve(path)) ?? readFileSync(path, 'utf8');
    if (!source.includes(original)) {
      throw new Error(`${path} does not contain original=${original}`);
    }
    sourcesByPath.set(
      resolve(path),
      source.replaceAll(original, () => replacement)
    );
  }
  return sourcesByPath;
}

/** Bundles the simulation with an edited copy of the server, and returns its `runEpisode`. */
async function buildSimulation({ name, edits }) {
  const sourcesByPath = applyEdits(edits);
  const outputPath = resolve(
    OUTPUT_DIRECTORY,
    `${name.replace(/\W+/g, '-')}.cjs`
  );
  function loadEditedSource({ path }) {
    return sourcesByPath.has(path)
      ? { contents: sourcesByPath.get(path), loader: 'ts' }
      : null;
  }
  await build({
    entryPoints: ['test/simulation/runEpisode.ts'],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    external: ['firebase-admin'],
    logLevel: 'error',
    plugins: [
      {
        name: 'mutant',
        setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, loadEditedSource),
      },
    ],
  });
  return require(outputPath).runEpisode;
}

async function findViolation(runEpisode, episodes) {
  for (const [index, episode] of episodes.entries()) {
    const { violations } = await runEpisode(episode);
    if (violations.length > 0) {
      return `episode ${index + 1}: ${violations[0]}`;
    }
  }
  return null;
}

async function main() {
  const episodes = generateEpisodes(SEED, MAX_EPISODE_COUNT);
  const mutants = [];
  for (const mutant of filterMutants(SERVER_MUTANTS, process.argv.slice(2))) {
    mutants.push({ ...mutant, runEpisode: await buildSimulation(mutant) });
  }
  const runBaseline = await buildSimulation({ name: 'baseline', edits: [] });
  const baselineViolation = await findViolation(
    runBaseline,
    episodes.slice(0, 1)
  );
  if (baselineViolation) {
    throw new Error(`The unchanged server fails: ${baselineViolation}`);
  }
  return reportMutants(
    mutants,
    ({ runEpisode }) => findViolation(runEpisode, episodes),
    CONCURRENCY
  );
}

main().then(process.exit, exitWithError);
