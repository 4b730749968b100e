import '../support/removeNonHermesApis';
import { i18n } from '../../../src/i18n';
import { matchLocale } from '../../../src/i18n/languages';
import russian from '../../../src/i18n/locales/ru.json';

test.each([
  ['zh-HK', 'zh-Hant'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['pt-BR', 'pt'],
  ['in_ID', 'id'],
  ['sv-SE', 'en'],
])('the device language %s selects %s', (languageTag, expected) => {
  expect(matchLocale(languageTag)).toBe(expected);
});

test.each([
  [21, 'one'],
  [3, 'few'],
  [5, 'many'],
])(
  'Russian uses for %i the form "%s" without a native PluralRules',
  (count, form) => {
    i18n.addResourceBundle('ru', 'translation', russian);
    expect(i18n.t('warnings.paymentCount', { lng: 'ru', count })).toBe(
      russian.warnings[`paymentCount_${form}`].replace('{{count}}', count)
    );
  }
);

test('a missing string falls back to English', () => {
  i18n.addResourceBundle('de', 'translation', {
    actions: { release: 'Freigeben' },
  });
  expect(i18n.t('actions.reject', { lng: 'de' })).toBe('Reject');
});

test.each(['$t(actions.release)', '{{reason}}', '<b>A & B</b>', '$& $1'])(
  'the typed text %s stays text',
  (reason) => {
    expect(i18n.t('common.reasonValue', { reason })).toBe(`Reason: ${reason}`);
  }
);
