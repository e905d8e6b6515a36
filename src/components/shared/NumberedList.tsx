import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, toneColors } from '@/theme';

import { AppText } from './AppText';

interface NumberedListProps {
  items: readonly string[];
  tone?: Tone;
}

export function NumberedList({ items, tone = 'accent' }: NumberedListProps): ReactElement {
  const { text, background } = toneColors[tone];

  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={item} accessible style={styles.item}>
          <View style={[styles.marker, { backgroundColor: background }]}>
            <AppText variant="badge" color={text} isTabular>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
});
