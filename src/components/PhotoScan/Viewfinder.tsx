import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppText, getPartGlyphName, IconButton, PartGlyph } from '@/components/shared';
import { colors, radius, sizes, spacing, withAlpha } from '@/theme';
import type { Bike } from '@/types/api';
import type { PartFields } from '@/types/part';
import { getPartId, getPartLabel } from '@/utils/parts';
import { getPhotoGuidance } from '@/utils/photoGuidance';
import { CameraControls } from './CameraControls';
import { CameraFrame } from './CameraFrame';

// About 2× on most phones: `zoom` is an exponent of the maximum on iOS, and a fraction on Android.
const CLOSE_UP_ZOOM = Platform.OS === 'ios' ? 0.15 : 0.25;

export interface ViewfinderProps {
  bike: Bike;
  part: PartFields;
  onCapture: (photoUri: string) => void;
  onOpenLibrary: () => void;
  onBack: () => void;
  onMountError: () => void;
}

export function Viewfinder({
  bike,
  part,
  onCapture,
  onOpenLibrary,
  onBack,
  onMountError,
}: ViewfinderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const capture = useMutation({ mutationFn: (camera: CameraView) => camera.takePictureAsync() });
  const partId = getPartId(part);

  function takePhoto(): void {
    if (!cameraRef.current) return;
    void impactAsync();
    capture.mutate(cameraRef.current, {
      onSuccess: ({ uri }) => onCapture(uri),
      onError: () =>
        Toast.show({
          type: 'error',
          text1: 'Couldn’t take the photo',
          text2: 'Check that your phone has free space, then try again.',
        }),
    });
  }

  return (
    <View style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <CameraView
          ref={cameraRef}
          responsiveOrientationWhenOrientationLocked
          enableTorch={isTorchOn}
          zoom={isZoomed ? CLOSE_UP_ZOOM : 0}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={styles.container}
        />
      </View>
      <View style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon="close" label="Close camera" variant="overlay" onPress={onBack} />
        <View style={styles.partLabel}>
          <PartGlyph name={getPartGlyphName(partId, bike)} size={22} color={colors.white} />
          <AppText variant="label" role="heading" color={colors.white} style={styles.partText}>
            {getPartLabel(partId, bike)}
          </AppText>
        </View>
        <IconButton
          icon="flashlight"
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          variant={isTorchOn ? 'filled' : 'overlay'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <CameraFrame caption={getPhotoGuidance(part.component, bike).frameCaption} />
      <CameraControls
        isZoomed={isZoomed}
        isShutterDisabled={!isReady || capture.isPending}
        onZoomChange={setIsZoomed}
        onShutterPress={takePhoto}
        onOpenLibrary={onOpenLibrary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  topBar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  partLabel: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.black, 0.6),
  },
  partText: { flexShrink: 1 },
});
