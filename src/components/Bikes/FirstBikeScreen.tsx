import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function FirstBikeScreen(): ReactElement {
  return <Screen header={<AppBar title="Add your bike" />}>{null}</Screen>;
}
