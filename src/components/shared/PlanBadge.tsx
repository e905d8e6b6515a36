import type { ReactElement } from 'react';
import { useUser } from '@/hooks/useUser';
import { formatCount } from '@/utils/text';
import { getRemainingScanCount } from '@/utils/usage';
import { Badge } from './Badge';

/** "2 scans left" or "Pro". */
export function PlanBadge(): ReactElement | null {
  const user = useUser().data;
  if (!user) return null;

  const remainingScanCount = getRemainingScanCount(user);
  if (remainingScanCount === null) return <Badge label="Pro" tone="accent" icon="lightning-bolt" />;
  return (
    <Badge
      label={`${formatCount(remainingScanCount, 'scan')} left`}
      tone={remainingScanCount === 0 ? 'watch' : 'accent'}
    />
  );
}
