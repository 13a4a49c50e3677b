import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { readDeviceSetting, writeDeviceSetting } from '../services/deviceSettings';
import { PALETTES, type Palette } from '../utils/theme';

export const APPEARANCE_CHOICES = ['system', 'light', 'dark'] as const;
type AppearanceChoice = (typeof APPEARANCE_CHOICES)[number];

interface Appearance {
  scheme: 'light' | 'dark';
  palette: Palette;
  choice: AppearanceChoice;
  saveChoice: (choice: AppearanceChoice) => void;
}

const AppearanceContext = createContext<Appearance | null>(null);

export function AppearanceProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [choice, setChoice] = useState<AppearanceChoice>();

  useEffect(() => {
    void readDeviceSetting('appearance').then((saved) =>
      setChoice(APPEARANCE_CHOICES.find((candidate) => candidate === saved) ?? 'system'),
    );
  }, []);

  const appearance = useMemo((): Appearance | null => {
    if (!choice) return null;
    const scheme = choice === 'system' ? systemScheme : choice;
    function saveChoice(newChoice: AppearanceChoice) {
      setChoice(newChoice);
      void writeDeviceSetting('appearance', newChoice);
    }
    return { scheme, palette: PALETTES[scheme], choice, saveChoice };
  }, [choice, systemScheme]);

  return appearance && <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export const useAppearance = () => useRequiredContext(AppearanceContext);
