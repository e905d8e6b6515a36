import type { BikePart } from '@/types/part';
import { createPersistedStore } from './createPersistedStore';

export interface Preferences {
  activeBikeId?: string;
  /** The rider agreed to photos and recordings being sent to an AI model. */
  hasModelConsent?: boolean;
  isFirstRunComplete?: boolean;
  /** The part for which the photo library was last opened. */
  photoLibraryTarget?: BikePart;
}

export const usePreferencesStore = createPersistedStore<{
  preferencesByUserId: Record<string, Preferences | undefined>;
}>('preferences', { preferencesByUserId: {} });

export async function updatePreferences(userId: string, update: Preferences): Promise<void> {
  await usePreferencesStore.setState(({ preferencesByUserId }) => ({
    preferencesByUserId: {
      ...preferencesByUserId,
      [userId]: { ...preferencesByUserId[userId], ...update },
    },
  }));
}

export async function clearPreferences(userId: string): Promise<void> {
  await usePreferencesStore.setState(({ preferencesByUserId }) => ({
    preferencesByUserId: { ...preferencesByUserId, [userId]: undefined },
  }));
}
