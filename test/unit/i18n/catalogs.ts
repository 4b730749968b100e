export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`)
  );
}

/** A locale's messages by dotted key. */
export function readCatalog(locale) {
  return Object.fromEntries(
    flattenMessages(require(`../../../src/i18n/locales/${locale}.json`), '')
  );
}
