import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  Button,
  FieldMessage,
  FormContent,
  PageHeading,
  Screen,
} from '@/components/shared';
import { useBikeForm } from '@/hooks/useBikeForm';
import { useCreateBike } from '@/hooks/useBikes';
import { usePreferences } from '@/hooks/usePreferences';
import { BikeFields } from './BikeFields';
import { BikePreview } from './BikePreview';

export function FirstBikeScreen(): ReactElement {
  const form = useBikeForm(useCreateBike());
  const [, updatePreferences] = usePreferences();

  const skipButton = (
    <Button
      label="Not now"
      variant="text"
      onPress={() => updatePreferences({ isFirstRunComplete: true })}
    />
  );

  return (
    <Screen
      hasGradient
      header={<AppBar isBorderless trailing={skipButton} />}
      footer={
        <>
          <FieldMessage error={form.saveError} />
          <Button label="Add bike" isPending={form.isPending} onPress={() => form.submit()} />
        </>
      }
    >
      <FormContent contentContainerStyle={styles.content}>
        <BikePreview values={form.values} />
        <PageHeading title="Add your bike" message="Repair guides are fitted to these details." />
        <BikeFields form={form} />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
