import fc from 'fast-check';
import {
  hasForbiddenCharacter,
  INPUT_SCHEMAS,
  parseAccountNumber,
  parseActivationCode,
  parseAmount,
  parseBankCode,
  parseName,
  parseOrgId,
  parseReason,
  parseUserId,
} from '../../../domain';
import { HUGE_TEXTS, unusualText } from '../../support/arbitraries';
import { assertProperty } from './fixtures';

const MAX_CPU_MS = 1000;

const PARSERS = {
  'parseAmount': (text) => parseAmount(text, 'EUR', 'en'),
  parseAccountNumber,
  'parseBankCode with an IBAN': (text) => parseBankCode(text, true),
  'parseBankCode without an IBAN': (text) => parseBankCode(text, false),
  parseName,
  parseReason,
  parseOrgId,
  parseUserId,
  parseActivationCode,
};

describe.each(Object.entries(PARSERS))('%s', (_name, parseText) => {
  test('returns an error code or safe text for any Unicode', () => {
    assertProperty(unusualText, (text) => {
      const { ok, value, error } = parseText(text);

      expect(
        ok ? !hasForbiddenCharacter(value) : typeof error === 'string'
      ).toBe(true);
    });
  });

  // The server parses again what the form has parsed.
  test('returns its own output unchanged', () => {
    assertProperty(
      fc.oneof(unusualText, fc.string(), fc.stringMatching(/^[\d., ]+$/)),
      (text) => {
        const result = parseText(text);
        fc.pre(result.ok);

        expect(parseText(result.value)).toEqual(result);
      }
    );
  });

  test.each(Object.keys(HUGE_TEXTS))(
    'answers a huge run of %s quickly',
    (kind) => {
      const initialUsage = process.cpuUsage();

      parseText(HUGE_TEXTS[kind]);

      expect(process.cpuUsage(initialUsage).user / 1000).toBeLessThan(
        MAX_CPU_MS
      );
    }
  );
});

test('no input schema throws on any value', () => {
  assertProperty(fc.anything(), (value) => {
    expect(() =>
      Object.values(INPUT_SCHEMAS).forEach((schema) => schema.safeParse(value))
    ).not.toThrow();
  });
});
