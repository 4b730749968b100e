import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runEpisode } from './runEpisode';
import { generateEpisodes } from './scenario';

const SEED = 1;
const EPISODE_COUNT = 2;

let results;

beforeAll(async () => {
  results = await Promise.all(
    generateEpisodes(SEED, EPISODE_COUNT).map(runEpisode)
  );
});

test('the checker finds no violation', () => {
  expect(results.flatMap(({ violations }) => violations)).toEqual([]);
});

test.each([
  ['release', 'ok'],
  ['reject', 'ok'],
  ['repeat', 'ok'],
  ['suspendUser', 'ok'],
  ['authorize', 'own_payment'],
  ['authorize', 'version_conflict'],
])('the run includes %s with the outcome %s', (action, outcome) => {
  expect(results.flatMap(({ outcomes }) => outcomes)).toContainEqual({
    action,
    outcome,
  });
});

test('the checker imports only its own files', () => {
  const directory = join(__dirname, 'checker');

  for (const fileName of readdirSync(directory)) {
    expect(readFileSync(join(directory, fileName), 'utf8')).not.toMatch(
      /from '(?!\.\/\w+')/
    );
  }
});
