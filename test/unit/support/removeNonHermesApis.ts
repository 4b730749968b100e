// Import this first in a test, so that code which only Node could run fails there too.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete globalThis.TextDecoder;

// Hermes converts every value to a double before formatting it.
const { get: getFormatFunction } = Object.getOwnPropertyDescriptor(
  Intl.NumberFormat.prototype,
  'format'
);
Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
  get() {
    return (value) => getFormatFunction.call(this)(Number(value));
  },
});
