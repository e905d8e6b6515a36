import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { colors } from '@/theme';
import type { DoneScanSummary } from '@/types/scan';
import type { ChartScale, PlotArea } from '@/utils/chartScale';
import type { WearForecast } from '@/utils/forecast';
import { MIN_DANGER_SCORE } from '@/utils/wearBands';
import { ChartLabel } from './ChartLabel';

const REPLACED_LABEL_HALF_WIDTH = 28;

interface ReplacementMarksProps {
  timestamps: string[];
  area: PlotArea;
  scale: ChartScale;
}

/** Only the last mark has a label, because the labels of close marks would overlap. */
export function ReplacementMarks({ timestamps, area, scale }: ReplacementMarksProps): ReactElement {
  const positions = timestamps.map((timestamp) => scale.getX(timestamp));
  const lastX = positions.at(-1);
  return (
    <G>
      {positions.map((x, index) => (
        <Line
          key={index}
          x1={x}
          x2={x}
          y1={area.top - 3}
          y2={area.bottom}
          stroke={colors.textSecondary}
          strokeDasharray="3 3"
        />
      ))}
      {lastX !== undefined && (
        <ChartLabel
          x={Math.min(lastX, area.right - REPLACED_LABEL_HALF_WIDTH)}
          y={area.top - 8}
          textAnchor="middle"
        >
          Replaced
        </ChartLabel>
      )}
    </G>
  );
}

interface ForecastLineProps {
  forecast: WearForecast;
  scale: ChartScale;
}

export function ForecastLine({ forecast, scale }: ForecastLineProps): ReactElement {
  const endX = scale.getX(forecast.reachesDangerAt);
  const endY = scale.getY(MIN_DANGER_SCORE);
  return (
    <G>
      <Line
        x1={scale.getX(forecast.fromScan.createdAt)}
        y1={scale.getY(forecast.fromScan.wearScore)}
        x2={endX}
        y2={endY}
        stroke={colors.accentText}
        strokeWidth={2}
        strokeDasharray="4 4"
      />
      <Circle cx={endX} cy={endY} r={4} fill={colors.card} stroke={colors.danger} strokeWidth={2} />
    </G>
  );
}

interface SelectionRingProps {
  scan: DoneScanSummary;
  scale: ChartScale;
}

export function SelectionRing({ scan, scale }: SelectionRingProps): ReactElement {
  return (
    <Circle
      cx={scale.getX(scan.createdAt)}
      cy={scale.getY(scan.wearScore)}
      r={10}
      fill="none"
      stroke={colors.text}
      strokeWidth={1.5}
    />
  );
}
