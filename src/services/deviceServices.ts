import type { AppServices } from './appServices';
import { deviceAudioPlayback } from './audioPlayback';
import { createDeviceAudioRecorder } from './audioRecorder';
import { unavailableBillingService } from './billing';
import { deviceConnectivity } from './connectivity';
import { DeviceDatePicker } from './datePicker';
import { deviceMediaStorage } from './localMediaStorage';
import { deviceReportExporter } from './reportExporter';
import { deviceSystemSettings } from './systemSettings';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    audioPlayback: deviceAudioPlayback,
    createAudioRecorder: createDeviceAudioRecorder,
    billing: unavailableBillingService,
    connectivity: deviceConnectivity,
    DatePicker: DeviceDatePicker,
    mediaStorage: deviceMediaStorage,
    reportExporter: deviceReportExporter,
    systemSettings: deviceSystemSettings,
  };
}
