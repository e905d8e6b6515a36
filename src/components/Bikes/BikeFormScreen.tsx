import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function BikeFormScreen(): ReactElement {
  return <Screen header={<AppBar title="Bike" />}>{null}</Screen>;
}
