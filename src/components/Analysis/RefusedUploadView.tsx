import type { ReactElement, ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useResendQueuedScan } from '@/hooks/useScanQueue';
import { useTransitionEffect } from '@/hooks/useTransitionEffect';
import { useUser } from '@/hooks/useUser';
import type { AppErrorCode, QueuedScan } from '@/types/scan';
import { getErrorCodeMessage } from '@/utils/errorMessages';
import { getPaywallReason, getRefusalRemedy } from '@/utils/scanRefusals';
import { FailureLayout } from './FailureLayout';
import { RetakeButton } from './RetakeButton';

interface RefusedUploadViewProps {
  header: ReactNode;
  scan: QueuedScan;
  errorCode: AppErrorCode;
  onDelete: () => void;
}

export function RefusedUploadView({
  header,
  scan,
  errorCode,
  onDelete,
}: RefusedUploadViewProps): ReactElement {
  const navigation = useRootNavigation();
  const user = useUser().data;
  const resend = useResendQueuedScan();
  const remedy = getRefusalRemedy(errorCode, user);
  const resendScan = (): void => resend.mutate(scan.id);

  useTransitionEffect(remedy, (previousRemedy) => {
    if (previousRemedy === 'upgrade' && remedy === 'resend') resendScan();
  });

  const paywallReason = getPaywallReason(errorCode);
  const isResendable = remedy === 'upgrade' || remedy === 'resend';
  return (
    <FailureLayout
      header={header}
      scan={scan}
      icon={remedy === 'upgrade' ? 'lock-outline' : 'cloud-alert-outline'}
      title="This scan wasn’t analysed"
      reason={
        errorCode === 'not_found'
          ? 'Its bike was deleted, perhaps on another phone.'
          : getErrorCodeMessage(errorCode)
      }
      remark={isResendable ? 'It stays on your phone until you send or delete it.' : null}
      footer={
        <ButtonRow>
          <Button label="Delete" variant="outlined" onPress={onDelete} />
          {remedy === 'upgrade' && paywallReason && (
            <Button
              label="Get Pro"
              icon="lightning-bolt"
              onPress={() => navigation.navigate('Paywall', { reason: paywallReason })}
            />
          )}
          {remedy === 'resend' && <Button label="Try again" icon="refresh" onPress={resendScan} />}
          {remedy === 'retake' && <RetakeButton scan={scan} />}
        </ButtonRow>
      }
    />
  );
}
