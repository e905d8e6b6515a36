import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function SoundScanScreen(): ReactElement {
  return <Screen header={<AppBar title="Sound scan" />}>{null}</Screen>;
}
