import type { ReactElement, ReactNode } from 'react';
import { Button, FieldMessage } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useRetryScan } from '@/hooks/useScans';
import { useUser } from '@/hooks/useUser';
import type { Scan } from '@/types/api';
import { getErrorMessage } from '@/utils/errorMessages';
import { getErrorCode } from '@/utils/errors';
import { getPaywallReason } from '@/utils/scanRefusals';
import { getRemainingScanCount } from '@/utils/usage';
import { FailureLayout } from './FailureLayout';
import { RetakeButton } from './RetakeButton';

interface FailedAnalysisViewProps {
  header: ReactNode;
  scan: Scan;
}

export function FailedAnalysisView({ header, scan }: FailedAnalysisViewProps): ReactElement {
  const navigation = useRootNavigation();
  const user = useUser().data;
  const retry = useRetryScan();
  const remainingScanCount = user ? getRemainingScanCount(user) : null;
  const remark =
    remainingScanCount === null
      ? null
      : `This didn’t use a scan. You have ${remainingScanCount} left.`;

  function retryAnalysis(): void {
    retry.mutate(scan.id, {
      onError: (error) => {
        const reason = getPaywallReason(getErrorCode(error));
        if (!reason) return;
        retry.reset();
        navigation.navigate('Paywall', { reason });
      },
    });
  }

  if (scan.errorCode === 'unrecognised') {
    const isAudio = scan.kind === 'audio';
    return (
      <FailureLayout
        header={header}
        scan={scan}
        icon={isAudio ? 'ear-hearing-off' : 'image-search-outline'}
        title={isAudio ? 'We couldn’t make out the noise' : 'We couldn’t make out the part'}
        reason={scan.unrecognisedReason ?? 'Get closer and try again.'}
        remark={remark}
        footer={<RetakeButton scan={scan} />}
      />
    );
  }

  return (
    <FailureLayout
      header={header}
      scan={scan}
      icon="cloud-alert-outline"
      title="The analysis didn’t finish"
      reason="The problem is on our side. Your scan is saved, so you can try it again."
      remark={remark}
      footer={
        <>
          <FieldMessage error={retry.error && getErrorMessage(retry.error)} />
          <Button
            label="Try again"
            icon="refresh"
            isPending={retry.isPending}
            onPress={retryAnalysis}
          />
        </>
      }
    />
  );
}
