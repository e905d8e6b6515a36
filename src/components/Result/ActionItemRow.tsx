import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Icon, type IconName } from '@/components/shared';
import { spacing, toneColors, type Tone } from '@/theme';
import type { ActionItem, Urgency } from '@/types/api';
import { URGENCY_LABELS } from '@/utils/labels';

const URGENCY_STYLES: Record<Urgency, { icon: IconName; tone: Tone }> = {
  keep_riding: { icon: 'bike', tone: 'good' },
  monitor: { icon: 'eye-outline', tone: 'neutral' },
  service_soon: { icon: 'wrench-outline', tone: 'watch' },
  replace_now: { icon: 'alert-octagon-outline', tone: 'danger' },
};

export function ActionItemRow({ actionItem }: { actionItem: ActionItem }): ReactElement {
  const { icon, tone } = URGENCY_STYLES[actionItem.urgency];

  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} color={toneColors[tone].foreground} />
      <View style={styles.body}>
        <AppText variant="bodyMedium" style={styles.text}>
          {actionItem.text}
        </AppText>
        <Badge label={URGENCY_LABELS[actionItem.urgency]} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  // The badge follows a short text on its line, and moves below a long one.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { flexGrow: 1, flexShrink: 1 },
});
