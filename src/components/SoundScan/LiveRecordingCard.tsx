import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, ProgressBar, Waveform } from '@/components/shared';
import type { RecordingProgress } from '@/hooks/useRecording';
import { type Color, colors, spacing } from '@/theme';
import {
  formatTimer,
  isRecordingQuiet,
  MAX_RECORDING_MS,
  MIN_RECORDING_MS,
  WAVEFORM_BAR_COUNT,
} from '@/utils/recording';

function getHint({ durationMs, levels }: RecordingProgress): { text: string; color: Color } {
  if (durationMs < MIN_RECORDING_MS) {
    return { text: 'Keep going for at least 5 seconds', color: colors.textSecondary };
  }
  return isRecordingQuiet(levels)
    ? { text: 'Very quiet. Move the phone closer', color: colors.watch }
    : { text: 'Long enough, good level', color: colors.good };
}

export function LiveRecordingCard({ progress }: { progress: RecordingProgress }): ReactElement {
  const hint = getHint(progress);
  // A screen lock would interrupt the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Card hasGlow style={styles.card}>
      <View style={styles.timer}>
        <Badge label="Recording" tone="danger" icon="record" />
        <AppText variant="numeral" role="timer" isTabular>
          {formatTimer(progress.durationMs)}
        </AppText>
      </View>
      <Waveform
        values={progress.levels.slice(-WAVEFORM_BAR_COUNT)}
        barCount={WAVEFORM_BAR_COUNT}
        height={76}
      />
      <View style={styles.progress}>
        <ProgressBar progress={progress.durationMs / MAX_RECORDING_MS} label="Recording time" />
        <View style={styles.hintRow}>
          <AppText variant="caption" color={hint.color} aria-live="polite" style={styles.hint}>
            {hint.text}
          </AppText>
          <AppText variant="caption">{formatTimer(MAX_RECORDING_MS)}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  timer: { alignItems: 'center', gap: spacing.xs },
  progress: { gap: spacing.sm },
  hintRow: { flexDirection: 'row', gap: spacing.sm },
  hint: { flex: 1 },
});
