import type { ReactElement } from 'react';
import { Card, Divider, IconBox, ListRow, SectionLabel } from '@/components/shared';
import { ShopReportRow } from '@/components/ShopReport/ShopReportRow';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Bike } from '@/types/api';
import { getMeasurablePartIds } from '@/utils/parts';

export function BikeTools({ bike }: { bike: Bike }): ReactElement {
  const navigation = useRootNavigation();
  const hasMeasurableParts = getMeasurablePartIds(bike).length > 0;

  return (
    <>
      <SectionLabel>Tools</SectionLabel>
      <Card isFlush>
        {hasMeasurableParts && (
          <ListRow
            title="Measure a part"
            subtitle="Exact wear from a ruler or gauge. Always free."
            leading={<IconBox icon="ruler" />}
            hasChevron
            onPress={() => navigation.navigate('Measurement', { bikeId: bike.id })}
          />
        )}
        {hasMeasurableParts && <Divider isInset />}
        <ShopReportRow key={bike.id} bike={bike} />
      </Card>
    </>
  );
}
