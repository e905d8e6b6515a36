import { useRef, useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import {
  AppBar,
  Button,
  DeletedBikeScreen,
  DiscardChangesModal,
  FormContent,
  IconButton,
  Screen,
} from '@/components/shared';
import { useBike } from '@/hooks/useBikes';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceRecordForm } from '@/hooks/useServiceRecordForm';
import { colors } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { getPartLabel } from '@/utils/parts';
import { joinDetails } from '@/utils/text';
import { DeleteServiceRecordModal } from './DeleteServiceRecordModal';
import { ServiceRecordFields } from './ServiceRecordFields';

/** Edits the record of `recordId`, or adds one when there is none. */
export function ServiceRecordFormScreen({
  navigation,
  route,
}: RootScreenProps<'ServiceRecordForm'>): ReactElement {
  const { bikeId, partId } = route.params;
  const bike = useBike(bikeId);
  const form = useServiceRecordForm(route.params);
  const isOnline = useIsOnline();
  const discardGuard = useDiscardGuard(form.hasChanges && bike !== undefined);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isSubmitted = useRef(false);
  const title = form.editedRecord ? 'Edit repair' : 'Record a repair';

  function submitAndClose(applyChange: () => void, successMessage: string): void {
    // The screen stays pressable while it closes.
    if (isSubmitted.current) return;
    isSubmitted.current = true;

    applyChange();
    Toast.show({
      type: 'success',
      text1: successMessage,
      text2: isOnline ? undefined : 'It will sync when you’re back online.',
    });
    setIsConfirmingDeletion(false);
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  if (!bike) return <DeletedBikeScreen title={title} />;

  const deleteButton = form.editedRecord && (
    <IconButton
      icon="trash-can-outline"
      label="Delete repair"
      color={colors.danger}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <Screen
      header={
        <AppBar
          title={title}
          subtitle={joinDetails(getPartLabel(partId, bike), bike.nickname)}
          onClose={navigation.goBack}
          trailing={deleteButton}
        />
      }
      footer={
        <Button
          label="Save repair"
          onPress={() => submitAndClose(form.saveRecord, 'Repair saved')}
        />
      }
    >
      <FormContent>
        <ServiceRecordFields form={form} />
      </FormContent>
      <DiscardChangesModal guard={discardGuard} />
      {form.editedRecord && (
        <DeleteServiceRecordModal
          record={form.editedRecord}
          isVisible={isConfirmingDeletion}
          onConfirm={() => submitAndClose(form.deleteRecord, 'Repair deleted')}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
