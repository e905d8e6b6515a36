import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FirstBikeScreen } from '@/components/Bikes/FirstBikeScreen';
import { HistoryScreen } from '@/components/History/HistoryScreen';
import { HomeScreen } from '@/components/Home/HomeScreen';
import { SettingsScreen } from '@/components/Settings/SettingsScreen';
import { TabBarIcon, type IconName } from '@/components/shared';
import { useIsFirstRun } from '@/hooks/useIsFirstRun';
import { usePendingPhotoRecovery } from '@/hooks/usePhotoLibrary';
import { colors, typography } from '@/theme';
import type { TabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home-variant-outline',
  History: 'chart-timeline-variant',
  Settings: 'cog-outline',
};

export function MainTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  usePendingPhotoRecovery();
  if (useIsFirstRun()) return <FirstBikeScreen />;

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height, which would clip a scaled label.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderTopColor: colors.divider,
        },
        tabBarIcon: ({ focused }) => (
          <TabBarIcon name={TAB_ICONS[route.name]} isFocused={focused} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
