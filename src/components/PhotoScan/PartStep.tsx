import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BatteryWarning } from '@/components/BatterySafety/BatteryWarning';
import {
  AppBar,
  AppText,
  Button,
  ButtonRow,
  Callout,
  getPartGlyphName,
  OptionTile,
  PlanBadge,
  Screen,
  ScrollContent,
} from '@/components/shared';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { spacing } from '@/theme';
import type { Bike, Component } from '@/types/api';
import type { PartFields } from '@/types/part';
import { getBikePartIds, getPartFields, getPartId, getPartLabel } from '@/utils/parts';
import { getPhotoGuidance } from '@/utils/photoGuidance';
import { WheelPicker } from './WheelPicker';

interface PartStepProps {
  bike: Bike;
  part: PartFields;
  onPartChange: (part: PartFields) => void;
  onOpenCamera: () => void;
  onOpenLibrary: () => void;
}

function getPhotoComponents(bike: Bike): Component[] {
  const components = getBikePartIds(bike).map((partId) => getPartFields(partId).component);
  return [...new Set(components), 'other'];
}

export function PartStep({
  bike,
  part,
  onPartChange,
  onOpenCamera,
  onOpenLibrary,
}: PartStepProps): ReactElement {
  const navigation = useRootNavigation();
  const [isWheelErrorShown, setIsWheelErrorShown] = useState(false);
  const isWheelMissing = part.component === 'brake_pads' && part.wheelPosition === null;

  function selectComponent(component: Component): void {
    if (component === part.component) return;
    setIsWheelErrorShown(false);
    onPartChange({ component, wheelPosition: null });
  }

  function continueWith(openSource: () => void): void {
    if (isWheelMissing) setIsWheelErrorShown(true);
    else openSource();
  }

  // What the selection asks for next is pinned, because the grid fills a small screen.
  const footer = (
    <>
      {part.component === 'brake_pads' && (
        <WheelPicker
          value={part.wheelPosition}
          error={isWheelMissing && isWheelErrorShown ? 'Choose front or rear first.' : null}
          onChange={(wheelPosition) => onPartChange({ ...part, wheelPosition })}
        />
      )}
      {part.component === 'other' && (
        <BatteryWarning message="Battery hot, swollen or hissing? Keep away." />
      )}
      <ButtonRow>
        <Button
          label="Library"
          icon="image-outline"
          variant="outlined"
          onPress={() => continueWith(onOpenLibrary)}
        />
        <Button
          label="Open camera"
          icon="camera-outline"
          onPress={() => continueWith(onOpenCamera)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      header={
        <AppBar
          title="Photo scan"
          subtitle={bike.nickname}
          onClose={navigation.goBack}
          trailing={<PlanBadge />}
        />
      }
      footer={footer}
    >
      <ScrollContent>
        <AppText variant="title" role="heading">
          Which part?
        </AppText>
        <View role="radiogroup" aria-label="Part" style={styles.grid}>
          {getPhotoComponents(bike).map((component) => {
            const partId = getPartId({ component, wheelPosition: null });
            return (
              <OptionTile
                key={component}
                glyph={getPartGlyphName(partId, bike)}
                label={component === 'brake_pads' ? 'Brake pads' : getPartLabel(partId, bike)}
                isSelected={component === part.component}
                onPress={() => selectComponent(component)}
                style={styles.tile}
              />
            );
          })}
        </View>
        <Callout message={getPhotoGuidance(part.component, bike).hint} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
