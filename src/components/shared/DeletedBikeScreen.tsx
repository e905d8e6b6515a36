import type { ReactElement } from 'react';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { AppBar } from './AppBar';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** Replaces a scan screen whose bike was deleted while it was open. */
export function DeletedBikeScreen({ title }: { title: string }): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Screen header={<AppBar title={title} onClose={navigation.goBack} />}>
      <ScrollContent>
        <EmptyView icon="bike" title="This bike was deleted" message="Choose another bike to scan.">
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyView>
      </ScrollContent>
    </Screen>
  );
}
