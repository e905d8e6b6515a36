import { useState } from 'react';
import { useActiveBike, useBike } from '@/hooks/useBikes';
import type { Bike } from '@/types/api';

interface BikeSelection {
  /** Undefined for all bikes. */
  bikeId: string | undefined;
  /** The selection holds only while this bike stays the active one. */
  activeBikeId: string | undefined;
}

interface BikeFilterState {
  /** Undefined for all bikes. */
  bike: Bike | undefined;
  selectBike: (bikeId: string | undefined) => void;
}

/** Follows the active bike until the rider selects another, and never changes the active bike. */
export function useBikeFilter(): BikeFilterState {
  const activeBike = useActiveBike();
  const [selection, setSelection] = useState<BikeSelection | null>(null);
  const selectedBike = useBike(selection?.bikeId);

  const isSelectedBikeDeleted = selection?.bikeId !== undefined && !selectedBike;
  if (selection && (selection.activeBikeId !== activeBike?.id || isSelectedBikeDeleted)) {
    setSelection(null);
  }

  return {
    bike: selection ? selectedBike : activeBike,
    selectBike: (bikeId) => setSelection({ bikeId, activeBikeId: activeBike?.id }),
  };
}
