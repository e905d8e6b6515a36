import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, FLOATING_SHADOW, radius, sizes, spacing } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface OverflowMenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

function MenuItem({ label, icon, onPress, isDestructive }: OverflowMenuItem): ReactElement {
  const color = isDestructive ? colors.danger : colors.text;

  return (
    <TouchableRipple role="menuitem" aria-label={label} onPress={onPress}>
      <View style={styles.item}>
        <Icon name={icon} color={color} />
        <AppText color={color} style={styles.itemLabel}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

/** For the `trailing` slot of an `AppBar`, below which the menu opens. */
export function OverflowMenu({ items }: { items: readonly OverflowMenuItem[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);

  function closeMenu(): void {
    setIsOpen(false);
  }

  function selectItem(item: OverflowMenuItem): void {
    closeMenu();
    item.onPress();
  }

  // Android's back button closes the menu instead of the screen.
  usePreventRemove(isOpen, closeMenu);

  // Not a native modal: an item may open one, which iOS refuses while another is closing.
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More options"
        color={colors.textSecondary}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Portal>
          <View accessibilityViewIsModal onAccessibilityEscape={closeMenu} style={styles.overlay}>
            <Pressable
              role="button"
              aria-label="Close menu"
              onPress={closeMenu}
              style={StyleSheet.absoluteFill}
            />
            <View role="menu" style={[styles.menu, { marginTop: insets.top + sizes.appBar }]}>
              {items.map((item) => (
                <MenuItem key={item.label} {...item} onPress={() => selectItem(item)} />
              ))}
            </View>
          </View>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
  overlay: { flex: 1, alignItems: 'flex-end', paddingHorizontal: spacing.sm },
  menu: {
    minWidth: 200,
    maxWidth: 288,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  itemLabel: { flexShrink: 1 },
});
