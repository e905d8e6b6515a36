import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu, TouchableRipple } from 'react-native-paper';

import { colors, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface OverflowMenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  items: readonly OverflowMenuItem[];
  /** Spoken name of the button that opens the menu. */
  label?: string;
}

export function OverflowMenu({ items, label = 'More options' }: OverflowMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const button = (
    <IconButton
      icon="dots-horizontal"
      label={label}
      color={colors.textSecondary}
      onPress={() => setIsOpen(true)}
    />
  );

  // Paper's Menu can fail to reopen (callstack/react-native-paper#4807), so each opening mounts it.
  if (!isOpen) return <View style={styles.anchor}>{button}</View>;

  return (
    <View style={styles.anchor}>
      <Menu
        visible
        onDismiss={() => setIsOpen(false)}
        anchorPosition="bottom"
        mode="flat"
        contentStyle={styles.menu}
        anchor={button}
      >
        <View role="menu">
          {items.map((item) => {
            const color = item.isDestructive ? colors.danger : colors.text;
            return (
              <TouchableRipple
                key={item.label}
                role="menuitem"
                aria-label={item.label}
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              >
                <View style={styles.item}>
                  <Icon name={item.icon} color={color} />
                  <AppText color={color} style={styles.itemLabel}>
                    {item.label}
                  </AppText>
                </View>
              </TouchableRipple>
            );
          })}
        </View>
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { marginRight: -spacing.sm },
  menu: {
    minWidth: 200,
    maxWidth: 288,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  itemLabel: { flexShrink: 1 },
});
