import fc from 'fast-check';
import { readEcbRates } from '../../../functions/src/bank/ecbRates';
import {
  createCorruptionArbitrary,
  PROPERTY_OPTIONS,
  throwsOnlyAppError,
} from './support/arbitraries';
import { buildEcbXml } from './support/ecbBuilder';
import { XML_VARIANTS } from './support/xmlVariants';

const DATE = '2026-03-31';
const XML = buildEcbXml({ [DATE]: { USD: '1.0812', JPY: '161.60' } });

function readXml(xml) {
  return readEcbRates(Buffer.from(xml));
}

test('reads each rate with its date', () => {
  expect(readXml(XML)).toEqual({
    USD: { rate: '1.0812', date: DATE },
    JPY: { rate: '161.60', date: DATE },
  });
});

test.each(Object.entries(XML_VARIANTS))(
  'reads the same with %s',
  (_name, transformXml) => {
    expect(readXml(transformXml(XML))).toEqual(readXml(XML));
  }
);

test('reads the newest of several days', () => {
  const xml = buildEcbXml({
    [DATE]: { USD: '1.2' },
    '2026-03-30': { USD: '1.1' },
  });
  expect(readXml(xml)).toEqual({ USD: { rate: '1.2', date: DATE } });
});

test('skips a code in which nobody is paid', () => {
  expect(Object.keys(readXml(XML.replace('JPY', 'XAU')))).toEqual(['USD']);
});

test.each([
  [
    'a zero rate',
    XML.replace('1.0812', '0.00'),
    'rate="0.00" of currency="USD"',
  ],
  ['a decimal comma', XML.replace('1.0812', '1,0812'), 'rate="1,0812"'],
  ['a local date format', XML.replace(DATE, '31.03.2026'), 'time="31.03.2026"'],
  ['a web page', '<html><body>Maintenance</body></html>', 'has no rates'],
])('%s is refused with its cause', (_name, xml, expectedMessage) => {
  expect(() => readXml(xml)).toThrow(expectedMessage);
});

test('random corruption never causes an unexpected error', () => {
  fc.assert(
    fc.property(createCorruptionArbitrary(XML), (xml) => {
      expect(throwsOnlyAppError(() => readXml(xml))).toBe(true);
    }),
    PROPERTY_OPTIONS
  );
});
