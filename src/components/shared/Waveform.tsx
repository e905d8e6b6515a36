import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { type Color, colors } from '@/theme';

const BAR_WIDTH = 3;
// A silent bar keeps a length, so that its round caps form a dot.
const MIN_BAR_LENGTH = 0.1;

interface WaveformProps {
  /** One amplitude from 0 to 1 for each bar. About 48 bars suit a phone's width. */
  values: readonly number[];
  /** Total number of bars. Those beyond `values` are drawn as placeholder dots. */
  barCount?: number;
  /** From 0 to 1. Bars beyond this position are grey. */
  playedFraction?: number;
  height?: number;
  color?: Color;
  /** Fills the width of a column; pass `flex: 1` in a row. */
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the adjacent text describes the sound. */
export function Waveform({
  values,
  barCount = values.length,
  playedFraction = 1,
  height = 48,
  color = colors.accent,
  style,
}: WaveformProps): ReactElement {
  return (
    <View aria-hidden style={[{ height }, style]}>
      <Svg width="100%" height={height}>
        {Array.from({ length: barCount }, (_, index) => {
          const position = (index + 0.5) / barCount;
          const barLength = Math.max(
            Math.min(values[index] ?? 0, 1) * (height - BAR_WIDTH),
            MIN_BAR_LENGTH,
          );
          const isColored = index < values.length && position <= playedFraction;
          return (
            <Line
              key={index}
              x1={`${position * 100}%`}
              x2={`${position * 100}%`}
              y1={(height - barLength) / 2}
              y2={(height + barLength) / 2}
              stroke={isColored ? color : colors.unscanned}
              strokeWidth={BAR_WIDTH}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}
