import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  AppBar,
  Button,
  ButtonRow,
  Card,
  EmptyView,
  FieldMessage,
  FormContent,
  ModelConsentModal,
  NoteField,
  PlanBadge,
  Screen,
  ScrollContent,
} from '@/components/shared';
import { useModelConsent } from '@/hooks/useModelConsent';
import { usePhotoSubmission } from '@/hooks/usePhotoSubmission';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUser } from '@/hooks/useUser';
import { colors } from '@/theme';
import type { Bike } from '@/types/api';
import type { PartFields } from '@/types/part';
import { getErrorMessage } from '@/utils/errorMessages';
import { getPartId, getPartLabel } from '@/utils/parts';
import { trimToNull } from '@/utils/text';
import { getRemainingScanCount } from '@/utils/usage';

interface PreviewStepProps {
  bike: Bike;
  part: PartFields;
  photoUri: string;
  isFromCamera: boolean;
  note: string;
  onNoteChange: (note: string) => void;
  onReplacePhoto: () => void;
  onBack: () => void;
}

export function PreviewStep({
  bike,
  part,
  photoUri,
  isFromCamera,
  note,
  onNoteChange,
  onReplacePhoto,
  onBack,
}: PreviewStepProps): ReactElement {
  const navigation = useRootNavigation();
  const user = useUser().data;
  const { isPhotoUnreadable, isSubmitting, enqueueError, submitPhoto } = usePhotoSubmission(
    photoUri,
    (scanId) => navigation.replace('Scan', { scanId }),
  );
  const consent = useModelConsent(() =>
    submitPhoto({ kind: 'photo', bikeId: bike.id, ...part, note: trimToNull(note) }),
  );

  function analysePhoto(): void {
    Keyboard.dismiss();
    const isQuotaExhausted = user && getRemainingScanCount(user) === 0;
    if (isQuotaExhausted) navigation.navigate('Paywall', { reason: 'quota' });
    else consent.requestConsent();
  }

  const header = (
    <AppBar
      title={getPartLabel(getPartId(part), bike)}
      subtitle={bike.nickname}
      onBack={onBack}
      trailing={<PlanBadge />}
    />
  );
  const replaceButton = (
    <Button
      label={isFromCamera ? 'Retake' : 'Pick another'}
      icon={isFromCamera ? 'camera-retake-outline' : 'image-outline'}
      variant={isPhotoUnreadable ? 'filled' : 'outlined'}
      isDisabled={isSubmitting}
      onPress={onReplacePhoto}
    />
  );

  if (isPhotoUnreadable) {
    return (
      <Screen header={header} footer={replaceButton}>
        <ScrollContent>
          <EmptyView
            icon="image-broken-variant"
            tone="watch"
            title="We can’t use this photo"
            message="The file may be damaged, or your phone may be out of space. Try another one."
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldMessage error={enqueueError && getErrorMessage(enqueueError)} />
          <ButtonRow>
            {replaceButton}
            <Button
              label="Analyse"
              icon="line-scan"
              isPending={isSubmitting}
              onPress={analysePhoto}
            />
          </ButtonRow>
        </>
      }
    >
      <FormContent>
        <Card isFlush style={styles.photoCard}>
          <Image
            aria-hidden
            accessibilityLabel=""
            source={photoUri}
            blurRadius={24}
            style={[StyleSheet.absoluteFill, styles.photoBackdrop]}
          />
          <Image
            accessible
            accessibilityLabel="Your photo"
            source={photoUri}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Card>
        <NoteField placeholder="What have you noticed?" value={note} onChangeText={onNoteChange} />
      </FormContent>
      <ModelConsentModal consent={consent} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoCard: { flexGrow: 1, minHeight: 200, backgroundColor: colors.inset },
  photoBackdrop: { opacity: 0.35 },
});
