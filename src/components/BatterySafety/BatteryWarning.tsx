import type { ReactElement } from 'react';
import { Callout } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function BatteryWarning({ message }: { message: string }): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Callout
      tone="danger"
      icon="battery-alert-variant-outline"
      message={message}
      actionLabel="Battery safety"
      onPress={() => navigation.navigate('BatterySafety')}
    />
  );
}
