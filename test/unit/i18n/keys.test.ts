import { readdirSync, readFileSync } from 'node:fs';
import { PLURAL_SUFFIX, readCatalog } from './catalogs';

const source = readdirSync('src', { recursive: true })
  .filter((path) => /\.tsx?$/.test(path))
  .map((path) => readFileSync(`src/${path}`, 'utf8'))
  .join('\n');

// A key is a dotted literal in a known section. Each `${...}` in it stands for one segment.
const keys = [
  ...new Set(
    Object.keys(readCatalog('en')).map((key) => key.replace(PLURAL_SUFFIX, ''))
  ),
];
const sections = new Set(keys.map((key) => key.split('.')[0]));
const usedPatterns = [
  ...source.matchAll(/['`](\w+)((?:\.(?:\w+|\$\{[^}]*\}))+)['`]/g),
]
  .filter(([, section]) => sections.has(section))
  .map(
    ([, section, path]) =>
      new RegExp(
        `^${section}${path.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}$`
      )
  );

test('every English key is used', () => {
  expect(
    keys.filter((key) => !usedPatterns.some((pattern) => pattern.test(key)))
  ).toEqual([]);
});

test('every key that the source uses exists', () => {
  expect(
    usedPatterns.filter((pattern) => !keys.some((key) => pattern.test(key)))
  ).toEqual([]);
});
