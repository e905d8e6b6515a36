import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MeasurementSummary } from '@/components/Measurement/MeasurementSummary';
import { AppText, Card, WearBadge, WearGauge } from '@/components/shared';
import { RecordingSummary } from '@/components/SoundScan/RecordingSummary';
import { colors, spacing } from '@/theme';
import type { DoneScan } from '@/types/scan';
import { SAFETY_RISK_LABELS } from '@/utils/labels';
import { ResultPhoto } from './ResultPhoto';

export function SummaryCard({ scan }: { scan: DoneScan }): ReactElement {
  return (
    <Card isFlush>
      {scan.kind === 'photo' && <ResultPhoto scanId={scan.id} />}
      {scan.kind === 'measurement' && (
        <MeasurementSummary scan={scan} readingColor={colors[scan.wearLevel]} />
      )}
      <View style={styles.body}>
        {scan.kind === 'audio' && <RecordingSummary scan={scan} />}
        <View style={styles.gaugeRow}>
          <WearGauge score={scan.wearScore} size={112} />
          <View style={styles.risk}>
            <WearBadge level={scan.wearLevel} />
            <AppText variant="title" role="heading">
              {SAFETY_RISK_LABELS[scan.safetyRisk]}
            </AppText>
            {scan.safetyRisk === 'safe' && (
              <AppText variant="caption">
                For this {scan.kind === 'audio' ? 'noise' : 'part'} only
              </AppText>
            )}
          </View>
        </View>
        <AppText color={colors.textSecondary}>{scan.safetySummary}</AppText>
        {scan.modelName !== null && <AppText variant="caption">AI model: {scan.modelName}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  gaugeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  risk: { flex: 1, gap: 6 },
});
