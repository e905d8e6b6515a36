import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ResultSkeleton } from '@/components/Result/ResultSkeleton';
import { ResultView } from '@/components/Result/ResultView';
import { DeletedScanView, QueryErrorView, Screen, ScrollContent } from '@/components/shared';
import { useScanState } from '@/hooks/useScanState';
import { useTransitionEffect } from '@/hooks/useTransitionEffect';
import type { SafetyRisk } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { SAFETY_RISK_LABELS } from '@/utils/labels';
import { AnalysingView } from './AnalysingView';
import { DeleteScanModal } from './DeleteScanModal';
import { FailedAnalysisView } from './FailedAnalysisView';
import { MoveScanSheet } from './MoveScanSheet';
import { RefusedUploadView } from './RefusedUploadView';
import { ScanAppBar } from './ScanAppBar';

const RESULT_HAPTICS: Record<SafetyRisk, NotificationFeedbackType> = {
  safe: NotificationFeedbackType.Success,
  caution: NotificationFeedbackType.Warning,
  unsafe: NotificationFeedbackType.Error,
};

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const { scanId } = route.params;
  const state = useScanState(scanId);
  const [openDialog, setOpenDialog] = useState<'move' | 'delete' | null>(null);
  const requestDeletion = (): void => setOpenDialog('delete');
  const closeDialog = (): void => setOpenDialog(null);

  useTransitionEffect(state.status, (previousStatus) => {
    const wasInProgress = previousStatus === 'pending_upload' || previousStatus === 'analysing';
    if (!wasInProgress || state.status !== 'done') return;
    void notificationAsync(RESULT_HAPTICS[state.scan.safetyRisk]);
    AccessibilityInfo.announceForAccessibility(
      `Result: ${SAFETY_RISK_LABELS[state.scan.safetyRisk]}`,
    );
  });

  const header = (
    <ScanAppBar state={state} onMove={() => setOpenDialog('move')} onDelete={requestDeletion} />
  );

  function renderPlaceholder(): ReactElement {
    if (state.status === 'unavailable') {
      return <QueryErrorView error={state.error} onRetry={state.refetch} />;
    }
    // The rider's own deletion removes the scan a moment before this screen closes.
    if (state.status === 'loading' || openDialog === 'delete') return <ResultSkeleton />;
    return <DeletedScanView onBack={navigation.goBack} />;
  }

  function renderContent(): ReactElement {
    switch (state.status) {
      case 'pending_upload':
      case 'analysing':
        return (
          <AnalysingView
            header={header}
            scan={state.scan}
            isUploaded={state.status === 'analysing'}
          />
        );
      case 'refused':
        return (
          <RefusedUploadView
            header={header}
            scan={state.scan}
            errorCode={state.errorCode}
            onDelete={requestDeletion}
          />
        );
      case 'failed':
        return <FailedAnalysisView header={header} scan={state.scan} />;
      case 'done':
        return <ResultView header={header} scan={state.scan} />;
      default:
        return (
          <Screen header={header}>
            <ScrollContent>{renderPlaceholder()}</ScrollContent>
          </Screen>
        );
    }
  }

  return (
    <>
      {renderContent()}
      {openDialog === 'move' && state.status === 'done' && (
        <MoveScanSheet scan={state.scan} onClose={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <DeleteScanModal scanId={scanId} onDeleted={navigation.goBack} onCancel={closeDialog} />
      )}
    </>
  );
}
