import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { ScanPhoto } from '@/components/Result/ScanPhoto';
import { Card, IconBox } from '@/components/shared';
import { colors, withAlpha } from '@/theme';
import type { ScanKind } from '@/types/api';

const SWEEP_DURATION_MS = 2_200;
const TRAIL_HEIGHT = 88;

function SweepLine(): ReactElement {
  const progress = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(progress.get() - 1) * 100}%` as const }],
  }));

  useEffect(() => {
    const easing = Easing.inOut(Easing.quad);
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS, easing }), -1, true));
  }, [progress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.sweep, sweepStyle]}>
      <LinearGradient
        colors={[withAlpha(colors.accent, 0), withAlpha(colors.accent, 0.45)]}
        style={styles.trail}
      />
    </Animated.View>
  );
}

interface ScanningCardProps {
  scan: { id: string; kind: ScanKind };
  isScanning: boolean;
}

export function ScanningCard({ scan, isScanning }: ScanningCardProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Card
      isFlush
      hasGlow={isScanning}
      style={[styles.card, scan.kind === 'audio' && styles.audioCard]}
    >
      {scan.kind === 'photo' ? (
        <ScanPhoto scanId={scan.id} style={StyleSheet.absoluteFill} />
      ) : (
        <View style={styles.symbol}>
          <IconBox icon="waveform" size={96} />
        </View>
      )}
      {isScanning && !isMotionReduced && <SweepLine />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 120, maxHeight: 400 },
  audioCard: { maxHeight: 220 },
  symbol: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sweep: { justifyContent: 'flex-end', borderBottomWidth: 2, borderColor: colors.accentText },
  trail: { height: TRAIL_HEIGHT },
});
