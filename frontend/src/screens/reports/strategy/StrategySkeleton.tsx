import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { radii } from '@/theme';

export function TimelineSkeleton(): ReactElement {
  return <Skeleton height={280} radius={radii.card} />;
}

export function StrategySkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={164} radius={radii.card} />
      <TimelineSkeleton />
      <Skeleton height={20} width="40%" />
      <SkeletonList rowCount={3} />
    </>
  );
}
