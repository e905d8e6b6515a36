import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PartId } from './part';

export type PaywallReason = 'quota' | 'sound' | 'forecast' | 'report' | 'upgrade';

export type LegalDocumentId = 'terms' | 'privacy';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email: string };
  SignInLink: { email?: string; isSent?: boolean };
  Legal: { documentId: LegalDocumentId };

  Main: NavigatorScreenParams<TabParamList> | undefined;
  BikeForm: { bikeId?: string };

  /** With `photoUri`, starts at the preview of that photo. */
  PhotoScan: { bikeId: string; partId?: PartId; note?: string; photoUri?: string };

  SoundScan: { bikeId: string; partId?: PartId; note?: string };

  Measurement: { bikeId: string; partId?: PartId };

  /** Shows the progress, the failure or the Result, whichever the scan has reached. */
  Scan: { scanId: string };

  Guide: { scanId: string };
  ServiceRecordForm: { bikeId: string; partId: PartId; scanId?: string; recordId?: string };

  /** With `nextSoundScan`, a purchase continues to that scan instead of going back. */
  Paywall: { reason: PaywallReason; nextSoundScan?: RootStackParamList['SoundScan'] };

  BatterySafety: undefined;
  /** `isReauthenticated` follows a link sign-in, which replaces the current password. */
  Password: { isReauthenticated: boolean } | undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
