import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';

interface FieldMessageProps {
  /** Replaces `hint` and is announced by screen readers. */
  error?: string | null;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (error) {
    return (
      <AppText variant="caption" role="alert" color={colors.danger}>
        {error}
      </AppText>
    );
  }
  return hint ? <AppText variant="caption">{hint}</AppText> : null;
}
