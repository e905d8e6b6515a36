import { isToday } from 'date-fns/isToday';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, ListRow } from '@/components/shared';
import { useServices } from '@/hooks/useServices';
import { colors, radius } from '@/theme';
import { formatDay } from '@/utils/dates';

interface DayFieldProps {
  label: string;
  value: Date;
  /** Must be stable, as `DatePickerProps` requires. */
  onChange: (day: Date) => void;
}

/** Picks today or an earlier day. */
export function DayField({ label, value, onChange }: DayFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = useCallback(() => setIsOpen(false), []);
  const dayLabel = isToday(value) ? 'Today' : formatDay(value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={styles.field}>
      <AppText variant="caption">{label}</AppText>
      <Card isFlush style={styles.control}>
        <ListRow
          title={dayLabel}
          aria-label={`${label}: ${dayLabel}`}
          aria-expanded={isOpen}
          leading={<Icon name="calendar-outline" color={colors.textSecondary} />}
          trailing={
            <AppText variant="label" color={colors.accentText}>
              {isOpen ? 'Done' : 'Change'}
            </AppText>
          }
          onPress={togglePicker}
        />
      </Card>
      {isOpen && (
        <DatePicker
          value={value}
          maximumDate={new Date()}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: { borderRadius: radius.control },
});
