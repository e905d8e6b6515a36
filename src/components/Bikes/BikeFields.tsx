import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button, SegmentedControl, TextField } from '@/components/shared';
import type { BikeForm } from '@/hooks/useBikeForm';
import { spacing } from '@/theme';
import { MAX_NICKNAME_LENGTH, type BikeFormValues } from '@/utils/bikeForm';

const MOTOR_OPTIONS = [
  { value: 'hub', label: 'Hub' },
  { value: 'mid', label: 'Mid' },
  { value: 'none', label: 'No motor' },
] as const;

const MOTOR_HINTS = {
  hub: 'A hub motor sits in the middle of a wheel.',
  mid: 'A mid motor sits between the pedals.',
  none: 'Guides will leave out the battery steps.',
  unknown: 'In a wheel’s hub, or between the pedals?',
};

const BRAKE_OPTIONS = [
  { value: 'disc', label: 'Disc' },
  { value: 'rim', label: 'Rim' },
] as const;

const DRIVE_OPTIONS = [
  { value: 'chain', label: 'Chain' },
  { value: 'belt', label: 'Belt' },
] as const;

export function BikeFields({ form }: { form: BikeForm }): ReactElement {
  const { values, errors, updateValues } = form;
  const [isExpanded, setIsExpanded] = useState(Boolean(values.brakeType ?? values.driveType));
  const makeInput = useRef<TextInput>(null);
  const modelInput = useRef<TextInput>(null);

  function toggleOption<Name extends keyof BikeFormValues>(
    name: Name,
    value: BikeFormValues[Name],
  ): void {
    updateValues({ [name]: values[name] === value ? null : value });
  }

  return (
    <>
      <TextField
        label="Nickname"
        placeholder="What do you call it?"
        value={values.nickname}
        error={errors.nickname}
        counterLimit={MAX_NICKNAME_LENGTH}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(nickname) => updateValues({ nickname })}
        onSubmitEditing={() => makeInput.current?.focus()}
      />
      <View style={styles.row}>
        <TextField
          ref={makeInput}
          label="Make (optional)"
          value={values.make}
          error={errors.make}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(make) => updateValues({ make })}
          onSubmitEditing={() => modelInput.current?.focus()}
          style={styles.column}
        />
        <TextField
          ref={modelInput}
          label="Model (optional)"
          value={values.model}
          error={errors.model}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(model) => updateValues({ model })}
          style={styles.column}
        />
      </View>
      <SegmentedControl
        label="Motor position (optional)"
        options={MOTOR_OPTIONS}
        value={values.motorPosition}
        hint={MOTOR_HINTS[values.motorPosition ?? 'unknown']}
        onChange={(value) => toggleOption('motorPosition', value)}
      />
      {isExpanded ? (
        <>
          <SegmentedControl
            label="Brakes (optional)"
            options={BRAKE_OPTIONS}
            value={values.brakeType}
            hint="Disc brakes grip a metal disc at the hub."
            onChange={(value) => toggleOption('brakeType', value)}
          />
          <SegmentedControl
            label="Drive (optional)"
            options={DRIVE_OPTIONS}
            value={values.driveType}
            hint="A belt is a toothed band in place of a chain."
            onChange={(value) => toggleOption('driveType', value)}
          />
        </>
      ) : (
        <Button
          label="More details"
          variant="text"
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  expandButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginTop: -spacing.sm },
});
