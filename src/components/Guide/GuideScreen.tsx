import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function GuideScreen(): ReactElement {
  return <Screen header={<AppBar title="Repair guide" />}>{null}</Screen>;
}
