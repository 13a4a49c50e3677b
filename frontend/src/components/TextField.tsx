import { countCharacters } from '@carrel/common/text';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useStyles } from '../hooks/useStyles';
import { useLiveRegion } from '../hooks/useLiveRegion';
import { layout } from '../utils/layout';
import { RADII, SPACING, TYPOGRAPHY, type Palette } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// A longer label fits a small phone only in its smaller, raised form.
const MAX_INLINE_LABEL_LENGTH = 22;

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  isPassword,
  style,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const { palette, scheme } = useAppearance();
  const { formatFraction } = useLanguage();
  const styles = useStyles(createStyles);
  const liveRegionProps = useLiveRegion(error);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const isLabelRaised =
    isFocused ||
    props.value !== '' ||
    props.placeholder !== undefined ||
    label.length > MAX_INLINE_LABEL_LENGTH;

  return (
    <View style={styles.field}>
      <View
        style={[styles.outline, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isPasswordShown}
          placeholderTextColor={palette.muted}
          keyboardAppearance={scheme}
          // iOS scrolls a form to the caret only if the field does not scroll by itself.
          scrollEnabled={false}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {isPassword && (
          <IconButton
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            tone="muted"
            role="switch"
            aria-checked={isPasswordShown}
            label={t('auth.showPassword')}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        )}
        <View aria-hidden style={[styles.label, isLabelRaised && styles.raisedLabel]}>
          <AppText
            variant={isLabelRaised ? 'caption' : 'body'}
            tone={isFocused ? 'accent' : 'muted'}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <AppText
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          {...liveRegionProps}
          style={layout.fill}
        >
          {error ?? hint}
        </AppText>
        {characterLimit !== undefined && (
          <AppText variant="caption" tone="muted">
            {formatFraction(countCharacters(props.value), characterLimit)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { paddingTop: SPACING.sm },
    outline: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingEnd: SPACING.xs,
      borderWidth: 1,
      borderColor: palette.outline,
      borderRadius: 26,
      backgroundColor: palette.background,
    },
    focused: {
      borderColor: palette.accent,
      outlineColor: palette.accent,
      outlineWidth: 1,
      outlineStyle: 'solid',
    },
    invalid: { borderColor: palette.danger, outlineColor: palette.danger },
    input: {
      ...TYPOGRAPHY.body,
      flex: 1,
      minWidth: 0,
      minHeight: 50,
      paddingHorizontal: 20,
      color: palette.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
    label: {
      position: 'absolute',
      top: 14,
      start: SPACING.md,
      maxWidth: '85%',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.xs,
      backgroundColor: palette.background,
      pointerEvents: 'none',
    },
    raisedLabel: { top: -9 },
    footer: {
      flexDirection: 'row',
      gap: SPACING.sm,
      minHeight: 20,
      paddingTop: SPACING.xs,
      paddingHorizontal: 20,
    },
  });
