import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { useLanguage } from '../contexts/LanguageContext';
import { layout } from '../utils/layout';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

export interface DateTimeFieldProps {
  label: string;
  /** The part of `value` to edit, in the device's time zone. The other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

export function DateTimeField(props: DateTimeFieldProps) {
  return (
    <View style={layout.row}>
      <AppText style={layout.fill}>{props.label}</AppText>
      {Platform.OS === 'android' ? <DialogPicker {...props} /> : <CompactPicker {...props} />}
    </View>
  );
}

function DialogPicker({ label, mode, value, onChange }: DateTimeFieldProps) {
  const { formatDate } = useLanguage();
  return (
    <ActionButton
      variant="quiet"
      label={formatDate(value, mode === 'date' ? 'day' : 'time')}
      accessibilityHint={label}
      onPress={() =>
        DateTimePickerAndroid.open({ mode, value, onValueChange: (_event, date) => onChange(date) })
      }
    />
  );
}

function CompactPicker({ label, mode, value, onChange }: DateTimeFieldProps) {
  const { palette, scheme } = useAppearance();
  const { language } = useLanguage();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={value}
      locale={language}
      themeVariant={scheme}
      accentColor={palette.accent}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
