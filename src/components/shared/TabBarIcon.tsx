import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme';

import { Icon, type IconName } from './Icon';

interface TabBarIconProps {
  name: IconName;
  isFocused: boolean;
}

export function TabBarIcon({ name, isFocused }: TabBarIconProps): ReactElement {
  return (
    <View style={styles.container}>
      {isFocused && <View style={styles.indicator} />}
      <Icon name={name} size={24} color={isFocused ? colors.accent : colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  indicator: {
    position: 'absolute',
    top: -6,
    width: 20,
    height: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
