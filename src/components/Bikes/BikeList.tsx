import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, IconBox, ListRow, Skeleton } from '@/components/shared';
import { useActiveBike, useBikes } from '@/hooks/useBikes';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { colors, radius, spacing } from '@/theme';
import type { Bike } from '@/types/api';
import { getErrorMessage } from '@/utils/errorMessages';
import { BikeRow } from './BikeRow';
import { DeleteBikeModal } from './DeleteBikeModal';

export function BikeList(): ReactElement {
  const navigation = useRootNavigation();
  const { data: bikes, error, refetch } = useBikes();
  const activeBike = useActiveBike();
  const [bikeToDelete, setBikeToDelete] = useState<Bike>();

  if (!bikes && error) {
    return (
      <Card isFlush>
        <ListRow
          title="Your bikes didn’t load"
          subtitle={getErrorMessage(error)}
          accessibilityHint="Tries again"
          leading={<IconBox icon="alert-circle-outline" tone="watch" />}
          trailing={<Icon name="refresh" color={colors.accentText} />}
          onPress={() => void refetch()}
        />
      </Card>
    );
  }
  if (!bikes) return <BikeListSkeleton />;

  return (
    <Card isFlush>
      {bikes.map((bike) => (
        <Fragment key={bike.id}>
          <BikeRow
            bike={bike}
            isActive={bikes.length > 1 && bike.id === activeBike?.id}
            onEdit={() => navigation.navigate('BikeForm', { bikeId: bike.id })}
            onDelete={() => setBikeToDelete(bike)}
          />
          <Divider isInset />
        </Fragment>
      ))}
      <ListRow
        title="Add a bike"
        subtitle={bikes.length === 0 ? 'You need one to start scanning' : undefined}
        leading={<IconBox icon="plus" tone="neutral" />}
        onPress={() => navigation.navigate('BikeForm', {})}
      />
      {bikeToDelete && (
        <DeleteBikeModal
          bike={bikeToDelete}
          onCancel={() => setBikeToDelete(undefined)}
          onDeleted={() => setBikeToDelete(undefined)}
        />
      )}
    </Card>
  );
}

function BikeListSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading your bikes">
      {(['55%', '40%'] as const).map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton width={40} height={40} borderRadius={radius.card} />
          <Skeleton width={width} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
