import { useMutation } from '@tanstack/react-query';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent } from 'react';
import Toast from 'react-native-toast-message';
import type { BikePart } from '@/types/part';
import { usePreferences } from './usePreferences';
import { useRootNavigation } from './useRootNavigation';

function showLibraryError(): void {
  Toast.show({
    type: 'error',
    text1: 'Couldn’t open that photo',
    text2: 'If it’s stored in the cloud, check your connection. Or choose another one.',
  });
}

/** Returns a function that opens the system's photo picker, which needs no permission. */
export function usePhotoLibrary(onPick: (uri: string) => void): (bikePart: BikePart) => void {
  const [, updatePreferences] = usePreferences();
  const selection = useMutation({
    mutationFn: (bikePart: BikePart) => {
      updatePreferences({ photoLibraryTarget: bikePart });
      return launchImageLibraryAsync({ mediaTypes: 'images' });
    },
    onSuccess: ({ assets }) => {
      if (assets?.[0]) onPick(assets[0].uri);
    },
    onError: showLibraryError,
  });

  return (bikePart) => {
    if (!selection.isPending) selection.mutate(bikePart);
  };
}

/** Android may end the app while the picker is open. This continues that scan at the next launch. */
export function usePendingPhotoRecovery(): void {
  const navigation = useRootNavigation();
  const [{ photoLibraryTarget }] = usePreferences();

  const recoverPendingPhoto = useEffectEvent(async () => {
    if (!photoLibraryTarget) return;
    const result = await getPendingResultAsync();
    if (!result) return;
    if ('code' in result) return showLibraryError();

    const photoUri = result.assets?.[0]?.uri;
    if (photoUri) navigation.navigate('PhotoScan', { ...photoLibraryTarget, photoUri });
  });

  useEffect(() => {
    recoverPendingPhoto().catch(showLibraryError);
  }, []);
}
