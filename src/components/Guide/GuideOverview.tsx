import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Divider, Icon } from '@/components/shared';
import { type Color, colors, spacing } from '@/theme';
import type { Difficulty, Guide } from '@/types/api';
import { formatMinutes, isDamagedBatteryGuide } from '@/utils/guides';

const DIFFICULTY_STYLES: Record<Difficulty, { label: string; color: Color }> = {
  easy: { label: 'Easy', color: colors.good },
  medium: { label: 'Medium', color: colors.watch },
  hard: { label: 'Hard', color: colors.danger },
};

export function GuideOverview({ guide }: { guide: Guide }): ReactElement {
  const { title, summary, tools, parts } = guide;
  const difficulty = DIFFICULTY_STYLES[guide.difficulty];
  const facts = [
    { label: 'Difficulty', value: difficulty.label, color: difficulty.color },
    { label: 'Time', value: formatMinutes(guide.estMinutes), color: colors.text },
    { label: 'Tools', value: String(tools.length || 'None'), color: colors.text },
  ];

  return (
    <Card>
      <View style={styles.section}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{summary}</AppText>
      </View>

      {/* "Easy" would understate the danger of a damaged battery. */}
      {isDamagedBatteryGuide(guide) ? (
        <Badge label="Never repair a battery yourself" tone="danger" icon="hand-back-right-off" />
      ) : (
        <View style={styles.facts}>
          {facts.map(({ label, value, color }) => (
            <View key={label} accessible style={styles.fact}>
              <AppText variant="caption">{label}</AppText>
              <AppText variant="title" color={color}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}

      {tools.length > 0 && (
        <View style={styles.tools}>
          {tools.map((tool) => (
            <Badge key={tool} label={tool} tone="accent" />
          ))}
        </View>
      )}

      {parts.length > 0 && (
        <>
          <Divider />
          <View style={styles.section}>
            <AppText variant="caption">Parts to buy</AppText>
            {parts.map((part) => (
              <View key={part} style={styles.part}>
                <Icon name="cart-outline" size={18} color={colors.textSecondary} />
                <AppText variant="label" style={styles.partName}>
                  {part}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  part: { flexDirection: 'row', gap: spacing.sm },
  partName: { flex: 1 },
});
