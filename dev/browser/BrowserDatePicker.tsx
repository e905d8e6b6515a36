import { lightFormat } from 'date-fns/lightFormat';
import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerProps } from '@/services/datePicker';
import { colors, fontFamilies, radius, spacing } from '@/theme';

const INPUT_FORMAT = 'yyyy-MM-dd';

const INPUT_STYLE: CSSProperties = {
  padding: spacing.md,
  border: `1px solid ${colors.accent}`,
  borderRadius: radius.control,
  background: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  font: `16px ${fontFamilies.regular}`,
};

export function BrowserDatePicker({ value, maximumDate, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Day"
      defaultValue={lightFormat(value, INPUT_FORMAT)}
      max={lightFormat(maximumDate, INPUT_FORMAT)}
      onChange={({ target }) => target.value && onChange(new Date(`${target.value}T00:00`))}
      style={INPUT_STYLE}
    />
  );
}
