import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type Color, colors } from '@/theme';

interface SpinnerProps {
  /** Spoken description of what is in progress. */
  label?: string;
  size?: 'small' | 'large';
  color?: Color;
}

export function Spinner({
  label = 'In progress',
  size = 'small',
  color = colors.accent,
}: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} size={size} color={color} />;
}
