import type { ReactElement } from 'react';
import { Badge, IconBox, ListRow, SwipeableRow } from '@/components/shared';
import type { Bike } from '@/types/api';
import { describeBike } from '@/utils/bikes';

interface BikeRowProps {
  bike: Bike;
  isActive: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export function BikeRow({ bike, isActive, onEdit, onDelete }: BikeRowProps): ReactElement {
  return (
    <SwipeableRow onEdit={onEdit} onDelete={onDelete}>
      <ListRow
        title={bike.nickname}
        subtitle={describeBike(bike)}
        leading={<IconBox icon="bicycle-electric" />}
        trailing={isActive && <Badge label="Active" tone="accent" />}
        hasChevron
        onPress={onEdit}
      />
    </SwipeableRow>
  );
}
