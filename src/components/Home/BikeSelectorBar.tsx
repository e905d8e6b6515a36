import { type ReactElement, useState } from 'react';
import { AppBar, BikeOptions, BottomSheet, Button, PlanBadge } from '@/components/shared';
import { usePreferences } from '@/hooks/usePreferences';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Bike } from '@/types/api';
import { describeBike } from '@/utils/bikes';

export function BikeSelectorBar({ bike }: { bike: Bike }): ReactElement {
  const navigation = useRootNavigation();
  const [, updatePreferences] = usePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectBike(activeBikeId: string): void {
    setIsSheetVisible(false);
    updatePreferences({ activeBikeId });
  }

  function openBikeForm(): void {
    setIsSheetVisible(false);
    navigation.navigate('BikeForm', {});
  }

  return (
    <>
      <AppBar
        title={bike.nickname}
        subtitle={describeBike(bike)}
        titleLabel={`${bike.nickname}, change bike`}
        onTitlePress={() => setIsSheetVisible(true)}
        trailing={<PlanBadge />}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Your bikes"
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label="Add a bike" icon="plus" variant="outlined" onPress={openBikeForm} />}
      >
        <BikeOptions selectedBikeId={bike.id} onSelect={selectBike} />
      </BottomSheet>
    </>
  );
}
