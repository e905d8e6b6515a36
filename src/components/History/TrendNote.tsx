import type { ReactElement } from 'react';
import { AppText, Callout } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { colors } from '@/theme';
import type { WearForecast } from '@/utils/forecast';
import { describeForecast } from '@/utils/trendDescriptions';
import type { Trend } from '@/utils/trends';

interface TrendNoteProps {
  trend: Trend;
  forecast: WearForecast | null;
  isPro: boolean;
}

export function TrendNote({ trend, forecast, isPro }: TrendNoteProps): ReactElement | null {
  const navigation = useRootNavigation();

  if (forecast && isPro) {
    return (
      <AppText variant="caption" color={colors.text}>
        {describeForecast(forecast)}
      </AppText>
    );
  }
  if (forecast) {
    return (
      <Callout
        icon="trending-up"
        message="See when it will reach Danger, with Pro."
        onPress={() => navigation.navigate('Paywall', { reason: 'forecast' })}
      />
    );
  }
  if (trend.scans.length === 1) {
    return <AppText variant="caption">Check it again in a few weeks to see a trend.</AppText>;
  }
  return null;
}
