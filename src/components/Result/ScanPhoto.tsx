import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon } from '@/components/shared';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useScanMediaSource } from '@/hooks/useScanMediaSource';
import { colors, spacing } from '@/theme';

interface ScanPhotoProps {
  scanId: string;
  contentFit?: ImageContentFit;
  /** Must give the photo its size. */
  style: StyleProp<ViewStyle>;
}

export function ScanPhoto({ scanId, contentFit = 'cover', style }: ScanPhotoProps): ReactElement {
  const source = useScanMediaSource({ id: scanId, kind: 'photo' }, 'media');
  const isOnline = useIsOnline();
  // A failure holds for one connection state, so the photo loads again after a reconnection.
  const [failure, setFailure] = useState<{ wasOnline: boolean } | null>(null);

  return (
    <View style={[styles.container, style]}>
      {failure?.wasOnline === isOnline ? (
        <>
          <Icon
            name={isOnline ? 'image-off-outline' : 'cloud-off-outline'}
            size={28}
            color={colors.textSecondary}
          />
          <AppText variant="caption" align="center">
            {isOnline ? 'The photo didn’t load' : 'The photo will show when you’re online'}
          </AppText>
        </>
      ) : (
        <Image
          accessibilityLabel="Your photo"
          source={source}
          contentFit={contentFit}
          allowDownscaling={contentFit === 'cover'}
          onLoad={() => setFailure(null)}
          onError={() => setFailure({ wasOnline: isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.inset,
  },
});
