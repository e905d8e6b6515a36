import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.root}>
      {services && <App services={services} />}
      {services && !getPreviewOption('isDevMenuHidden') && <DevMenu services={services} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});

registerRootComponent(DevApp);
