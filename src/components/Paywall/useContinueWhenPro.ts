import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import Toast from 'react-native-toast-message';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUser } from '@/hooks/useUser';
import type { RootStackParamList } from '@/types/navigation';

/** Leaves the Paywall once the server confirms Pro: after a purchase, a restore or a late receipt. */
export function useContinueWhenPro({ nextSoundScan }: RootStackParamList['Paywall']): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const user = useUser();
  // The account cached before the Paywall opened may claim a subscription that has since ended.
  const isProConfirmed = user.isFetchedAfterMount && user.isSuccess && user.data.isPro;

  const leavePaywall = useEffectEvent(() => {
    Toast.show({ type: 'success', text1: 'Pro is on', text2: 'Scan as often as you like.' });
    if (nextSoundScan) navigation.replace('SoundScan', nextSoundScan);
    else navigation.goBack();
  });

  useEffect(() => {
    if (isProConfirmed && isFocused) leavePaywall();
  }, [isProConfirmed, isFocused]);
}
