import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { type Color, colors } from '@/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
