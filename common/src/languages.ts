import { z } from 'zod';

export const NATIVE_LANGUAGE_NAMES = {
  ar: 'العربية',
  bg: 'Български',
  bn: 'বাংলা',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  en: 'English',
  es: 'Español',
  fa: 'فارسی',
  fi: 'Suomi',
  fil: 'Filipino',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  mr: 'मराठी',
  ms: 'Bahasa Melayu',
  nb: 'Norsk bokmål',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sr: 'Српски',
  sv: 'Svenska',
  sw: 'Kiswahili',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
  zh: '中文',
} as const;

export type Language = keyof typeof NATIVE_LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(NATIVE_LANGUAGE_NAMES) as Language[];

export const languageSchema = z.enum(LANGUAGES);

export function isRightToLeft(language: Language): boolean {
  return ['ar', 'fa', 'he', 'ur'].includes(language);
}

// Legacy and macrolanguage codes that devices still report.
const LANGUAGE_ALIASES: Record<string, Language> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const [subtag = ''] = tag.toLowerCase().split(/[-_]/);
    const result = languageSchema.safeParse(LANGUAGE_ALIASES[subtag] ?? subtag);
    if (result.success) return result.data;
  }
  return 'en';
}
