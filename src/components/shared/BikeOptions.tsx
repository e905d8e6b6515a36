import type { ReactElement } from 'react';
import { useBikes } from '@/hooks/useBikes';
import { describeBike } from '@/utils/bikes';
import { RadioRow } from './RadioRow';

interface BikeOptionsProps {
  selectedBikeId: string | undefined;
  onSelect: (bikeId: string) => void;
  isDisabled?: boolean;
}

/** One radio row for each of the rider's bikes, for use in a `BottomSheet`. */
export function BikeOptions({
  selectedBikeId,
  onSelect,
  isDisabled,
}: BikeOptionsProps): ReactElement {
  const bikes = useBikes().data ?? [];
  return (
    <>
      {bikes.map((bike) => (
        <RadioRow
          key={bike.id}
          title={bike.nickname}
          subtitle={describeBike(bike)}
          isSelected={bike.id === selectedBikeId}
          isDisabled={isDisabled}
          onPress={() => onSelect(bike.id)}
        />
      ))}
    </>
  );
}
