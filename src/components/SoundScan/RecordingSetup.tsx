import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BatteryWarning } from '@/components/BatterySafety/BatteryWarning';
import {
  AppText,
  Callout,
  Card,
  Icon,
  type IconName,
  ScrollContent,
  SectionLabel,
} from '@/components/shared';
import type { RecordingProblem } from '@/hooks/useRecording';
import { colors, spacing } from '@/theme';
import { NoiseFields } from './NoiseFields';
import { type NoiseDetails, RECORDING_INSTRUCTIONS } from './soundOptions';

const PROBLEM_NOTICES: Record<RecordingProblem, { title: string; message: string }> = {
  too_short: {
    title: 'That was too short',
    message: 'We need at least 5 seconds to hear a pattern. Record it again.',
  },
  interrupted: {
    title: 'The recording was interrupted',
    message: 'A call or another app stopped it before 5 seconds. Record it again.',
  },
  recorder_failed: {
    title: 'We couldn’t record',
    message: 'Another app may be using the microphone, or your phone may be out of space.',
  },
};

interface RecordingSetupProps {
  details: NoiseDetails;
  onDetailsChange: (details: NoiseDetails) => void;
  /** Why the previous attempt gave no recording. */
  problem?: RecordingProblem;
}

export function RecordingSetup({
  details,
  onDetailsChange,
  problem,
}: RecordingSetupProps): ReactElement {
  const tips: { icon: IconName; text: string }[] = [
    { icon: 'bike', text: RECORDING_INSTRUCTIONS[details.noiseCondition] },
    { icon: 'cellphone-sound', text: 'Hold the phone near the noise, clear of moving parts.' },
    {
      icon: 'headphones-off',
      text: 'Find a quiet spot. Disconnect earbuds, or their microphone is used.',
    },
    { icon: 'timer-outline', text: 'Record for 5 to 30 seconds.' },
  ];

  // The key resets the scroll position, so that a new problem is in view.
  return (
    <ScrollContent key={problem}>
      {problem && (
        <View role="alert">
          <Callout tone="watch" {...PROBLEM_NOTICES[problem]} />
        </View>
      )}
      <NoiseFields details={details} onChange={onDetailsChange} />
      {(details.area === 'motor' || details.area === 'other') && (
        <BatteryWarning message="Is the battery hissing, hot or swollen? Don’t record it. Keep away." />
      )}
      <View style={styles.section}>
        <SectionLabel>How to record it</SectionLabel>
        <Card>
          {tips.map(({ icon, text }) => (
            <View key={icon} style={styles.tip}>
              <Icon name={icon} color={colors.accent} />
              <AppText style={styles.tipText}>{text}</AppText>
            </View>
          ))}
        </Card>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tip: { flexDirection: 'row', gap: spacing.md },
  tipText: { flex: 1 },
});
