import type { Language } from '@carrel/common/languages';
import { memoize } from '../utils/memoize';

type Translate = (
  key: `${'mail' | 'notices'}.${string}`,
  values?: Record<string, unknown>,
) => string;

const loadInstance = memoize(async () => {
  const [{ createInstance }, { default: resources }] = await Promise.all([
    import('i18next'),
    import('../../generated/catalogues.json', { with: { type: 'json' } }),
  ]);
  const instance = createInstance();
  await instance.init({ resources, fallbackLng: 'en', interpolation: { escapeValue: false } });
  return instance;
});

/** Translates the `mail` and `notices` sections of the app's locale catalogues. */
export async function getTranslator(language: Language): Promise<Translate> {
  const instance = await loadInstance();
  return (key, values) => instance.t(key, { lng: language, defaultValue: key, replace: values });
}
