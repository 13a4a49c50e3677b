import { View, type ViewProps } from 'react-native';
import { useLanguage } from '../contexts/LanguageContext';

/** Mirrors its subtree for the app's language. I18nManager follows the device and needs a restart. */
export function DirectionView({ style, ...props }: ViewProps) {
  const { direction } = useLanguage();
  return <View {...props} style={[style, { direction }]} />;
}
