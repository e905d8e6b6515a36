import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/shared';
import { colors, DISABLED_OPACITY, radius, sizes, spacing } from '@/theme';

interface CameraControlsProps {
  isZoomed: boolean;
  isShutterDisabled: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onShutterPress: () => void;
  onOpenLibrary: () => void;
}

export function CameraControls({
  isZoomed,
  isShutterDisabled,
  onZoomChange,
  onShutterPress,
  onOpenLibrary,
}: CameraControlsProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.xl }]}>
      <IconButton
        icon="image-outline"
        label="Library"
        variant="overlay"
        size={sizes.control}
        onPress={onOpenLibrary}
      />
      <Pressable
        role="button"
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={onShutterPress}
        style={[styles.shutter, isShutterDisabled && styles.disabled]}
      >
        {({ pressed }) => <View style={[styles.shutterDisc, pressed && styles.pressed]} />}
      </Pressable>
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        variant={isZoomed ? 'filled' : 'overlay'}
        size={sizes.control}
        onPress={() => onZoomChange(!isZoomed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radius.pill,
  },
  shutterDisc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.white },
  pressed: { transform: [{ scale: 0.88 }] },
  disabled: { opacity: DISABLED_OPACITY },
});
