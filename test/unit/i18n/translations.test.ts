import { LOCALES } from '../../../domain';
import { PLURAL_SUFFIX, readCatalog } from './catalogs';

const english = readCatalog('en');

function getEnglishMessage(key) {
  return english[key.replace(PLURAL_SUFFIX, '_other')];
}

function listPlaceholders(message) {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

function isSentence(message) {
  return (
    (message.replace(/{{.*?}}/g, '').match(/[A-Za-z-]+/g) ?? []).length >= 3
  );
}

describe.each(LOCALES.filter((locale) => locale !== 'en'))(
  'locale %s',
  (locale) => {
    const catalog = readCatalog(locale);
    const keys = Object.keys(catalog);

    test("has the English keys, with the language's own plural forms", () => {
      const { pluralCategories } = new Intl.PluralRules(
        locale
      ).resolvedOptions();
      const expectedKeys = Object.keys(english).flatMap((key) =>
        PLURAL_SUFFIX.test(key)
          ? pluralCategories.map((category) =>
              key.replace(PLURAL_SUFFIX, `_${category}`)
            )
          : key
      );
      expect([...keys].sort()).toEqual([...new Set(expectedKeys)].sort());
    });

    test('has no empty message', () => {
      expect(keys.filter((key) => catalog[key].trim() === '')).toEqual([]);
    });

    test('keeps every placeholder', () => {
      const changedKeys = keys.filter(
        (key) =>
          listPlaceholders(catalog[key]).join() !==
          listPlaceholders(getEnglishMessage(key)).join()
      );
      expect(changedKeys).toEqual([]);
    });

    test('leaves no sentence in English', () => {
      expect(
        keys.filter(
          (key) =>
            catalog[key] === getEnglishMessage(key) && isSentence(catalog[key])
        )
      ).toEqual([]);
    });

    test.each([
      [
        [
          'actions.authorize',
          'actions.release',
          'actions.reject',
          'actions.withdraw',
          'common.cancel',
        ],
      ],
      [
        [
          'status.authorized',
          'status.released',
          'status.rejected',
          'status.cancelled',
        ],
      ],
      [['balances.ledger', 'balances.available']],
    ])('uses different words for %j', (termKeys) => {
      expect(new Set(termKeys.map((key) => catalog[key])).size).toBe(
        termKeys.length
      );
    });
  }
);
