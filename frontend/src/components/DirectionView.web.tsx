import { useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import { useLanguage } from '../contexts/LanguageContext';

export function DirectionView(props: ViewProps) {
  const { direction, language } = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  const htmlAttributes = { dir: direction };
  return <View {...props} {...htmlAttributes} />;
}
