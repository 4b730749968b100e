import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES } from '../../domain';
import { ACCESS_CASES, getCollectionName } from './accessTable';

const SERVER_DIRECTORY = 'functions/src';
// Matches `collection('name')` and `getCollection<T>(`parent/${id}/name`)`.
const COLLECTION_CALL =
  /[cC]ollection(?:Group)?(?:<\w+>)?\(\s*['`](?:[^'`]*\/)?(\w+)['`]/g;

const rules = readFileSync('firestore.rules', 'utf8');
const testedCollections = ACCESS_CASES.map(getCollectionName);

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, name]) => name);
}

function readServerSource() {
  return readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.ts'))
    .map((path) => readFileSync(join(SERVER_DIRECTORY, path), 'utf8'))
    .join('\n');
}

test.each([
  ['the server', listMatches(readServerSource(), COLLECTION_CALL)],
  ['the rules', listMatches(rules, /match \/(?!databases)(\w+)\//g)],
])('the access table covers every collection of %s', (_source, collections) => {
  expect(collections).toEqual(
    expect.arrayContaining(['payments', 'approvals', 'rates'])
  );
  expect(
    collections.filter((name) => !testedCollections.includes(name))
  ).toEqual([]);
});

test("the rules list exactly the app's locales", () => {
  const [localeList] = listMatches(rules, /locale in \[(.*?)\]/g);

  expect(listMatches(localeList, /'(.+?)'/g)).toEqual(LOCALES);
});
