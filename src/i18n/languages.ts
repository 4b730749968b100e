import type { Locale as DateLocale } from 'date-fns';
import { LOCALES, type Locale } from '../../domain';

interface Language {
  /** In the language itself. */
  name: string;
  loadMessages(): Promise<{ default: object }>;
  loadDateLocale(): Promise<DateLocale>;
}

// Dynamic imports defer evaluation, so only the language in use is loaded.
export const LANGUAGES: Record<Locale, Language> = {
  'bg': {
    name: 'Български',
    loadMessages: () => import('./locales/bg.json'),
    loadDateLocale: async () => (await import('date-fns/locale/bg')).bg,
  },
  'cs': {
    name: 'Čeština',
    loadMessages: () => import('./locales/cs.json'),
    loadDateLocale: async () => (await import('date-fns/locale/cs')).cs,
  },
  'de': {
    name: 'Deutsch',
    loadMessages: () => import('./locales/de.json'),
    loadDateLocale: async () => (await import('date-fns/locale/de')).de,
  },
  'el': {
    name: 'Ελληνικά',
    loadMessages: () => import('./locales/el.json'),
    loadDateLocale: async () => (await import('date-fns/locale/el')).el,
  },
  'en': {
    name: 'English',
    loadMessages: () => import('./locales/en.json'),
    loadDateLocale: async () => (await import('date-fns/locale/en-US')).enUS,
  },
  'es': {
    name: 'Español',
    loadMessages: () => import('./locales/es.json'),
    loadDateLocale: async () => (await import('date-fns/locale/es')).es,
  },
  'fr': {
    name: 'Français',
    loadMessages: () => import('./locales/fr.json'),
    loadDateLocale: async () => (await import('date-fns/locale/fr')).fr,
  },
  'hu': {
    name: 'Magyar',
    loadMessages: () => import('./locales/hu.json'),
    loadDateLocale: async () => (await import('date-fns/locale/hu')).hu,
  },
  'id': {
    name: 'Bahasa Indonesia',
    loadMessages: () => import('./locales/id.json'),
    loadDateLocale: async () => (await import('date-fns/locale/id')).id,
  },
  'it': {
    name: 'Italiano',
    loadMessages: () => import('./locales/it.json'),
    loadDateLocale: async () => (await import('date-fns/locale/it')).it,
  },
  'ja': {
    name: '日本語',
    loadMessages: () => import('./locales/ja.json'),
    loadDateLocale: async () => (await import('date-fns/locale/ja')).ja,
  },
  'ko': {
    name: '한국어',
    loadMessages: () => import('./locales/ko.json'),
    loadDateLocale: async () => (await import('date-fns/locale/ko')).ko,
  },
  'pl': {
    name: 'Polski',
    loadMessages: () => import('./locales/pl.json'),
    loadDateLocale: async () => (await import('date-fns/locale/pl')).pl,
  },
  'pt': {
    name: 'Português',
    loadMessages: () => import('./locales/pt.json'),
    loadDateLocale: async () => (await import('date-fns/locale/pt')).pt,
  },
  'ro': {
    name: 'Română',
    loadMessages: () => import('./locales/ro.json'),
    loadDateLocale: async () => (await import('date-fns/locale/ro')).ro,
  },
  'ru': {
    name: 'Русский',
    loadMessages: () => import('./locales/ru.json'),
    loadDateLocale: async () => (await import('date-fns/locale/ru')).ru,
  },
  'sk': {
    name: 'Slovenčina',
    loadMessages: () => import('./locales/sk.json'),
    loadDateLocale: async () => (await import('date-fns/locale/sk')).sk,
  },
  'th': {
    name: 'ไทย',
    loadMessages: () => import('./locales/th.json'),
    loadDateLocale: async () => (await import('date-fns/locale/th')).th,
  },
  'tr': {
    name: 'Türkçe',
    loadMessages: () => import('./locales/tr.json'),
    loadDateLocale: async () => (await import('date-fns/locale/tr')).tr,
  },
  'uk': {
    name: 'Українська',
    loadMessages: () => import('./locales/uk.json'),
    loadDateLocale: async () => (await import('date-fns/locale/uk')).uk,
  },
  'vi': {
    name: 'Tiếng Việt',
    loadMessages: () => import('./locales/vi.json'),
    loadDateLocale: async () => (await import('date-fns/locale/vi')).vi,
  },
  'zh-Hans': {
    name: '简体中文',
    loadMessages: () => import('./locales/zh-Hans.json'),
    loadDateLocale: async () => (await import('date-fns/locale/zh-CN')).zhCN,
  },
  'zh-Hant': {
    name: '繁體中文',
    loadMessages: () => import('./locales/zh-Hant.json'),
    loadDateLocale: async () => (await import('date-fns/locale/zh-TW')).zhTW,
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
