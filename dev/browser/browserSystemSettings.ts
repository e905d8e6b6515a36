import Toast from 'react-native-toast-message';
import type { SystemSettings } from '@/services/systemSettings';

export const browserSystemSettings: SystemSettings = {
  async openAppSettings() {
    Toast.show({ type: 'info', text1: 'On a phone, this opens the system settings.' });
  },
  async openSubscriptionSettings() {
    Toast.show({ type: 'info', text1: 'On a phone, this opens the store’s subscriptions.' });
  },
};
