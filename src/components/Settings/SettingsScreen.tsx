import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function SettingsScreen(): ReactElement {
  return <Screen header={<AppBar title="Settings" />}>{null}</Screen>;
}
