// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';
import type { Locale } from '../../domain';
import { createFormatter, type Formatter } from './format';
import { LANGUAGES, matchLocale } from './languages';
import english from './locales/en.json';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  returnEmptyString: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** The formatter of the current language. */
export const useFormat = create<Formatter>(() => createFormatter('en'));

let requestedLocale: Locale = 'en';

export async function setLanguage(locale: Locale): Promise<void> {
  requestedLocale = locale;
  const messages = await LANGUAGES[locale].loadMessages();
  if (locale !== requestedLocale || locale === i18n.language) {
    return;
  }
  i18n.addResourceBundle(locale, 'translation', messages.default);
  useFormat.setState(createFormatter(locale));
  await i18n.changeLanguage(locale);
}

export function getDeviceLocale(): Locale {
  return matchLocale(new Intl.DateTimeFormat().resolvedOptions().locale);
}
