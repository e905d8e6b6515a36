import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export interface SystemSettings {
  /** Opens the app's page in the phone's settings, where permissions are granted. */
  openAppSettings(): Promise<void>;
  /** Opens the store's list of the rider's subscriptions. */
  openSubscriptionSettings(): Promise<void>;
}

export const deviceSystemSettings: SystemSettings = {
  openAppSettings: openSettings,
  async openSubscriptionSettings() {
    await openURL(SUBSCRIPTIONS_URL);
  },
};
