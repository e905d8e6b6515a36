import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared';
import { colors, radius, spacing, withAlpha } from '@/theme';
import { PhotoViewer } from './PhotoViewer';
import { ScanPhoto } from './ScanPhoto';

export const RESULT_PHOTO_HEIGHT = 140;

export function ResultPhoto({ scanId }: { scanId: string }): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="View photo full screen"
        onPress={() => setIsViewerOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <ScanPhoto scanId={scanId} style={styles.photo} />
        <View style={styles.expandIcon}>
          <Icon name="arrow-expand" size={16} color={colors.white} />
        </View>
      </Pressable>
      <PhotoViewer
        scanId={scanId}
        isVisible={isViewerOpen}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: RESULT_PHOTO_HEIGHT },
  pressed: { opacity: 0.8 },
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.black, 0.6),
  },
});
