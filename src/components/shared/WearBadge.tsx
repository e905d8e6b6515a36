import type { ReactElement } from 'react';

import type { WearLevel } from '@/types/api';
import { WEAR_LEVEL_LABELS } from '@/utils/labels';

import { Badge } from './Badge';
import type { IconName } from './Icon';

const WEAR_ICONS: Record<WearLevel, IconName> = {
  good: 'check-circle-outline',
  watch: 'eye-outline',
  danger: 'alert-outline',
};

interface WearBadgeProps {
  level: WearLevel;
}

export function WearBadge({ level }: WearBadgeProps): ReactElement {
  return <Badge tone={level} label={WEAR_LEVEL_LABELS[level]} icon={WEAR_ICONS[level]} />;
}
