import type { ReactElement } from 'react';
import { Button, EmptyView } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function NoBikesView(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <EmptyView
      icon="bicycle-electric"
      title="No bikes yet"
      message="Add your bike to check its parts and follow how they wear."
    >
      <Button label="Add a bike" icon="plus" onPress={() => navigation.navigate('BikeForm', {})} />
    </EmptyView>
  );
}
