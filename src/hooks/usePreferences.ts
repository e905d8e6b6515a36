import { noop } from '@tanstack/react-query';
import {
  updatePreferences,
  usePreferencesStore,
  type Preferences,
} from '@/stores/preferencesStore';
import { useActiveSession } from './useActiveSession';

const DEFAULT_PREFERENCES: Preferences = {};

export function usePreferences(): [Preferences, (update: Preferences) => void] {
  const { userId } = useActiveSession();
  const preferences = usePreferencesStore((state) => state.preferencesByUserId[userId]);
  // A preference that cannot be written still holds until the app closes.
  const update = (changes: Preferences): void =>
    void updatePreferences(userId, changes).catch(noop);
  return [preferences ?? DEFAULT_PREFERENCES, update];
}
