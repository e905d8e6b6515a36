import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, getPartGlyphName, OptionTile, SectionLabel } from '@/components/shared';
import { spacing } from '@/theme';
import { NOISE_CONDITIONS, type NoiseDetails, SOUND_AREAS } from './soundOptions';

interface NoiseFieldsProps {
  details: NoiseDetails;
  onChange: (details: NoiseDetails) => void;
}

// Memoised because the screen renders ten times a second during a recording.
export const NoiseFields = memo(function NoiseFields({
  details,
  onChange,
}: NoiseFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      <SectionLabel style={styles.firstLabel}>Where is the noise?</SectionLabel>
      <View role="radiogroup" aria-label="Where is the noise?" style={styles.tiles}>
        {SOUND_AREAS.map(({ area, label }) => (
          <OptionTile
            key={area}
            isCompact
            glyph={getPartGlyphName(area, undefined)}
            label={label}
            isSelected={area === details.area}
            onPress={() => onChange({ ...details, area })}
            style={styles.tile}
          />
        ))}
      </View>

      <SectionLabel>When does it happen?</SectionLabel>
      <View role="radiogroup" aria-label="When does it happen?" style={styles.chips}>
        {NOISE_CONDITIONS.map(({ noiseCondition, label }) => (
          <Chip
            key={noiseCondition}
            label={label}
            isSelected={noiseCondition === details.noiseCondition}
            onPress={() => onChange({ ...details, noiseCondition })}
            style={styles.chip}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  firstLabel: { marginTop: 0 },
  tiles: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  tile: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1 },
});
