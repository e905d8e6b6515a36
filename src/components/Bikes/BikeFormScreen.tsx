import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import {
  AppBar,
  Button,
  DeletedBikeScreen,
  DiscardChangesModal,
  FieldMessage,
  FormContent,
  IconButton,
  Screen,
} from '@/components/shared';
import { useBikeForm } from '@/hooks/useBikeForm';
import { useBike, useCreateBike, useUpdateBike } from '@/hooks/useBikes';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { colors } from '@/theme';
import type { Bike } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { BikeFields } from './BikeFields';
import { BikePreview } from './BikePreview';
import { DeleteBikeModal } from './DeleteBikeModal';

/** Edits the bike of `bikeId`, or adds one when there is none. */
export function BikeFormScreen({ navigation, route }: RootScreenProps<'BikeForm'>): ReactElement {
  const { bikeId } = route.params;
  const bike = useBike(bikeId);
  const createBike = useCreateBike();
  const updateBike = useUpdateBike(bikeId ?? '');
  const form = useBikeForm(bikeId ? updateBike : createBike, bike);
  const [bikeToDelete, setBikeToDelete] = useState<Bike>();
  const isDeletedElsewhere = bikeId !== undefined && !bike && !bikeToDelete;
  const discardGuard = useDiscardGuard(form.hasChanges && !isDeletedElsewhere);

  function closeScreen(): void {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  function saveBike(): void {
    form.submit(() => {
      Toast.show({ type: 'success', text1: bikeId ? 'Bike saved' : 'Bike added' });
      closeScreen();
    });
  }

  if (isDeletedElsewhere) return <DeletedBikeScreen title="Edit bike" />;

  const deleteButton = bike && (
    <IconButton
      icon="trash-can-outline"
      label="Delete this bike"
      color={colors.danger}
      onPress={() => setBikeToDelete(bike)}
    />
  );

  return (
    <Screen
      header={
        <AppBar
          title={bikeId ? 'Edit bike' : 'Add a bike'}
          onClose={navigation.goBack}
          trailing={deleteButton}
        />
      }
      footer={
        <>
          <FieldMessage error={form.saveError} />
          <Button
            label={bikeId ? 'Save bike' : 'Add bike'}
            isPending={form.isPending}
            onPress={saveBike}
          />
        </>
      }
    >
      <FormContent>
        <BikePreview values={form.values} />
        <BikeFields form={form} />
      </FormContent>
      <DiscardChangesModal guard={discardGuard} />
      {bikeToDelete && (
        <DeleteBikeModal
          bike={bikeToDelete}
          onCancel={() => setBikeToDelete(undefined)}
          onDeleted={closeScreen}
        />
      )}
    </Screen>
  );
}
