import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/theme';

/** Android reopens its dialog when a callback changes, so both must be stable. */
export interface DatePickerProps {
  value: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
  onClose: () => void;
}

/** While it is mounted: a calendar in the layout on iOS, a dialog on Android. */
export function DeviceDatePicker({
  value,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const selectDate = useCallback(
    (_event: unknown, date: Date) => {
      if (Platform.OS === 'android') onClose();
      onChange(date);
    },
    [onChange, onClose],
  );

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="dark"
      accentColor={colors.accent}
      value={value}
      maximumDate={maximumDate}
      onValueChange={selectDate}
      onDismiss={onClose}
    />
  );
}
