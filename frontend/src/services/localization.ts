import 'intl-pluralrules';
import { resolveLanguage, type Language } from '@carrel/common/languages';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from '../locales/en.json';
import { CATALOGUE_LOADERS } from '../locales/loaders';
import { readDeviceSetting } from './deviceSettings';

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  // React renders values as text, so they need no escaping.
  interpolation: { escapeValue: false },
});

export async function readInitialLanguage(): Promise<Language> {
  const savedLanguage = await readDeviceSetting('language');
  return resolveLanguage(
    savedLanguage ? [savedLanguage] : getLocales().map((locale) => locale.languageTag),
  );
}

export async function activateLanguage(language: Language): Promise<void> {
  if (language !== 'en' && !i18next.hasResourceBundle(language, 'translation')) {
    const { default: catalogue } = await CATALOGUE_LOADERS[language]();
    i18next.addResourceBundle(language, 'translation', catalogue);
  }
  await i18next.changeLanguage(language);
}
