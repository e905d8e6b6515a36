import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, ToastHost } from '@/components/shared';
import { ActiveSessionContext } from '@/hooks/useActiveSession';
import { useDeviceStateListeners } from '@/hooks/useDeviceState';
import { ServicesContext } from '@/hooks/useServices';
import { useSessionLifecycle } from '@/hooks/useSessionLifecycle';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/appServices';
import { createQueryClient } from '@/sync/queries';
import { colors, fontAssets, materialTheme } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  useDeviceStateListeners(services.connectivity);
  const { isRestored, activeSession } = useSessionLifecycle(services);
  const [signedOutQueryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ActiveSessionContext value={activeSession}>
              <QueryClientProvider client={activeSession?.queryClient ?? signedOutQueryClient}>
                <PaperProvider theme={materialTheme}>
                  <StatusBar style="light" />
                  <ErrorBoundary>
                    <RootNavigator isSignedIn={activeSession !== null} />
                  </ErrorBoundary>
                  <ToastHost />
                </PaperProvider>
              </QueryClientProvider>
            </ActiveSessionContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
