import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared';
import { useScanMediaSource } from '@/hooks/useScanMediaSource';
import { spacing } from '@/theme';
import type { Scan } from '@/types/api';
import { WAVEFORM_BAR_COUNT } from '@/utils/recording';
import { describeSound } from '@/utils/soundDescription';
import { RecordingPlayer } from './RecordingPlayer';

const FLAT_ENVELOPE = Array.from({ length: WAVEFORM_BAR_COUNT }, () => 0);

/** Has no surface or padding of its own: put it in a `Card`. */
export function RecordingSummary({ scan }: { scan: Scan }): ReactElement {
  const { acousticFeatures, durationSec, noiseCondition } = scan;
  const source = useScanMediaSource(scan, 'media');

  return (
    <View style={styles.summary}>
      <RecordingPlayer
        source={source}
        levels={acousticFeatures?.envelope ?? FLAT_ENVELOPE}
        durationMs={(durationSec ?? 0) * 1000}
      />
      {acousticFeatures && (
        <AppText variant="caption">{describeSound(acousticFeatures, noiseCondition)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
