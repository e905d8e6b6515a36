import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius, withAlpha } from '@/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One pulsing block. Compose several in the shape of the content, and label their container. */
export function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = radius.badge,
  style,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { width, height, borderRadius }, style, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: withAlpha(colors.textSecondary, 0.16) },
});
