import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '@/components/shared';
import { colors, radius, spacing } from '@/theme';
import { createChartScale, createLinePath, getTimeRange } from '@/utils/chartScale';
import { WEAR_LEVEL_LABELS } from '@/utils/labels';
import { getPartLabel } from '@/utils/parts';
import { joinDetails } from '@/utils/text';
import { getTrendLines, type Trend } from '@/utils/trends';

const MAX_POINT_COUNT = 12;
const WIDTH = 60;
const HEIGHT = 40;
const PLOT_AREA = { left: 3, right: WIDTH - 3, top: 3, bottom: HEIGHT - 3 };

interface TrendPreviewProps {
  trend: Trend;
  isBikeNamed: boolean;
  onPress: () => void;
}

function Sparkline({ trend }: { trend: Trend }): ReactElement {
  const scans = trend.scans.slice(-MAX_POINT_COUNT);
  const scale = createChartScale(getTimeRange(scans.map((scan) => scan.createdAt)), PLOT_AREA);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={getTrendLines({ ...trend, scans })
          .map((line) => createLinePath(line, scale))
          .join('')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {scans.map((scan) => (
        <Circle
          key={scan.id}
          cx={scale.getX(scan.createdAt)}
          cy={scale.getY(scan.wearScore)}
          r={2}
          fill={colors[scan.wearLevel]}
        />
      ))}
    </Svg>
  );
}

export function TrendPreview({ trend, isBikeNamed, onPress }: TrendPreviewProps): ReactElement {
  const label = getPartLabel(trend.partId, trend.bike);
  const latestScan = trend.currentScans.at(-1);
  const status = latestScan ? WEAR_LEVEL_LABELS[latestScan.wearLevel] : 'Replaced';

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={joinDetails(`Trend: ${label}`, isBikeNamed && trend.bike.nickname, status)}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.content}>
        <View>
          <AppText variant="label" numberOfLines={1}>
            {label}
          </AppText>
          {isBikeNamed && (
            <AppText variant="caption" numberOfLines={1} style={styles.nickname}>
              {trend.bike.nickname}
            </AppText>
          )}
        </View>
        <View style={styles.summary}>
          <View>
            <AppText variant="title" isTabular>
              {latestScan?.wearScore ?? 'New'}
            </AppText>
            <AppText variant="badge" color={colors[latestScan?.wearLevel ?? 'good']}>
              {status}
            </AppText>
          </View>
          <Sparkline trend={trend} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: 148,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.xs, padding: spacing.md },
  nickname: { maxWidth: 122 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
