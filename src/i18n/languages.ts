import { LOCALES, type Locale } from '../../domain';

interface Language {
  /** In the language itself. */
  name: string;
  loadMessages(): Promise<{ default: object }>;
}

// Dynamic imports defer evaluation, so only the language in use is loaded.
export const LANGUAGES: Record<Locale, Language> = {
  'bg': { name: 'Български', loadMessages: () => import('./locales/bg.json') },
  'cs': { name: 'Čeština', loadMessages: () => import('./locales/cs.json') },
  'de': { name: 'Deutsch', loadMessages: () => import('./locales/de.json') },
  'el': { name: 'Ελληνικά', loadMessages: () => import('./locales/el.json') },
  'en': { name: 'English', loadMessages: () => import('./locales/en.json') },
  'es': { name: 'Español', loadMessages: () => import('./locales/es.json') },
  'fr': { name: 'Français', loadMessages: () => import('./locales/fr.json') },
  'hu': { name: 'Magyar', loadMessages: () => import('./locales/hu.json') },
  'id': {
    name: 'Bahasa Indonesia',
    loadMessages: () => import('./locales/id.json'),
  },
  'it': { name: 'Italiano', loadMessages: () => import('./locales/it.json') },
  'ja': { name: '日本語', loadMessages: () => import('./locales/ja.json') },
  'ko': { name: '한국어', loadMessages: () => import('./locales/ko.json') },
  'pl': { name: 'Polski', loadMessages: () => import('./locales/pl.json') },
  'pt': { name: 'Português', loadMessages: () => import('./locales/pt.json') },
  'ro': { name: 'Română', loadMessages: () => import('./locales/ro.json') },
  'ru': { name: 'Русский', loadMessages: () => import('./locales/ru.json') },
  'sk': { name: 'Slovenčina', loadMessages: () => import('./locales/sk.json') },
  'th': { name: 'ไทย', loadMessages: () => import('./locales/th.json') },
  'tr': { name: 'Türkçe', loadMessages: () => import('./locales/tr.json') },
  'uk': { name: 'Українська', loadMessages: () => import('./locales/uk.json') },
  'vi': { name: 'Tiếng Việt', loadMessages: () => import('./locales/vi.json') },
  'zh-Hans': {
    name: '简体中文',
    loadMessages: () => import('./locales/zh-Hans.json'),
  },
  'zh-Hant': {
    name: '繁體中文',
    loadMessages: () => import('./locales/zh-Hant.json'),
  },
};

/** Maps a BCP 47 tag, such as the device's, to a supported locale. */
export function matchLocale(languageTag: string): Locale {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language === 'zh') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some((subtag) => ['hant', 'hk', 'mo', 'tw'].includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  // Android before version 15 reports Indonesian by its withdrawn code.
  const code = language === 'in' ? 'id' : language;
  return LOCALES.find((locale) => locale === code) ?? 'en';
}
