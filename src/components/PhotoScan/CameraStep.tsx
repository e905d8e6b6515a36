import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppBar, Button, EmptyView, Screen, ScrollContent } from '@/components/shared';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useIsAppInForeground } from '@/hooks/useDeviceState';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme';
import { getPartId, getPartLabel } from '@/utils/parts';
import { joinDetails } from '@/utils/text';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

export function CameraStep(props: Omit<ViewfinderProps, 'onMountError'>): ReactElement {
  const { bike, part, onBack, onOpenLibrary } = props;
  const { systemSettings } = useServices();
  const permission = useCameraPermission();
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useIsAppInForeground();
  const [hasMountFailed, setHasMountFailed] = useState(false);
  const isDenied = permission === 'denied';

  if (!isDenied && !hasMountFailed) {
    // Unmounting the viewfinder releases the camera and switches the torch off.
    const isCameraActive = permission === 'granted' && isScreenFocused && isAppInForeground;
    return (
      <View style={styles.backdrop}>
        {isCameraActive && <Viewfinder {...props} onMountError={() => setHasMountFailed(true)} />}
      </View>
    );
  }

  const subtitle = joinDetails(getPartLabel(getPartId(part), bike), bike.nickname);
  return (
    <Screen
      header={<AppBar title="Photo scan" subtitle={subtitle} onBack={onBack} />}
      footer={
        <>
          {isDenied ? (
            <Button
              label="Open Settings"
              icon="cog-outline"
              onPress={() => void systemSettings.openAppSettings()}
            />
          ) : (
            <Button label="Try again" icon="refresh" onPress={() => setHasMountFailed(false)} />
          )}
          <Button
            label="Choose from library"
            icon="image-outline"
            variant="outlined"
            onPress={onOpenLibrary}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyView
          icon="camera-off-outline"
          title={isDenied ? 'Camera access is off' : 'The camera didn’t start'}
          message={
            isDenied
              ? 'Wearline needs the camera to photograph the part you want checked. Allow it in Settings, or pick a photo you already have.'
              : 'Another app may be using it. Try again, or pick a photo you already have.'
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.black },
});
