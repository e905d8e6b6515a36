import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs, radius, type Tone, toneColors, withAlpha } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Spoken description of what the bar measures. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  tone = 'accent',
  style,
}: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationsMs.medium }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: toneColors[tone].foreground }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.textSecondary, 0.2),
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
