import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { getNcertSolutionsQueryOptions, type NcertLocation } from '@/api/ncert';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/theme';

import { SolutionCard } from './SolutionCard';

type Props = {
  filter: Partial<NcertLocation> & { search?: string };
  header?: ReactNode;
  empty: ReactNode;
};

export function SolutionList({ filter, header, empty }: Props): ReactElement {
  const query = useInfiniteQuery(getNcertSolutionsQueryOptions(filter));
  return (
    <PagedList
      query={query}
      header={header}
      gap={spacing.sm}
      getKey={({ id }) => id}
      renderItem={(solution) => <SolutionCard solution={solution} hasLocation={!filter.exercise} />}
      skeleton={<SkeletonList rowCount={5} rowHeight={100} />}
      empty={empty}
    />
  );
}
