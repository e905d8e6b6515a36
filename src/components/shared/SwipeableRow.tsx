import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';

import { colors, spacing, toneColors } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeableRowProps {
  children: ReactNode;
  onEdit: () => void;
  onDelete: () => void;
}

/** A swipe reveals Edit and Delete. It is a shortcut: both must also be reachable by tapping. */
export function SwipeableRow({ children, onEdit, onDelete }: SwipeableRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    { label: 'Edit', icon: 'pencil-outline', tone: 'accent', onPress: onEdit },
    { label: 'Delete', icon: 'trash-can-outline', tone: 'danger', onPress: onDelete },
  ] as const;

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon, tone, onPress }) => (
          <TouchableRipple
            key={label}
            role="button"
            disabled={!isOpen}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: toneColors[tone].background }]}
          >
            <>
              <Icon name={icon} color={toneColors[tone].text} />
              <AppText variant="badge" color={toneColors[tone].text}>
                {label}
              </AppText>
            </>
          </TouchableRipple>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 72,
    paddingHorizontal: spacing.sm,
  },
});
