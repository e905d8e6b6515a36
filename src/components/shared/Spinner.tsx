import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type Color, colors } from '@/theme';

interface SpinnerProps {
  /** Spoken description of what is in progress. */
  label?: string;
  color?: Color;
}

export function Spinner({
  label = 'In progress',
  color = colors.accent,
}: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={color} />;
}
