import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldMessage, IconButton, Spinner, Waveform } from '@/components/shared';
import { useIsOnline } from '@/hooks/useDeviceState';
import { usePlayback } from '@/hooks/usePlayback';
import type { PlaybackSource } from '@/services/audioPlayback';
import { spacing } from '@/theme';
import { downsampleLevels, formatTimer, WAVEFORM_BAR_COUNT } from '@/utils/recording';

const MIN_BAR_SPACING = 4.5;

interface RecordingPlayerProps {
  source: PlaybackSource;
  /** Amplitudes from 0 to 1, evenly spaced in time. */
  levels: readonly number[];
  durationMs: number;
}

export function RecordingPlayer({
  source,
  levels,
  durationMs,
}: RecordingPlayerProps): ReactElement {
  const { state, play, stop } = usePlayback(source);
  const isOnline = useIsOnline();
  const [barCount, setBarCount] = useState(WAVEFORM_BAR_COUNT);
  const isActive = state.status === 'loading' || state.status === 'playing';
  const isUnavailable = !isOnline && !isActive && source.uri.startsWith('http');
  const hasFailed = state.status === 'failed' && !isUnavailable;

  return (
    <View style={styles.player}>
      <View style={styles.row}>
        <IconButton
          variant="filled"
          icon={isActive ? 'stop' : 'play'}
          label={isActive ? 'Stop playback' : 'Play recording'}
          isDisabled={isUnavailable}
          onPress={isActive ? stop : play}
        />
        <View
          style={styles.waveform}
          onLayout={({ nativeEvent: { layout } }) =>
            setBarCount(Math.min(Math.floor(layout.width / MIN_BAR_SPACING), WAVEFORM_BAR_COUNT))
          }
        >
          <Waveform
            values={downsampleLevels(levels, barCount)}
            playedFraction={state.status === 'playing' ? state.playedFraction : 1}
            height={44}
          />
        </View>
        <View style={styles.time}>
          {state.status === 'loading' ? (
            <Spinner label="Loading the recording" />
          ) : (
            <AppText variant="caption" isTabular>
              {formatTimer(state.status === 'playing' ? state.positionMs : durationMs)}
            </AppText>
          )}
        </View>
      </View>
      <FieldMessage
        hint={isUnavailable ? 'Playing this recording needs a connection.' : undefined}
        error={hasFailed ? 'The recording didn’t play. Tap play to try again.' : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  waveform: { flex: 1 },
  time: { alignItems: 'flex-end', minWidth: 30 },
});
