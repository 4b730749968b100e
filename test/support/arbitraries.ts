import fc from 'fast-check';

export const PROPERTY_SEED = 20_240_229;

const UNUSUAL_FRAGMENTS = [
  '\u0000',
  '\n',
  '\u00A0',
  '\u0301',
  '\u200B',
  '\u202E',
  '\uD800',
  '\uFEFF',
  '\uFFFF',
  'İ',
  'ß',
  'ﷺ',
  '１',
  '٣',
  '²',
  '👩‍💻',
  '/',
  '..',
  '__proto__',
  'constructor',
  '<a>',
  "'",
  '.',
  ',',
  '-',
  ' ',
  '0',
  '1',
  'DE',
];

export const unusualText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...UNUSUAL_FRAGMENTS) })
);

export const HUGE_TEXTS = {
  'letters': 'a'.repeat(500_000),
  'digits': '1'.repeat(500_000),
  'inner spaces': `a${' '.repeat(500_000)}!`,
  // Unicode normalization sorts these marks in quadratic time.
  'combining marks': `a${'\u0301'.repeat(100_000)}${'\u0316'.repeat(100_000)}`,
};
