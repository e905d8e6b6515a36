import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function ServiceRecordFormScreen(): ReactElement {
  return <Screen header={<AppBar title="I fixed this" />}>{null}</Screen>;
}
