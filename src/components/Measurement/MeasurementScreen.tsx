import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function MeasurementScreen(): ReactElement {
  return <Screen header={<AppBar title="Measure" />}>{null}</Screen>;
}
