import * as parsers from '../../../ops/argumentParsers';

test.each([
  ['parseOrgIdArgument', ' Acme-EU ', 'acme-eu'],
  [
    'parseAccountNumberArgument',
    'IBAN de02 1203 0000 0000 2020 51',
    'DE02120300000000202051',
  ],
  ['parseCurrency', 'eur', 'EUR'],
  ['parseMarket', 'tw', 'TW'],
  ['parseTimeZone', 'europe/berlin', 'Europe/Berlin'],
  ['parseTimeZone', 'utc', 'UTC'],
  ['parseRate', '48,25', '48.25'],
  ['parseRate', '0.847', '0.847'],
  ['parseRate', '27500', '27500'],
  ['parseSwitch', 'OFF', false],
  ['parseSecureUrl', 'https://login.example.com', 'https://login.example.com'],
])('%s reads "%s" as %s', (parserName, text, expectedValue) => {
  expect(parsers[parserName](text)).toBe(expectedValue);
});

test.each([
  ['parseOrgIdArgument', 'acme/eu', 'single hyphens'],
  ['parseUserIdArgument', 'ada@example.com', 'single dots'],
  ['parseNameArgument', 'x'.repeat(141), 'too long'],
  ['parseAccountNumberArgument', 'DE03120300000000202051', 'check digits'],
  ['parseCurrency', 'EURO', 'ISO 4217'],
  ['parseQuotedCurrency', 'EUR', 'base currency'],
  ['parseMarket', 'UK', 'ISO 3166'],
  ['parseTimeZone', 'BST', 'IANA'],
  ['parseTimeZone', 'Europe/Munich', 'IANA'],
  ['parseDate', '2026-02-30', 'yyyy-mm-dd'],
  ['parseRate', '27,500', 'write 27500 or 27.5000'],
  ['parseRate', '27.500', 'write 27500 or 27.5000'],
  ['parseRate', '27,500.5', 'without thousands separators'],
  ['parseRate', '0', 'positive'],
  ['parseSwitch', 'yes', 'on or off'],
  ['parseCount', '0', 'integer'],
  ['parseMessageId', '../message', 'hexadecimal'],
  ['parseProviderId', 'google.com', 'oidc.acme'],
  ['parseSecureUrl', 'http://login.example.com', 'https://'],
  ['parseSecureUrl', 'login.example.com', 'https://'],
])('%s refuses "%s"', (parserName, text, expectedMessage) => {
  expect(() => parsers[parserName](text)).toThrow(expectedMessage);
});
