import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function BatterySafetyScreen(): ReactElement {
  return <Screen header={<AppBar title="Battery safety" />}>{null}</Screen>;
}
