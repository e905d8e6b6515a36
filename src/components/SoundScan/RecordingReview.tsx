import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  Button,
  ButtonRow,
  Callout,
  Card,
  FieldMessage,
  FormContent,
  ModelConsentModal,
  Screen,
} from '@/components/shared';
import { useModelConsent } from '@/hooks/useModelConsent';
import type { RecordedAudio } from '@/hooks/useRecording';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useEnqueueScan } from '@/hooks/useScanQueue';
import { useUser } from '@/hooks/useUser';
import type { ScanDraft } from '@/types/scan';
import { getErrorMessage } from '@/utils/errorMessages';
import { isRecordingQuiet } from '@/utils/recording';
import { RecordingPlayer } from './RecordingPlayer';

interface RecordingReviewProps {
  header: ReactElement;
  recording: RecordedAudio;
  draft: ScanDraft;
  /** The fields that edit `draft`. */
  children: ReactNode;
  onRecordAgain: () => void;
  onEnqueued: (scanId: string) => void;
}

export function RecordingReview({
  header,
  recording: { uri, durationMs, levels, isInterrupted },
  draft,
  children,
  onRecordAgain,
  onEnqueued,
}: RecordingReviewProps): ReactElement {
  const navigation = useRootNavigation();
  const isPro = useUser().data?.isPro;
  const enqueue = useEnqueueScan();
  const consent = useModelConsent(() =>
    enqueue.mutate({ draft, mediaUri: uri }, { onSuccess: onEnqueued }),
  );
  const isSubmitted = enqueue.isPending || enqueue.isSuccess;

  function analyseRecording(): void {
    Keyboard.dismiss();
    if (isPro) consent.requestConsent();
    else navigation.navigate('Paywall', { reason: 'sound' });
  }

  const footer = (
    <>
      <FieldMessage error={enqueue.error && getErrorMessage(enqueue.error)} />
      <ButtonRow>
        <Button
          label="Re-record"
          icon="microphone-outline"
          variant="outlined"
          isDisabled={isSubmitted}
          onPress={onRecordAgain}
        />
        <Button
          label="Analyse"
          icon="waveform"
          isPending={isSubmitted}
          onPress={analyseRecording}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FormContent>
        <Card hasGlow>
          <RecordingPlayer source={{ uri }} levels={levels} durationMs={durationMs} />
        </Card>
        {isInterrupted && (
          <Callout
            tone="watch"
            title="The recording was interrupted"
            message="We kept what was recorded. Play it back to check that the noise is there."
          />
        )}
        {isRecordingQuiet(levels) && (
          <Callout
            tone="watch"
            title="This is very quiet"
            message="If you can’t hear the noise in it, record again from closer."
          />
        )}
        {children}
      </FormContent>
      <ModelConsentModal consent={consent} />
    </Screen>
  );
}
