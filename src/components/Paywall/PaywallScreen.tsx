import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function PaywallScreen(): ReactElement {
  return <Screen header={<AppBar title="Wearline Pro" />}>{null}</Screen>;
}
