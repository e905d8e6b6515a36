import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import { colors } from '@/theme';
import { type ChartScale, getTimeTicks, type PlotArea, type TimeRange } from '@/utils/chartScale';
import { MAX_WEAR_SCORE, WEAR_BANDS } from '@/utils/wearBands';
import { ChartLabel } from './ChartLabel';

const MIN_TICK_SPACING = 50;
const SCORE_TICKS = [...WEAR_BANDS.map(({ minScore }) => minScore), MAX_WEAR_SCORE];

interface ChartAxesProps {
  area: PlotArea;
  scale: ChartScale;
  timeRange: TimeRange;
}

export function ChartAxes({ area, scale, timeRange }: ChartAxesProps): ReactElement {
  const plotWidth = area.right - area.left;
  const timeTicks = getTimeTicks(timeRange, Math.floor(plotWidth / MIN_TICK_SPACING));

  return (
    <G>
      {WEAR_BANDS.map(({ level, minScore, maxScore }) => (
        <Rect
          key={level}
          x={area.left}
          y={scale.getY(maxScore)}
          width={plotWidth}
          height={scale.getY(minScore) - scale.getY(maxScore)}
          fill={colors[level]}
          fillOpacity={0.12}
        />
      ))}
      {SCORE_TICKS.map((score) => (
        <ChartLabel key={score} x={area.left - 7} y={scale.getY(score) + 4} textAnchor="end">
          {score}
        </ChartLabel>
      ))}
      {timeTicks.map(({ timeMs, label, anchor }) => {
        const x = scale.getX(timeMs);
        return (
          <G key={timeMs}>
            <Line x1={x} x2={x} y1={area.bottom} y2={area.bottom + 4} stroke={colors.unscanned} />
            <ChartLabel x={x} y={area.bottom + 19} textAnchor={anchor}>
              {label}
            </ChartLabel>
          </G>
        );
      })}
    </G>
  );
}
