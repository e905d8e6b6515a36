import { type ReactElement, useState } from 'react';
import {
  AppBar,
  Button,
  DiscardChangesModal,
  EmptyView,
  NoteField,
  PlanBadge,
  Screen,
  ScrollContent,
} from '@/components/shared';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useRecording } from '@/hooks/useRecording';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import type { Bike } from '@/types/api';
import { getPartFields } from '@/utils/parts';
import { trimToNull } from '@/utils/text';
import { LiveRecordingCard } from './LiveRecordingCard';
import { NoiseFields } from './NoiseFields';
import { RecordButton } from './RecordButton';
import { RecordingReview } from './RecordingReview';
import { RecordingSetup } from './RecordingSetup';
import type { NoiseDetails, SoundArea } from './soundOptions';

interface SoundScanFlowProps {
  bike: Bike;
  initialArea: SoundArea;
  initialNote?: string;
}

export function SoundScanFlow({
  bike,
  initialArea,
  initialNote = '',
}: SoundScanFlowProps): ReactElement {
  const navigation = useRootNavigation();
  const { systemSettings } = useServices();
  const isPro = useUser().data?.isPro;
  const isShortScreen = useIsShortScreen();
  const { state, start, stop, reset } = useRecording();
  const [details, setDetails] = useState<NoiseDetails>({
    area: initialArea,
    noiseCondition: 'unknown',
  });
  const [note, setNote] = useState(initialNote);
  const hasRecording = state.status === 'recording' || state.status === 'recorded';
  const discardGuard = useDiscardGuard(hasRecording || note.trim() !== '');

  function startRecording(): void {
    if (isPro) start();
    else navigation.navigate('Paywall', { reason: 'sound' });
  }

  function openScan(scanId: string): void {
    discardGuard.allowLeaving();
    navigation.replace('Scan', { scanId });
  }

  const header = (
    <AppBar
      title="Sound scan"
      subtitle={bike.nickname}
      onClose={navigation.goBack}
      trailing={<PlanBadge />}
    />
  );

  function renderStage(): ReactElement {
    switch (state.status) {
      case 'idle':
        return (
          <Screen
            header={header}
            footer={<RecordButton isRecording={false} onPress={startRecording} />}
          >
            <RecordingSetup
              details={details}
              onDetailsChange={setDetails}
              problem={state.problem}
            />
          </Screen>
        );
      case 'recording':
        return (
          <Screen header={header} footer={<RecordButton isRecording onPress={stop} />}>
            <ScrollContent>
              {!isShortScreen && <NoiseFields details={details} onChange={setDetails} />}
              <LiveRecordingCard progress={state} />
            </ScrollContent>
          </Screen>
        );
      case 'recorded':
        return (
          <RecordingReview
            header={header}
            recording={state}
            draft={{
              kind: 'audio',
              bikeId: bike.id,
              ...getPartFields(details.area),
              noiseCondition: details.noiseCondition,
              note: trimToNull(note),
            }}
            onRecordAgain={reset}
            onEnqueued={openScan}
          >
            <NoiseFields details={details} onChange={setDetails} />
            <NoteField
              placeholder="When did it start? Is it getting worse?"
              value={note}
              onChangeText={setNote}
            />
          </RecordingReview>
        );
      case 'denied':
        return (
          <Screen
            header={header}
            footer={
              <>
                <Button
                  label="Open Settings"
                  icon="cog-outline"
                  onPress={() => void systemSettings.openAppSettings()}
                />
                <Button label="Try again" variant="outlined" onPress={start} />
              </>
            }
          >
            <ScrollContent>
              <EmptyView
                icon="microphone-off"
                title="Microphone access is off"
                message="Wearline needs the microphone to hear your bike, and listens only while you record. Allow it in Settings."
              />
            </ScrollContent>
          </Screen>
        );
    }
  }

  return (
    <>
      {renderStage()}
      <DiscardChangesModal
        guard={discardGuard}
        title="Discard this scan?"
        message="It hasn’t been analysed yet. The recording and any note will be lost."
      />
    </>
  );
}
