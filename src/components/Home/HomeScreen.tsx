import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function HomeScreen(): ReactElement {
  return <Screen header={<AppBar title="Home" />}>{null}</Screen>;
}
