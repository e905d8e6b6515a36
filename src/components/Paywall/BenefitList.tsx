import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconBox, type IconName } from '@/components/shared';
import { spacing } from '@/theme';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'infinity', title: 'Unlimited photo scans', detail: 'Every part of every bike' },
  { icon: 'waveform', title: 'Sound scans', detail: 'Find that click, grind or whine' },
  { icon: 'trending-up', title: 'Wear forecasts', detail: 'See when a part will wear out' },
  { icon: 'file-document-outline', title: 'Shop reports', detail: 'A PDF for your mechanic' },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconBox icon={icon} />
          <View style={styles.text}>
            <AppText variant="bodyMedium">{title}</AppText>
            <AppText variant="caption">{detail}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
