import type { AppServices } from './appServices';
import { unavailableBillingService } from './billing';
import { deviceConnectivity } from './connectivity';
import { deviceMediaStorage } from './localMediaStorage';
import { deviceSystemSettings } from './systemSettings';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    billing: unavailableBillingService,
    connectivity: deviceConnectivity,
    mediaStorage: deviceMediaStorage,
    systemSettings: deviceSystemSettings,
  };
}
