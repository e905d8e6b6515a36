import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScanScreen } from '@/components/Analysis/ScanScreen';
import { SignInLinkHandler } from '@/components/Auth/SignInLinkHandler';
import { SignInLinkScreen } from '@/components/Auth/SignInLinkScreen';
import { SignInScreen } from '@/components/Auth/SignInScreen';
import { SignUpScreen } from '@/components/Auth/SignUpScreen';
import { BatterySafetyScreen } from '@/components/BatterySafety/BatterySafetyScreen';
import { BikeFormScreen } from '@/components/Bikes/BikeFormScreen';
import { GuideScreen } from '@/components/Guide/GuideScreen';
import { LegalScreen } from '@/components/Legal/LegalScreen';
import { MeasurementScreen } from '@/components/Measurement/MeasurementScreen';
import { PaywallScreen } from '@/components/Paywall/PaywallScreen';
import { PhotoScanScreen } from '@/components/PhotoScan/PhotoScanScreen';
import { ServiceRecordFormScreen } from '@/components/ServiceRecords/ServiceRecordFormScreen';
import { PasswordScreen } from '@/components/Settings/PasswordScreen';
import { SoundScanScreen } from '@/components/SoundScan/SoundScanScreen';
import { navigationTheme } from '@/theme';
import type { RootStackParamList } from '@/types/navigation';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Screens slide up as cards, not native modals: on iOS a modal would cover toasts and menus.
const TASK_SCREEN_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 300 } as const;

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="BatterySafety" component={BatterySafetyScreen} />
            <Stack.Screen name="Password" component={PasswordScreen} />
            <Stack.Group screenOptions={TASK_SCREEN_OPTIONS}>
              <Stack.Screen name="BikeForm" component={BikeFormScreen} />
              <Stack.Screen name="PhotoScan" component={PhotoScanScreen} />
              <Stack.Screen name="SoundScan" component={SoundScanScreen} />
              <Stack.Screen name="Measurement" component={MeasurementScreen} />
              <Stack.Screen name="ServiceRecordForm" component={ServiceRecordFormScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
          </>
        )}
        {/* The key closes these screens when the rider signs in or out. */}
        <Stack.Group navigationKey={isSignedIn ? 'signed-in' : 'signed-out'}>
          <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <SignInLinkHandler isSignedIn={isSignedIn} />
    </NavigationContainer>
  );
}
