import type { ReactElement } from 'react';
import { BikeDiagram } from '@/components/shared';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { colors } from '@/theme';
import type { BikeFormValues } from '@/utils/bikeForm';

/** Draws the bike as the form describes it, with the chosen equipment highlighted. */
export function BikePreview({ values }: { values: BikeFormValues }): ReactElement | null {
  const { motorPosition, brakeType, driveType } = values;
  if (useIsShortScreen()) return null;

  const brakeColor = brakeType ? colors.accent : undefined;
  return (
    <BikeDiagram
      maxWidth={280}
      motorPosition={motorPosition}
      brakeType={brakeType}
      driveType={driveType}
      partColors={{
        motor: motorPosition ? colors.accent : undefined,
        chain: driveType ? colors.accent : undefined,
        brake_pads_front: brakeColor,
        brake_pads_rear: brakeColor,
      }}
    />
  );
}
