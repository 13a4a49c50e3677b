import { ENGLISH_LANGUAGE_NAMES } from '@carrel/common/languageNames';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES, type Language } from '@carrel/common/languages';
import { foldForSearch } from '@carrel/common/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../contexts/LanguageContext';
import { AppText } from './AppText';
import { ChoiceRow } from './ChoiceRow';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface LanguageDialogProps {
  onSelect: (language: Language) => void;
  onClose: () => void;
}

export function LanguageDialog({ onSelect, onClose }: LanguageDialogProps) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage().language;
  const [query, setQuery] = useState('');
  const languages = LANGUAGES.filter((language) => {
    const names = `${NATIVE_LANGUAGE_NAMES[language]} ${ENGLISH_LANGUAGE_NAMES[language]}`;
    return foldForSearch(names).includes(foldForSearch(query.trim()));
  });
  return (
    <Dialog title={t('settings.language')} onClose={onClose}>
      <TextField
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {languages.length === 0 && <AppText tone="muted">{t('common.noResults')}</AppText>}
      <View role="radiogroup" aria-label={t('settings.language')}>
        {languages.map((language) => (
          <ChoiceRow
            key={language}
            label={NATIVE_LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            isSelected={language === currentLanguage}
            onPress={() => {
              onSelect(language);
              onClose();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
