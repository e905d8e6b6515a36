import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/deviceServices';
import { browserAudioPlayback } from './browser/browserAudioPlayback';
import { createBrowserAudioRecorder } from './browser/browserAudioRecorder';
import { browserConnectivity } from './browser/browserConnectivity';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { createBrowserMediaStorage } from './browser/browserMediaStorage';
import { browserReportExporter } from './browser/browserReportExporter';
import { browserSystemSettings } from './browser/browserSystemSettings';
import { getPreviewOption } from './browser/previewOptions';
import { devBilling } from './devBilling';

const isBrowser = Platform.OS === 'web';

/** The API runs on the computer that serves the bundle, so a phone on the LAN needs no setting. */
function getApiUrl(): string {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const defaultUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
  return getPreviewOption('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? defaultUrl;
}

export async function createDevServices(): Promise<AppServices> {
  const services = { ...createDeviceServices(getApiUrl()), billing: devBilling };
  if (!isBrowser) return services;

  return {
    ...services,
    audioPlayback: browserAudioPlayback,
    createAudioRecorder: () => createBrowserAudioRecorder(services.apiUrl),
    connectivity: browserConnectivity,
    DatePicker: BrowserDatePicker,
    mediaStorage: await createBrowserMediaStorage(),
    reportExporter: browserReportExporter,
    systemSettings: browserSystemSettings,
  };
}
