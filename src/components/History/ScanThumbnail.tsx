import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPartGlyphName, IconBox } from '@/components/shared';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useScanMediaSource } from '@/hooks/useScanMediaSource';
import { durationsMs } from '@/theme';
import type { Bike, ScanSummary } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import { getPartId } from '@/utils/parts';

export const THUMBNAIL_SIZE = 44;

interface ScanThumbnailProps {
  scan: ScanSummary | QueuedScan;
  bike: Bike | undefined;
}

/** The part's glyph lies below the photo, and shows while the photo is loading or unavailable. */
function PhotoThumbnail({ scan, bike }: ScanThumbnailProps): ReactElement {
  const source = useScanMediaSource(scan, 'thumbnail');
  const isOnline = useIsOnline();
  return (
    <View aria-hidden>
      <IconBox
        glyph={getPartGlyphName(getPartId(scan), bike)}
        tone="neutral"
        size={THUMBNAIL_SIZE}
      />
      {/* expo-image does not retry a failed load, so the key remounts it on reconnection. */}
      <Image
        key={String(isOnline)}
        source={source}
        alt=""
        transition={durationsMs.short}
        style={styles.photo}
      />
    </View>
  );
}

export function ScanThumbnail({ scan, bike }: ScanThumbnailProps): ReactElement {
  if (scan.kind === 'photo') return <PhotoThumbnail scan={scan} bike={bike} />;
  return <IconBox icon={scan.kind === 'audio' ? 'waveform' : 'ruler'} size={THUMBNAIL_SIZE} />;
}

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, borderRadius: THUMBNAIL_SIZE / 4 },
});
