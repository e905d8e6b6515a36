import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

/** Forwards every prop, because on Android a ScrollView passes itself in as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactElement {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
