import { isRightToLeft, type Language } from '@carrel/common/languages';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { writeDeviceSetting } from '../services/deviceSettings';
import { activateLanguage, readInitialLanguage } from '../services/localization';
import { createFormatters } from '../utils/formatters';

interface LanguageState extends ReturnType<typeof createFormatters> {
  language: Language;
  direction: 'ltr' | 'rtl';
  changeLanguage: (language: Language) => Promise<void>;
}

const LanguageContext = createContext<LanguageState | null>(null);

export function LanguageProvider({ children }: PropsWithChildren) {
  const [language, setLanguage] = useState<Language>();

  useEffect(() => {
    async function restoreLanguage() {
      const initialLanguage = await readInitialLanguage();
      await activateLanguage(initialLanguage);
      return initialLanguage;
    }
    // English is bundled, so the app still starts when a catalogue cannot be loaded.
    restoreLanguage().then(setLanguage, () => setLanguage('en'));
  }, []);

  const changeLanguage = useCallback(async (newLanguage: Language) => {
    await activateLanguage(newLanguage);
    setLanguage(newLanguage);
    await writeDeviceSetting('language', newLanguage);
  }, []);

  const state = useMemo((): LanguageState | null => {
    if (!language) return null;
    const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
    return { language, direction, changeLanguage, ...createFormatters(language) };
  }, [language, changeLanguage]);

  return state && <LanguageContext value={state}>{children}</LanguageContext>;
}

export const useLanguage = () => useRequiredContext(LanguageContext);
