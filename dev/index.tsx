import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { colors } from '@/theme';
import { getPreviewOption } from './browser/previewOptions';
import { createDevServices } from './devServices';
import { DevMenu } from './menu/DevMenu';

function DevApp(): ReactElement {
  const [services, setServices] = useState<AppServices>();

  useEffect(() => {
    void createDevServices().then(setServices);
  }, []);

  return (
    <SafeAreaProvider style={styles.root}>
      {services && <App services={services} />}
      {services && !getPreviewOption('isDevMenuHidden') && <DevMenu services={services} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background },
});

registerRootComponent(DevApp);
