import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/shared';
import { spacing } from '@/theme';

export function MenuSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
