import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { PropsWithChildren } from 'react';
import { useAppearance } from '../contexts/AppearanceContext';
import { useLanguage } from '../contexts/LanguageContext';

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const DOCUMENT_TITLE = { enabled: false };

export function ThemedNavigation({
  linking,
  children,
}: PropsWithChildren<{ linking?: LinkingOptions<ParamListBase> }>) {
  const { scheme, palette } = useAppearance();
  const { direction } = useLanguage();
  const { accent, background, border, text } = palette;
  const theme = {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary: accent, notification: accent, card: background, background, border, text },
  };
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
