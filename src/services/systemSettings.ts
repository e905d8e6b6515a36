import { openSettings } from 'expo-linking';

export interface SystemSettings {
  /** Opens the app's page in the phone's settings, where permissions are granted. */
  openAppSettings(): Promise<void>;
}

export const deviceSystemSettings: SystemSettings = { openAppSettings: openSettings };
