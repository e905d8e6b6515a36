import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

export function DeletedScanView({ onBack }: { onBack: () => void }): ReactElement {
  return (
    <EmptyView
      icon="delete-empty-outline"
      title="This scan is gone"
      message="It was deleted, perhaps on another phone."
    >
      <Button label="Go back" onPress={onBack} />
    </EmptyView>
  );
}
