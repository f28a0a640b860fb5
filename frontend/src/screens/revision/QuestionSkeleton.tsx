import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';

export function QuestionSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={40} width="60%" />
      <Skeleton height={78} />
      <SkeletonList rowCount={4} rowHeight={48} />
    </>
  );
}
