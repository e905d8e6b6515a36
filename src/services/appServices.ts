import type { BillingService } from './billing';
import type { Connectivity } from './connectivity';
import type { LocalMediaStorage } from './localMediaStorage';
import type { SystemSettings } from './systemSettings';

/** Everything that an entry point supplies to the app. */
export interface AppServices {
  apiUrl: string;
  billing: BillingService;
  connectivity: Connectivity;
  mediaStorage: LocalMediaStorage;
  systemSettings: SystemSettings;
}
