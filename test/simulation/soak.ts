// Usage: npm run soak -- <seed> [step count]
import { exitWithError } from '../../dev/emulators/runWithEmulators';
import { mapConcurrently } from '../support/mapConcurrently';
import { runEpisode } from './runEpisode';
import { generateEpisodes, STEPS_PER_EPISODE } from './scenario';

const DEFAULT_STEP_COUNT = 20_000;
const CONCURRENCY = 16;

function printCounts(outcomes) {
  const countsByAction = {};
  for (const { action, outcome } of outcomes) {
    const counts = (countsByAction[action] ??= {});
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  console.log('Outcomes by action, counting each payment of a batch:');
  for (const action of Object.keys(countsByAction).sort()) {
    const counts = Object.entries(countsByAction[action])
      .sort(([, left], [, right]) => right - left)
      .map(([outcome, count]) => `${outcome}=${count}`);
    console.log(`  ${action}: ${counts.join(' ')}`);
  }
}

async function main() {
  const [seed, stepCount = DEFAULT_STEP_COUNT] = process.argv
    .slice(2)
    .map(Number);
  if (
    !Number.isSafeInteger(seed) ||
    !Number.isSafeInteger(stepCount) ||
    stepCount < 1
  ) {
    throw new Error(
      'Usage: npm run soak -- <integer seed> [positive step count]'
    );
  }
  const startedAt = Date.now();
  const episodes = generateEpisodes(
    seed,
    Math.ceil(stepCount / STEPS_PER_EPISODE)
  );
  const results = await mapConcurrently(
    episodes,
    CONCURRENCY,
    async (episode) => {
      const result = await runEpisode(episode);
      const summary = `Episode ${episodes.indexOf(episode) + 1} of ${episodes.length}: ${result.violations.length} violations`;
      console.log([summary, ...result.violations].join('\n  '));
      return result;
    }
  );

  printCounts(results.flatMap(({ outcomes }) => outcomes));
  const steps = episodes.flatMap((episode) => episode.steps);
  const raceCount = steps.filter(({ rival }) => rival).length;
  const violationCount = results.flatMap(({ violations }) => violations).length;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(
    `Seed ${seed}: ${steps.length} steps, ${raceCount} races, ${violationCount} violations, ${seconds} s`
  );
  return violationCount === 0 ? 0 : 1;
}

main().then(process.exit, exitWithError);
