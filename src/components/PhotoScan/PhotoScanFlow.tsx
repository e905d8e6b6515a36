import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardChangesModal } from '@/components/shared';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoLibrary } from '@/hooks/usePhotoLibrary';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Bike } from '@/types/api';
import type { PartId } from '@/types/part';
import { getPartFields, getPartId } from '@/utils/parts';
import { CameraStep } from './CameraStep';
import { PartStep } from './PartStep';
import { PreviewStep } from './PreviewStep';

type Step =
  { name: 'part' | 'camera' } | { name: 'preview'; photoUri: string; source: 'camera' | 'library' };

interface PhotoScanFlowProps {
  bike: Bike;
  initialPartId?: PartId;
  initialNote?: string;
  initialPhotoUri?: string;
}

/** The steps share one route, so that the note outlives a retake and "Analyse" replaces them all. */
export function PhotoScanFlow({
  bike,
  initialPartId = 'chain',
  initialNote = '',
  initialPhotoUri,
}: PhotoScanFlowProps): ReactElement {
  const navigation = useRootNavigation();
  const [part, setPart] = useState(getPartFields(initialPartId));
  const [note, setNote] = useState(initialNote);
  const [step, setStep] = useState<Step>(
    initialPhotoUri
      ? { name: 'preview', photoUri: initialPhotoUri, source: 'library' }
      : { name: 'part' },
  );
  const pickPhoto = usePhotoLibrary((photoUri) =>
    setStep({ name: 'preview', photoUri, source: 'library' }),
  );

  const openLibrary = (): void => pickPhoto({ bikeId: bike.id, partId: getPartId(part) });
  const openCamera = (): void => setStep({ name: 'camera' });

  function showPreviousStep(): void {
    const isCameraPreview = step.name === 'preview' && step.source === 'camera';
    setStep({ name: isCameraPreview ? 'camera' : 'part' });
  }

  // Android's back button and the back gesture go to the previous step.
  usePreventRemove(step.name !== 'part', ({ data: { action } }) => {
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else showPreviousStep();
  });
  const discardGuard = useDiscardGuard(step.name === 'part' && note.trim() !== '');

  return (
    <>
      {step.name === 'part' && (
        <PartStep
          bike={bike}
          part={part}
          onPartChange={setPart}
          onOpenCamera={openCamera}
          onOpenLibrary={openLibrary}
        />
      )}
      {step.name === 'camera' && (
        <CameraStep
          bike={bike}
          part={part}
          onCapture={(photoUri) => setStep({ name: 'preview', photoUri, source: 'camera' })}
          onOpenLibrary={openLibrary}
          onBack={showPreviousStep}
        />
      )}
      {step.name === 'preview' && (
        <PreviewStep
          bike={bike}
          part={part}
          photoUri={step.photoUri}
          isFromCamera={step.source === 'camera'}
          note={note}
          onNoteChange={setNote}
          onReplacePhoto={step.source === 'camera' ? openCamera : openLibrary}
          onBack={showPreviousStep}
        />
      )}
      <DiscardChangesModal
        guard={discardGuard}
        title="Discard this scan?"
        message="The note you wrote will be lost."
      />
    </>
  );
}
