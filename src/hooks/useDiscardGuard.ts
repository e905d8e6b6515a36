import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isAsking: boolean;
  discard: () => void;
  keepEditing: () => void;
  /** Call after a save, before navigating away. */
  allowLeaving: () => void;
}

/**
 * Intercepts Back, Close and the back gesture while `hasChanges` is true. Pass the result to
 * `DiscardChangesModal`.
 */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    discard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
