import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Badge, Icon, IconBox, ListRow, type IconName } from '@/components/shared';
import { colors, spacing, toneColors, type Tone } from '@/theme';
import type { Bike } from '@/types/api';
import { describeBike } from '@/utils/bikes';

interface BikeRowProps {
  bike: Bike;
  isActive: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

/** A swipe reveals Edit and Delete. A tap opens the form, which offers both as well. */
export function BikeRow({ bike, isActive, onEdit, onDelete }: BikeRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => void): void {
    swipeable.current?.close();
    action();
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        <SwipeAction
          label="Edit"
          icon="pencil-outline"
          tone="accent"
          isDisabled={!isOpen}
          onPress={() => runAction(onEdit)}
        />
        <SwipeAction
          label="Delete"
          icon="trash-can-outline"
          tone="danger"
          isDisabled={!isOpen}
          onPress={() => runAction(onDelete)}
        />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.row}
    >
      <ListRow
        title={bike.nickname}
        subtitle={describeBike(bike)}
        leading={<IconBox icon="bicycle-electric" />}
        trailing={isActive && <Badge label="Active" tone="accent" />}
        hasChevron
        isDisabled={isOpen}
        onPress={onEdit}
      />
    </Swipeable>
  );
}

interface SwipeActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  isDisabled: boolean;
  onPress: () => void;
}

function SwipeAction({ label, icon, tone, isDisabled, onPress }: SwipeActionProps): ReactElement {
  const { text, background } = toneColors[tone];

  return (
    <TouchableRipple
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={{ backgroundColor: background }}
    >
      <View style={styles.action}>
        <Icon name={icon} color={text} />
        <AppText variant="badge" color={text}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 72,
    paddingHorizontal: spacing.sm,
  },
});
