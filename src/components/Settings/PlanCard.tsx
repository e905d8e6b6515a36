import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  IconBox,
  PlanBadge,
  ProgressBar,
  Skeleton,
} from '@/components/shared';
import { useActiveSession } from '@/hooks/useActiveSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUser } from '@/hooks/useUser';
import { spacing } from '@/theme';
import type { User } from '@/types/api';
import { formatDay, formatLongDay } from '@/utils/dates';
import { getRemainingScanCount } from '@/utils/usage';

export function PlanCard(): ReactElement {
  const { email } = useActiveSession();
  const { data: user, error, refetch } = useUser();

  return (
    <Card hasGlow>
      <View style={styles.row}>
        <IconBox icon="account-outline" />
        <View style={styles.text}>
          <AppText variant="bodyMedium">{email}</AppText>
          {user && <AppText variant="caption">{describePlan(user)}</AppText>}
        </View>
      </View>
      {user?.isPro && <ProStatus user={user} />}
      {user && !user.isPro && <FreeUsage user={user} />}
      {!user && !error && (
        <View accessible role="progressbar" aria-label="Loading your plan" style={styles.skeleton}>
          <Skeleton height={6} />
          <Skeleton width="55%" height={18} />
        </View>
      )}
      {!user && error && (
        <View style={styles.row}>
          <AppText variant="caption" style={styles.text}>
            Your plan didn’t load.
          </AppText>
          <Button
            label="Try again"
            aria-label="Load your plan again"
            variant="text"

            onPress={() => void refetch()}
            style={styles.inlineButton}
          />
        </View>
      )}
    </Card>
  );
}

function describePlan(user: User): string {
  return user.isPro
    ? 'Unlimited scans'
    : `Free plan · ${getRemainingScanCount(user)} of ${user.usage.scanLimit} scans left`;
}

function ProStatus({ user }: { user: User }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption" style={styles.text}>
        {user.proExpiresAt && `Active until ${formatDay(user.proExpiresAt)}`}
      </AppText>
      <PlanBadge />
    </View>
  );
}

function FreeUsage({ user }: { user: User }): ReactElement {
  const navigation = useRootNavigation();
  const { scanLimit, resetsAt } = user.usage;
  const remainingFraction = scanLimit ? (getRemainingScanCount(user) ?? 0) / scanLimit : 0;

  return (
    <>
      <ProgressBar label="Free scans left this month" progress={remainingFraction} />
      <View style={styles.row}>
        <AppText variant="caption" style={styles.text}>
          Resets on {formatLongDay(resetsAt)}
        </AppText>
        <Button
          label="Get Pro"
          variant="text"
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
          style={styles.inlineButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  skeleton: { gap: spacing.md },
  inlineButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
