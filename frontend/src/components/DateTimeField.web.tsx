import { DateTime } from 'luxon';
import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { layout } from '../utils/layout';
import { MIN_TARGET_SIZE, RADII, SPACING, TYPOGRAPHY, type Palette } from '../utils/theme';
import { AppText } from './AppText';
import type { DateTimeFieldProps } from './DateTimeField';

export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps) {
  const { palette, scheme } = useAppearance();
  // The browser reports a partly typed value as '', which must not reset the input.
  const [typedText, setTypedText] = useState<string | null>(null);
  const dateTime = DateTime.fromJSDate(value);
  const parts = { date: dateTime.toISODate() ?? '', time: dateTime.toISOTime()?.slice(0, 5) ?? '' };

  function handleChange(text: string) {
    setTypedText(text);
    const editedParts = { ...parts, [mode]: text };
    const editedDateTime = DateTime.fromISO(`${editedParts.date}T${editedParts.time}`);
    if (editedDateTime.isValid) onChange(editedDateTime.toJSDate());
  }

  return (
    <View style={layout.row}>
      <AppText style={layout.fill}>{label}</AppText>
      <input
        aria-label={label}
        type={mode}
        value={typedText ?? parts[mode]}
        onChange={(event) => handleChange(event.target.value)}
        onBlur={() => setTypedText(null)}
        style={{ ...createInputStyle(palette), colorScheme: scheme }}
      />
    </View>
  );
}

const createInputStyle = (palette: Palette): CSSProperties => ({
  boxSizing: 'border-box',
  minHeight: MIN_TARGET_SIZE,
  paddingInline: SPACING.md,
  border: `1px solid ${palette.outline}`,
  borderRadius: RADII.round,
  backgroundColor: palette.background,
  color: palette.text,
  fontFamily: TYPOGRAPHY.body.fontFamily,
  fontSize: TYPOGRAPHY.body.fontSize,
});
