import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function ScanScreen(): ReactElement {
  return <Screen header={<AppBar title="Scan" />}>{null}</Screen>;
}
