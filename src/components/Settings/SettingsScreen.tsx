import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { BikeList } from '@/components/Bikes/BikeList';
import {
  AppBar,
  AppText,
  Card,
  Divider,
  IconBox,
  ListRow,
  Screen,
  ScrollContent,
  SectionLabel,
} from '@/components/shared';
import { useRefresh } from '@/hooks/useRefresh';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUser } from '@/hooks/useUser';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PlanCard } from './PlanCard';
import { SignOutRow } from './SignOutRow';
import { SubscriptionRows } from './SubscriptionRows';

export function SettingsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const user = useUser().data;
  const { isRefreshing, refresh } = useRefresh();

  return (
    <Screen isTabScreen header={<AppBar title="Settings" />}>
      <ScrollContent isRefreshing={isRefreshing} onRefresh={refresh}>
        <PlanCard />

        <SectionLabel>Bikes</SectionLabel>
        <BikeList />

        <SectionLabel>Subscription</SectionLabel>
        <Card isFlush>
          <SubscriptionRows />
        </Card>

        <SectionLabel>Safety and legal</SectionLabel>
        <Card isFlush>
          <ListRow
            title="Battery safety"
            leading={<IconBox icon="battery-alert-variant-outline" tone="watch" />}
            hasChevron
            onPress={() => navigation.navigate('BatterySafety')}
          />
          <Divider isInset />
          <ListRow
            title="Terms of use"
            leading={<IconBox icon="file-document-outline" />}
            hasChevron
            onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
          />
          <Divider isInset />
          <ListRow
            title="Privacy policy"
            leading={<IconBox icon="shield-lock-outline" />}
            hasChevron
            onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
          />
        </Card>

        <SectionLabel>Account</SectionLabel>
        <Card isFlush>
          <ListRow
            title={user?.hasPassword === false ? 'Set a password' : 'Change password'}
            leading={<IconBox icon="lock-outline" />}
            hasChevron
            onPress={() => navigation.navigate('Password')}
          />
          <Divider isInset />
          <SignOutRow />
          <Divider isInset />
          <DeleteAccountRow />
        </Card>

        <AppText variant="caption" align="center">
          Wearline {Constants.expoConfig?.version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
