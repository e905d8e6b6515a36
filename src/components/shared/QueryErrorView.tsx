import type { ReactElement } from 'react';
import { getErrorMessage } from '@/utils/errorMessages';
import { getErrorCode } from '@/utils/errors';
import { ErrorView } from './ErrorView';

interface QueryErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** The offline or error state of a screen that has no cached data. */
export function QueryErrorView({ error, onRetry }: QueryErrorViewProps): ReactElement {
  const offlineProps =
    getErrorCode(error) === 'network_error'
      ? ({ title: 'No connection', icon: 'cloud-off-outline' } as const)
      : {};
  return <ErrorView message={getErrorMessage(error)} onRetry={onRetry} {...offlineProps} />;
}
