import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, BikeDiagram, type BikePartColors, Card } from '@/components/shared';
import { colors, radius, spacing, type Tone, toneColors } from '@/theme';
import type { Bike } from '@/types/api';
import type { PartId } from '@/types/part';
import { PART_STATUS_LABELS, type PartCondition } from '@/utils/partConditions';
import { getPartLabel } from '@/utils/parts';
import { PART_STATUS_TONES } from './partStatusTones';

interface DiagramCardProps {
  bike: Bike;
  conditions: PartCondition[];
  hasScans: boolean;
  onPartPress: (partId: PartId) => void;
}

function getPartColors(conditions: PartCondition[]): BikePartColors {
  return Object.fromEntries(
    conditions
      .filter(({ status }) => status !== 'unchecked')
      .map(({ partId, status }) => [partId, toneColors[PART_STATUS_TONES[status]].foreground]),
  );
}

/** A new part counts as good, which keeps the badges on one line. */
function countStatuses(conditions: PartCondition[]): { label: string; tone: Tone }[] {
  const statuses = conditions.map(({ status }) => (status === 'new' ? 'good' : status));
  return [...new Set(statuses)].map((status) => {
    const partCount = statuses.filter((candidate) => candidate === status).length;
    return { label: `${partCount} ${PART_STATUS_LABELS[status]}`, tone: PART_STATUS_TONES[status] };
  });
}

export function DiagramCard({
  bike,
  conditions,
  hasScans,
  onPartPress,
}: DiagramCardProps): ReactElement {
  const { motorPosition, brakeType, driveType } = bike;
  const diagramProps = { motorPosition, brakeType, driveType, onPartPress, maxWidth: 300 };

  if (!hasScans) {
    return (
      <Card hasGlow>
        <BikeDiagram {...diagramProps} partColors={{ chain: colors.accent }} />
        <AppText variant="heading" align="center" style={styles.emptyMessage}>
          {`No scans yet — start with a photo of your ${getPartLabel('chain', bike).toLowerCase()}.`}
        </AppText>
      </Card>
    );
  }

  const statusCounts = countStatuses(conditions);
  return (
    <Card style={styles.card}>
      <LinearGradient colors={[colors.accentSurface, colors.card]} style={styles.gradient} />
      <BikeDiagram
        {...diagramProps}
        partColors={getPartColors(conditions)}
        summary={`Parts of your bike: ${statusCounts.map(({ label }) => label).join(', ')}`}
      />
      <View style={styles.counts}>
        {statusCounts.map((statusCount) => (
          <Badge key={statusCount.label} {...statusCount} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.card - 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  emptyMessage: { alignSelf: 'center', maxWidth: 270 },
});
