import type { ReactElement } from 'react';

import type { WearLevel } from '@/types/api';

import { Badge } from './Badge';
import type { IconName } from './Icon';

const WEAR_BADGES: Record<WearLevel, { label: string; icon: IconName }> = {
  good: { label: 'Good', icon: 'check-circle-outline' },
  watch: { label: 'Watch', icon: 'eye-outline' },
  danger: { label: 'Danger', icon: 'alert-outline' },
};

interface WearBadgeProps {
  level: WearLevel;
}

export function WearBadge({ level }: WearBadgeProps): ReactElement {
  return <Badge tone={level} {...WEAR_BADGES[level]} />;
}
