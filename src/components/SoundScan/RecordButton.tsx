import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/shared';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors, radius, spacing } from '@/theme';

interface RecordButtonProps {
  isRecording: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, onPress }: RecordButtonProps): ReactElement {
  const size = useIsShortScreen() ? 56 : 72;
  const symbolSize = size * (isRecording ? 0.38 : 0.75);

  return (
    <View style={styles.container}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        onPress={onPress}
        style={[styles.ring, { width: size, height: size }]}
      >
        <View
          style={{
            width: symbolSize,
            height: symbolSize,
            borderRadius: isRecording ? radius.badge : radius.pill,
            backgroundColor: colors.danger,
          }}
        />
      </TouchableRipple>
      <AppText variant="caption" align="center" maxFontSizeMultiplier={1.4}>
        Never record while riding. Keep fingers clear.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radius.pill,
  },
});
