import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function HistoryScreen(): ReactElement {
  return <Screen header={<AppBar title="History" />}>{null}</Screen>;
}
