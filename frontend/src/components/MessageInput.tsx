import { countCharacters } from '@carrel/common/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useStyles } from '../hooks/useStyles';
import { joinDetails } from '../utils/formatters';
import { getMultilineInputProps, MULTILINE_INPUT_STYLE } from '../utils/multilineInput';
import { MIN_TARGET_SIZE, SPACING, TYPOGRAPHY, type Palette } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface MessageInputProps {
  value: string;
  characterLimit: number;
  isSendDisabled?: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

/** A growing text box with a Send button. */
export function MessageInput({
  value,
  characterLimit,
  isSendDisabled,
  onChangeText,
  onSend,
}: MessageInputProps) {
  const { t } = useTranslation();
  const { palette, scheme } = useAppearance();
  const { formatFraction } = useLanguage();
  const styles = useStyles(createStyles);
  const characterCount = countCharacters(value.trim());
  const canSend = !isSendDisabled && characterCount > 0 && characterCount <= characterLimit;

  return (
    <View style={styles.container}>
      {characterCount > characterLimit && (
        <AppText role="alert" variant="caption" tone="danger">
          {joinDetails([t('validation.tooLong'), formatFraction(characterCount, characterLimit)])}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          {...getMultilineInputProps(() => canSend && onSend())}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={palette.muted}
          keyboardAppearance={scheme}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <IconButton
          isFilled
          icon="arrow-up"
          label={t('common.send')}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { gap: SPACING.xs, paddingHorizontal: 12, paddingVertical: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    input: {
      ...TYPOGRAPHY.body,
      ...MULTILINE_INPUT_STYLE,
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TARGET_SIZE,
      maxHeight: 132,
      paddingHorizontal: SPACING.md,
      paddingVertical: 10,
      borderWidth: 1,
      borderRadius: MIN_TARGET_SIZE / 2,
      borderColor: palette.outline,
      outlineColor: palette.accent,
      color: palette.text,
    },
  });
