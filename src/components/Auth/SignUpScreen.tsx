import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function SignUpScreen(): ReactElement {
  return <Screen header={<AppBar title="Sign up" />}>{null}</Screen>;
}
