import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { colors } from '@/theme';
import type { MeasurementMethod } from '@/types/measurement';
import { ChainCheckerDrawing } from './ChainCheckerDrawing';
import { ChainRulerDrawing } from './ChainRulerDrawing';
import { PadDrawing } from './PadDrawing';
import { RotorDrawing } from './RotorDrawing';

const WIDTH = 320;
const HEIGHT = 150;

const DRAWINGS: Record<MeasurementMethod, ReactElement> = {
  chain_checker: <ChainCheckerDrawing />,
  chain_ruler: <ChainRulerDrawing />,
  pad_lining: <PadDrawing method="pad_lining" />,
  pad_with_plate: <PadDrawing method="pad_with_plate" />,
  rotor_thickness: <RotorDrawing />,
};

/** Hidden from screen readers: the steps beside it say the same. */
export function MethodIllustration({ method }: { method: MeasurementMethod | null }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {method ? DRAWINGS[method] : <PadDrawing method={null} />}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT, backgroundColor: colors.background },
});
