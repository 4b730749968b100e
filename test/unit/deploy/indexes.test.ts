import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import indexConfig from '../../../firestore.indexes.json';
import { COLLECTION_FILES } from './support/collectionFiles';
import { isIndexed, matchesCompositeIndex } from './support/indexRules';
import { findQueries } from './support/sourceQueries';

// The emulator runs any query; production refuses one that has no index.

const SOURCE_DIRECTORIES = ['functions/src', 'ops', 'src', 'dev'];

const collectionNames = COLLECTION_FILES.flatMap((path) =>
  [
    ...readFileSync(path, 'utf8').matchAll(
      /[cC]ollection\(['`](?:\S*\/)?(\w+)['`]\)/g
    ),
  ].map(([, name]) => name)
);

const queries = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true }).map((path) =>
    join(directory, path)
  )
)
  .filter((path) => /\.tsx?$/.test(path))
  .flatMap((path) =>
    findQueries(path, readFileSync(path, 'utf8'), collectionNames)
  );

test('every query has an index', () => {
  expect(queries.filter((query) => !isIndexed(query, indexConfig))).toEqual([]);
});

test('every composite index serves a query', () => {
  const unusedIndexes = indexConfig.indexes.filter(
    (index) => !queries.some((query) => matchesCompositeIndex(query, index))
  );
  expect(unusedIndexes).toEqual([]);
});

describe('the check itself', () => {
  test.each([
    "sessions.where('uid', '==', uid).orderBy('endsAt')",
    "sessions.where('uid', '==', uid).where('endsAt', '>', now)",
    "sessions.where('deleteAt', '<', now)",
    "query(collection(db, 'notifications'), where('userId', '==', uid), orderBy('sentAt'))",
  ])('finds no index for %s', (sourceText) => {
    const [query] = findQueries('sample.ts', sourceText, collectionNames);
    expect(isIndexed(query, indexConfig)).toBe(false);
  });

  test.each([
    "baseQuery.orderBy('endsAt')",
    "sessions.where(field, '==', uid)",
    "query(collection(db, 'users'), ...constraints)",
    "const filter = where('orgId', '==', orgId)",
    "db.collectionGroup('movements')",
  ])('refuses to skip %s', (sourceText) => {
    expect(() => findQueries('sample.ts', sourceText, collectionNames)).toThrow(
      'cannot analyze'
    );
  });
});
