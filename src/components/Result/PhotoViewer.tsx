import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/shared';
import { ModalOverlay } from '@/components/shared/ModalOverlay';
import { colors, spacing } from '@/theme';
import { ScanPhoto } from './ScanPhoto';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Keeps the scaled photo's edges from moving inside the screen's. */
function clampOffset(offset: number, screenLength: number, scale: number): number {
  'worklet';
  const maxOffset = (screenLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

function ZoomablePhoto({ scanId }: { scanId: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offset.set({
        x: clampOffset(offset.get().x + changeX, width, scale.get()),
        y: clampOffset(offset.get().y + changeY, height, scale.get()),
      });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, width, scale.get()) },
      { translateY: clampOffset(offset.get().y, height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[styles.fill, zoomStyle]}>
        <ScanPhoto scanId={scanId} contentFit="contain" style={styles.fill} />
      </Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  scanId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function PhotoViewer({ scanId, isVisible, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();

  // On Android, a modal is outside the app's GestureHandlerRootView.
  return (
    <ModalOverlay isVisible={isVisible} label="Photo" onDismiss={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <ZoomablePhoto scanId={scanId} />
        <IconButton
          icon="close"
          label="Close"
          variant="overlay"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  closeButton: { position: 'absolute', left: spacing.gutter },
});
