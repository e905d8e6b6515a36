import { type ReactElement, useState } from 'react';
import { BikeOptions, BottomSheet, Chip, RadioRow } from '@/components/shared';
import type { Bike } from '@/types/api';

const ALL_BIKES_LABEL = 'All bikes';

interface BikeFilterProps {
  /** Undefined for all bikes. */
  selectedBike: Bike | undefined;
  onSelect: (bikeId: string | undefined) => void;
}

export function BikeFilter({ selectedBike, onSelect }: BikeFilterProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = selectedBike?.nickname ?? ALL_BIKES_LABEL;

  function selectBike(bikeId: string | undefined): void {
    setIsSheetVisible(false);
    onSelect(bikeId);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`${label}, filter by bike`}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Show history for"
        onClose={() => setIsSheetVisible(false)}
      >
        <RadioRow
          title={ALL_BIKES_LABEL}
          isSelected={!selectedBike}
          onPress={() => selectBike(undefined)}
        />
        <BikeOptions selectedBikeId={selectedBike?.id} onSelect={selectBike} />
      </BottomSheet>
    </>
  );
}
