import type { ReactElement } from 'react';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { AppBar } from './AppBar';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** Replaces a screen whose bike was deleted while it was open. */
export function DeletedBikeScreen({ title }: { title: string }): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Screen header={<AppBar title={title} onClose={navigation.goBack} />}>
      <ScrollContent>
        <EmptyView
          icon="bicycle-electric"
          title="This bike was deleted"
          message="That may have happened on another phone."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyView>
      </ScrollContent>
    </Screen>
  );
}
