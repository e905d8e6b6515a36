import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/shared';
import { colors, spacing } from '@/theme';

export function Disclaimer(): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="information-outline" size={18} color={colors.textSecondary} />
      {/* Pinned text at its largest size would leave no room for the steps. */}
      <AppText variant="caption" maxFontSizeMultiplier={1.4} style={styles.text}>
        This guide is advice only. Brake or electrical work may need a professional.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginVertical: -spacing.xs },
  text: { flex: 1 },
});
