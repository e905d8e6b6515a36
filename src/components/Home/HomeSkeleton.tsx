import type { ReactElement } from 'react';
import { ListSkeleton, Skeleton } from '@/components/shared';
import { radius } from '@/theme';

export function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={236} borderRadius={radius.card} />
      <ListSkeleton label="Loading your bike" />
    </>
  );
}
