import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, durationsMs } from '@/theme';
import { WEAR_BANDS } from '@/utils/wearBands';

import { AppText } from './AppText';
import { createArcPath } from './geometry';

const VIEW_BOX = '0 0 120 120';
const CENTER = { x: 60, y: 60 };
const ARC_RADIUS = 50;
const START_DEGREES = 145;
const DEGREES_PER_POINT = 2.5;
// Leaves room for the round caps of adjacent bands.
const BAND_INSET_DEGREES = 5;
// The arc is open at the bottom, so the gauge is wider than it is high.
const HEIGHT_RATIO = 0.84;

interface WearGaugeProps {
  /** From 0 (new) to 100 (worn out). */
  score: number;
  /** Width of the gauge. */
  size?: number;
}

export function WearGauge({ score, size = 120 }: WearGaugeProps): ReactElement {
  const markerScore = useSharedValue(0);
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${START_DEGREES + markerScore.get() * DEGREES_PER_POINT}deg` }],
  }));

  useEffect(() => {
    markerScore.set(
      withTiming(score, { duration: durationsMs.long, easing: Easing.out(Easing.cubic) }),
    );
  }, [markerScore, score]);

  const scale = size / 120;
  return (
    <View
      accessible
      role="img"
      aria-label={`Wear score ${score} out of 100`}
      style={[styles.gauge, { width: size, height: size * HEIGHT_RATIO }]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={styles.layer}>
        {WEAR_BANDS.map(({ level, minScore, maxScore }) => (
          <Path
            key={minScore}
            d={createArcPath(
              CENTER,
              ARC_RADIUS,
              START_DEGREES + minScore * DEGREES_PER_POINT + BAND_INSET_DEGREES,
              START_DEGREES + maxScore * DEGREES_PER_POINT - BAND_INSET_DEGREES,
            )}
            fill="none"
            stroke={colors[level]}
            strokeWidth={8}
            strokeLinecap="round"
            opacity={score >= minScore && score <= maxScore ? 1 : 0.35}
          />
        ))}
      </Svg>
      <Animated.View style={[styles.layer, { width: size, height: size }, markerStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle
            cx={CENTER.x + ARC_RADIUS}
            cy={CENTER.y}
            r={7.5}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={3}
          />
        </Svg>
      </Animated.View>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: 34 * scale, lineHeight: 40 * scale }}
      >
        {score}
      </AppText>
      <AppText
        variant="caption"
        allowFontScaling={false}
        style={{ fontSize: 11 * scale, lineHeight: 16 * scale, marginBottom: 6 * scale }}
      >
        wear / 100
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, left: 0 },
});
