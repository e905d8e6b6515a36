import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { ThemedRefreshControl } from './ThemedRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  ref?: Ref<ScrollView>;
}

/** Scrolls its children inside the page gutter, stacked with a gap. */
export function ScrollContent({
  onRefresh,
  isRefreshing = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      indicatorStyle="white"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={
        onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
