import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';

interface ErrorViewProps {
  /** The cause, in the rider's words. */
  message: string;
  onRetry: () => void;
  title?: string;
  icon?: IconName;
  isRetrying?: boolean;
}

export function ErrorView({
  message,
  onRetry,
  title = 'That didn’t load',
  icon = 'alert-circle-outline',
  isRetrying = false,
}: ErrorViewProps): ReactElement {
  return (
    <EmptyView icon={icon} tone="watch" title={title} message={message}>
      <Button
        label="Try again"
        icon="refresh"
        variant="accent-outlined"
        isPending={isRetrying}
        onPress={onRetry}
      />
    </EmptyView>
  );
}
