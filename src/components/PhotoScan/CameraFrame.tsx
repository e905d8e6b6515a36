import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared';
import { colors, radius, spacing, withAlpha } from '@/theme';

const CORNER_POSITIONS = [
  { top: 0, left: 0, borderTopWidth: 4, borderLeftWidth: 4 },
  { top: 0, right: 0, borderTopWidth: 4, borderRightWidth: 4 },
  { bottom: 0, left: 0, borderBottomWidth: 4, borderLeftWidth: 4 },
  { bottom: 0, right: 0, borderBottomWidth: 4, borderRightWidth: 4 },
];

export function CameraFrame({ caption }: { caption: string }): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {CORNER_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
      <View style={styles.caption}>
        <AppText variant="label" color={colors.white} align="center" maxFontSizeMultiplier={1.4}>
          {caption}
        </AppText>
        <AppText variant="caption" color={colors.text} align="center" maxFontSizeMultiplier={1.4}>
          Blurry? Move back to 20 cm and zoom.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  // The shadow's spread dims the whole screen outside the frame.
  frame: { flex: 1, maxHeight: 340, boxShadow: `0 0 0 1000px ${withAlpha(colors.black, 0.45)}` },
  corner: { position: 'absolute', width: 32, height: 32, borderColor: colors.white },
  caption: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: withAlpha(colors.black, 0.6),
  },
});
