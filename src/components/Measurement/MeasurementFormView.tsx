import type { ReactElement } from 'react';
import {
  AppBar,
  Badge,
  Button,
  DiscardChangesModal,
  FieldMessage,
  FormContent,
  Screen,
} from '@/components/shared';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMeasurementForm } from '@/hooks/useMeasurementForm';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Bike } from '@/types/api';
import type { MeasurementFormErrors } from '@/types/measurement';
import type { PartId } from '@/types/part';
import { LimitFields } from './LimitFields';
import { PartPicker } from './PartPicker';
import { ReadingFields } from './ReadingFields';

export const MEASUREMENT_TITLE = 'Measure a part';

interface MeasurementFormViewProps {
  bike: Bike;
  initialPartId: PartId;
}

/** Names the first section with an error, because the form is taller than the screen. */
function summariseErrors(errors: MeasurementFormErrors): string | null {
  if (errors.wheelPosition) return 'Say which wheel, at the top.';
  if (errors.preset || errors.method || errors.limitText || errors.nominalText) {
    return 'Check the wear limit in step 1.';
  }
  if (errors.readingMethod) return 'Check what you measured in step 2.';
  return errors.readingText ? 'Check your measurement in step 2.' : null;
}

export function MeasurementFormView({
  bike,
  initialPartId,
}: MeasurementFormViewProps): ReactElement {
  const navigation = useRootNavigation();
  const form = useMeasurementForm(bike.id, initialPartId);
  const discardGuard = useDiscardGuard(form.hasTypedText);

  function submitMeasurement(): void {
    form.submit((scanId) => {
      discardGuard.allowLeaving();
      navigation.replace('Scan', { scanId });
    });
  }

  return (
    <Screen
      header={
        <AppBar
          title={MEASUREMENT_TITLE}
          subtitle={bike.nickname}
          onClose={navigation.goBack}
          trailing={<Badge label="Free" tone="accent" />}
        />
      }
      footer={
        <>
          <FieldMessage error={form.saveError ?? summariseErrors(form.errors)} />
          <Button label="Check wear" isPending={form.isPending} onPress={submitMeasurement} />
        </>
      }
    >
      <FormContent>
        <PartPicker bike={bike} form={form} />
        <LimitFields form={form} />
        <ReadingFields form={form} mayHaveMotor={bike.motorPosition !== 'none'} />
      </FormContent>
      <DiscardChangesModal guard={discardGuard} title="Discard this measurement?" />
    </Screen>
  );
}
