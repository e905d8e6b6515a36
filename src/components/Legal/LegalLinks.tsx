import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { radius, sizes, spacing } from '@/theme';

const LINKS = [
  { documentId: 'terms', label: 'Terms' },
  { documentId: 'privacy', label: 'Privacy' },
] as const;

export function LegalLinks(): ReactElement {
  const navigation = useRootNavigation();

  return (
    <View style={styles.row}>
      {LINKS.map(({ documentId, label }) => (
        <TouchableRipple
          key={documentId}
          borderless
          role="button"
          onPress={() => navigation.navigate('Legal', { documentId })}
          style={styles.link}
        >
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  link: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  label: { textDecorationLine: 'underline' },
});
