import type { ReactElement } from 'react';
import { AppBar, Screen } from '@/components/shared';

export function SignInScreen(): ReactElement {
  return <Screen header={<AppBar title="Sign in" />}>{null}</Screen>;
}
