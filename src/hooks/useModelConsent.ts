import { useState } from 'react';
import { usePreferences } from './usePreferences';

export interface ModelConsent {
  /** Calls `onConsent` at once, or after the rider agrees in `ModelConsentModal`. */
  requestConsent: () => void;
  isRequested: boolean;
  grantConsent: () => void;
  cancelRequest: () => void;
}

/** Media may be sent to an AI model only after the rider has agreed to it, once per account. */
export function useModelConsent(onConsent: () => void): ModelConsent {
  const [{ hasModelConsent }, updatePreferences] = usePreferences();
  const [isRequested, setIsRequested] = useState(false);

  return {
    isRequested,
    requestConsent: () => (hasModelConsent ? onConsent() : setIsRequested(true)),
    grantConsent: () => {
      // The modal stays pressable while it fades out.
      if (!isRequested) return;
      setIsRequested(false);
      updatePreferences({ hasModelConsent: true });
      onConsent();
    },
    cancelRequest: () => setIsRequested(false),
  };
}
