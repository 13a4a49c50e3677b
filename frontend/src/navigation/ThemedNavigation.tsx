import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { PropsWithChildren } from 'react';
import { useAppearance } from '../contexts/AppearanceContext';
import { useLanguage } from '../contexts/LanguageContext';

export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const DOCUMENT_TITLE = { enabled: false };

interface ThemedNavigationProps extends PropsWithChildren {
  linking?: LinkingOptions<ParamListBase>;
  initialState?: InitialState;
  onReady?: () => void;
}

export function ThemedNavigation({ children, ...props }: ThemedNavigationProps) {
  const { scheme, palette } = useAppearance();
  const { direction } = useLanguage();
  const { accent, background, border, text } = palette;
  const theme = {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary: accent, notification: accent, card: background, background, border, text },
  };
  return (
    <NavigationContainer
      {...props}
      theme={theme}
      direction={direction}
      documentTitle={DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
