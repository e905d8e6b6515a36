import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type { DoneScanSummary } from '@/types/scan';
import { createChartScale, findNearestScan, getTimeRange } from '@/utils/chartScale';
import type { WearForecast } from '@/utils/forecast';
import { describeTrend } from '@/utils/trendDescriptions';
import type { Trend } from '@/utils/trends';
import { ChartAxes } from './ChartAxes';
import { ForecastLine, ReplacementMarks, SelectionRing } from './ChartAnnotations';
import { ChartSeries } from './ChartSeries';

const HEIGHT = 176;
const MARGIN = { left: 30, top: 20, bottom: 24 };
// Keeps the first and the last marker inside the bands.
const SERIES_INSET = 16;

interface TrendChartProps {
  trend: Trend;
  forecast: WearForecast | null;
  selectedScan: DoneScanSummary | undefined;
  onScanPress: (scan: DoneScanSummary) => void;
}

export function TrendChart({
  trend,
  forecast,
  selectedScan,
  onScanPress,
}: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const area = { left: MARGIN.left, right: width, top: MARGIN.top, bottom: HEIGHT - MARGIN.bottom };
  const timeRange = getTimeRange([
    ...trend.scans.map((scan) => scan.createdAt),
    ...trend.replacementTimestamps,
    ...(forecast ? [forecast.reachesDangerAt] : []),
  ]);
  const scale = createChartScale(timeRange, {
    ...area,
    left: area.left + SERIES_INSET,
    right: area.right - SERIES_INSET,
  });

  // Markers can be closer together than a finger is wide, so a tap selects the nearest one.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((position) => {
      const scan = findNearestScan(trend.scans, scale, position);
      if (scan) onScanPress(scan);
    });

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={describeTrend(trend)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <ChartAxes area={area} scale={scale} timeRange={timeRange} />
            <ReplacementMarks timestamps={trend.replacementTimestamps} area={area} scale={scale} />
            {forecast && <ForecastLine forecast={forecast} scale={scale} />}
            <ChartSeries trend={trend} scale={scale} />
            {selectedScan && <SelectionRing scan={selectedScan} scale={scale} />}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
