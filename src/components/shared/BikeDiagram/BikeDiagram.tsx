import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radius, withAlpha } from '@/theme';

import { BikeDrawing } from './BikeDrawing';
import {
  type BikeEquipment,
  type BikePartColors,
  type BikePartId,
  getHitAreas,
  VIEW_BOX,
} from './bikeLayout';

interface BikeDiagramProps extends BikeEquipment {
  /** A part without a colour is grey. A belt takes the colour of `chain`. */
  partColors?: BikePartColors;
  /** Spoken description. Without it the diagram is decorative and hidden from screen readers. */
  summary?: string;
  /** A touch shortcut only: the screen must offer the same actions in an accessible list. */
  onPartPress?: (partId: BikePartId) => void;
  /** The diagram fills its parent's width up to this value, and is centred. */
  maxWidth?: number;
}

export function BikeDiagram({
  partColors = {},
  summary,
  onPartPress,
  maxWidth = VIEW_BOX.width,
  ...equipment
}: BikeDiagramProps): ReactElement {
  return (
    <View style={[styles.container, { maxWidth }]}>
      <View
        accessible
        role="img"
        aria-label={summary}
        aria-hidden={!summary}
        style={styles.drawing}
      >
        <BikeDrawing partColors={partColors} {...equipment} />
      </View>
      {onPartPress &&
        getHitAreas(equipment).map((area) => (
          <Pressable
            key={area.partId}
            testID={`bike-part-${area.partId}`}
            accessible={false}
            tabIndex={-1}
            onPress={() => onPartPress(area.partId)}
            style={({ pressed }) => [
              styles.hitArea,
              pressed && styles.pressed,
              {
                left: `${((area.x - area.radius) / VIEW_BOX.width) * 100}%`,
                top: `${((area.y - area.radius) / VIEW_BOX.height) * 100}%`,
                width: `${((area.radius * 2) / VIEW_BOX.width) * 100}%`,
              },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%' },
  drawing: { width: '100%', aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  hitArea: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  pressed: { backgroundColor: withAlpha(colors.accent, 0.2) },
});
