import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/shared';
import { spacing } from '@/theme';
import type { Bike } from '@/types/api';
import type { PartId } from '@/types/part';
import { getPartLabel } from '@/utils/parts';

// Keeps most of the previous chip in view.
const SELECTED_CHIP_OFFSET = 104;

interface PartFilterProps {
  bike: Bike | undefined;
  partIds: PartId[];
  /** Undefined for all parts. */
  selectedPartId: PartId | undefined;
  onSelect: (partId: PartId | undefined) => void;
}

export function PartFilter({
  bike,
  partIds,
  selectedPartId,
  onSelect,
}: PartFilterProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipXByPartId = useRef(new Map<PartId | undefined, number>());

  // A trend preview can select a part whose chip is off the screen.
  useEffect(() => {
    const chipX = chipXByPartId.current.get(selectedPartId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(chipX - SELECTED_CHIP_OFFSET, 0) });
  }, [selectedPartId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Filter by part"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...partIds].map((partId) => (
        <View
          key={partId ?? 'all'}
          onLayout={({ nativeEvent }) => chipXByPartId.current.set(partId, nativeEvent.layout.x)}
        >
          <Chip
            label={partId ? getPartLabel(partId, bike) : 'All parts'}
            isSelected={partId === selectedPartId}
            onPress={() => onSelect(partId)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
