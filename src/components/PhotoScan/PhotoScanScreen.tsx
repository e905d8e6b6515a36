import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function PhotoScanScreen(): ReactElement {
  return <Screen header={<AppBar title="Photo scan" />}>{null}</Screen>;
}
