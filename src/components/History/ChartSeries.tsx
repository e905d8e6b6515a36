import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { colors } from '@/theme';
import type { WearLevel } from '@/types/api';
import type { DoneScanSummary } from '@/types/scan';
import { type ChartScale, createLinePath } from '@/utils/chartScale';
import { getTrendLines, isMeasurement, type Trend } from '@/utils/trends';
import { WEAR_BANDS } from '@/utils/wearBands';

const MAX_SPARSE_POINT_COUNT = 30;
const SPARSE_STYLE = { markerRadius: 5.5, markerOutlineWidth: 1.5, lineWidth: 2 };
const DENSE_STYLE = { markerRadius: 1.8, markerOutlineWidth: 0, lineWidth: 0.75 };
// A diamond needs a longer radius than a circle to look as large.
const DIAMOND_SCALE = 1.4;

interface ChartSeriesProps {
  trend: Trend;
  scale: ChartScale;
}

function createMarkerPath(scan: DoneScanSummary, scale: ChartScale, radius: number): string {
  const [x, y] = [scale.getX(scan.createdAt), scale.getY(scan.wearScore)];
  if (isMeasurement(scan)) {
    const extent = radius * DIAMOND_SCALE;
    return `M${x - extent} ${y}L${x} ${y - extent}L${x + extent} ${y}L${x} ${y + extent}Z`;
  }
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}Z`;
}

/** Estimates come first, so that a measurement covers an estimate at the same position. */
function groupMarkers(scans: DoneScanSummary[]): { level: WearLevel; scans: DoneScanSummary[] }[] {
  return [scans.filter((scan) => !isMeasurement(scan)), scans.filter(isMeasurement)].flatMap(
    (sameShapeScans) =>
      WEAR_BANDS.map(({ level }) => ({
        level,
        scans: sameShapeScans.filter(({ wearLevel }) => wearLevel === level),
      })),
  );
}

/** Markers of one shape and wear level share one path, so a long series adds no native views. */
export function ChartSeries({ trend, scale }: ChartSeriesProps): ReactElement {
  const { markerRadius, markerOutlineWidth, lineWidth } =
    trend.scans.length > MAX_SPARSE_POINT_COUNT ? DENSE_STYLE : SPARSE_STYLE;

  return (
    <G>
      {getTrendLines(trend).map((line, index) => (
        <Path
          key={index}
          d={createLinePath(line, scale)}
          fill="none"
          stroke={line.some(isMeasurement) ? colors.text : colors.accent}
          strokeWidth={lineWidth}
          strokeLinejoin="round"
        />
      ))}
      {groupMarkers(trend.scans).map(({ level, scans }, index) => (
        <Path
          key={index}
          d={scans.map((scan) => createMarkerPath(scan, scale, markerRadius)).join('')}
          fill={colors[level]}
          stroke={colors.card}
          strokeWidth={markerOutlineWidth}
        />
      ))}
    </G>
  );
}
