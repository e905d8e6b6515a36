import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppBar,
  AppText,
  Callout,
  Card,
  Divider,
  IconBox,
  ListRow,
  NumberedList,
  Screen,
  ScrollContent,
  SectionLabel,
} from '@/components/shared';
import { colors, createGlow, spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import {
  DAMAGED_BATTERY_STEPS,
  DANGER_SIGNS,
  EMERGENCY_STEPS,
  PROHIBITIONS,
} from './batterySafetyAdvice';

export function BatterySafetyScreen({
  navigation,
}: RootScreenProps<'BatterySafety'>): ReactElement {
  return (
    <Screen header={<AppBar title="Battery safety" onBack={navigation.goBack} />}>
      <ScrollContent>
        <Card style={styles.emergency}>
          <View style={styles.emergencyHeader}>
            <IconBox icon="fire-alert" tone="danger" size={48} />
            <View style={styles.emergencyTitle}>
              <AppText variant="title" role="heading">
                Smoke, hissing or flames?
              </AppText>
              <AppText variant="bodyStrong" color={colors.danger}>
                Leave now.
              </AppText>
            </View>
          </View>
          <NumberedList items={EMERGENCY_STEPS} tone="danger" />
        </Card>

        <SectionLabel>Other danger signs</SectionLabel>
        <Card isFlush>
          {DANGER_SIGNS.map(({ icon, title, description }, index) => (
            <Fragment key={title}>
              {index > 0 && <Divider isInset />}
              <ListRow
                title={title}
                subtitle={description}
                leading={<IconBox icon={icon} tone="watch" />}
              />
            </Fragment>
          ))}
        </Card>

        <SectionLabel>If you notice any of them</SectionLabel>
        <Card>
          <NumberedList items={DAMAGED_BATTERY_STEPS} tone="watch" />
        </Card>

        <SectionLabel>With any battery</SectionLabel>
        <Card isFlush>
          {PROHIBITIONS.map(({ icon, title }, index) => (
            <Fragment key={title}>
              {index > 0 && <Divider isInset />}
              <ListRow title={title} leading={<IconBox icon={icon} tone="neutral" />} />
            </Fragment>
          ))}
        </Card>

        <Callout
          title="Before any repair"
          message="If the battery shows none of these signs, switch off the bike and remove it. Just rolling the bike can wake the motor."
        />
        <AppText variant="caption" align="center">
          A scan can’t see inside a battery. After a crash or a drop, have a dealer check it.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emergency: { gap: spacing.lg, ...createGlow(colors.danger) },
  emergencyHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  emergencyTitle: { flex: 1 },
});
