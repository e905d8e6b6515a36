import type { ReactElement } from 'react';
import { EmptyView, ErrorView, ScrollContent } from '@/components/shared';
import { useAnalysisTimeout } from '@/hooks/useAnalysisTimeout';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useGenerateGuide } from '@/hooks/useGuide';
import { getErrorMessage } from '@/utils/errorMessages';
import { GuideSkeleton } from './GuideSkeleton';

const GENERATING_STATUS = {
  title: 'Writing your guide…',
  message: 'We’re fitting the steps to your bike and to what the scan found.',
};

/** Shown until the background sync, or the rider's own request, delivers the first guide. */
export function PendingGuideView({ scanId }: { scanId: string }): ReactElement {
  const isOnline = useIsOnline();
  const generation = useGenerateGuide(scanId);
  const { isTimedOut } = useAnalysisTimeout();

  if (!isOnline) {
    return (
      <ScrollContent>
        <EmptyView
          icon="cloud-off-outline"
          title="This guide isn’t on your phone yet"
          message="It will appear by itself when you’re back online. After that it works with no signal."
        />
      </ScrollContent>
    );
  }

  if (!isTimedOut || generation.isPending) return <GuideSkeleton status={GENERATING_STATUS} />;

  return (
    <ScrollContent>
      <ErrorView
        icon="text-box-remove-outline"
        title="We couldn’t write your guide"
        message={
          generation.error
            ? getErrorMessage(generation.error)
            : 'It is taking longer than it should. Asking again doesn’t use one of your scans.'
        }
        onRetry={() => generation.mutate()}
      />
    </ScrollContent>
  );
}
