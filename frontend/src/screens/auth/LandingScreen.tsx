import type { StackScreenProps } from '@react-navigation/stack';
import { NATIVE_LANGUAGE_NAMES } from '@carrel/common/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { LanguageDialog } from '../../components/LanguageDialog';
import { Screen } from '../../components/Screen';
import { useLanguage } from '../../contexts/LanguageContext';
import { useToast } from '../../contexts/ToastContext';
import type { AuthRoutes } from '../../navigation/routes';
import { SPACING } from '../../utils/theme';
import { LandingArtwork } from './LandingArtwork';

const WORDMARK = 'Carrel';

export function LandingScreen({ navigation }: StackScreenProps<AuthRoutes, 'Landing'>) {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();
  const { showError } = useToast();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Screen
      title={null}
      actions={
        <ActionButton
          variant="link"
          icon="language"
          label={NATIVE_LANGUAGE_NAMES[language]}
          accessibilityHint={t('settings.language')}
          onPress={() => setIsChoosingLanguage(true)}
        />
      }
      footer={
        <>
          <ActionButton
            label={t('auth.signUp')}
            onPress={() => navigation.navigate('Credentials', { mode: 'signUp' })}
          />
          <ActionButton
            variant="outlined"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('Credentials', { mode: 'signIn' })}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <AppText
          role="heading"
          variant="display"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.wordmark}
        >
          {WORDMARK}
        </AppText>
        <LandingArtwork />
        <AppText variant="title" isCentered>
          {t('auth.tagline')}
        </AppText>
        <AppText tone="muted" isCentered>
          {t('auth.introduction')}
        </AppText>
      </View>
      {isChoosingLanguage && (
        <LanguageDialog
          onSelect={(choice) => void changeLanguage(choice).catch(showError)}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  wordmark: { fontSize: 60, lineHeight: 72 },
});
