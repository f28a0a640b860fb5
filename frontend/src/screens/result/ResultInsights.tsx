import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { getResultInsightsQueryOptions } from '@/api/strategy';
import type { Schemas } from '@/api/types';
import { getVisibleData } from '@/components/ui/queryState';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/theme';

import { ComparisonCard } from './ComparisonCard';
import { WithinReachCard } from './WithinReachCard';

type Props = {
  attemptId: string;
  sections: Schemas['SectionResult'][];
  /** False for a test that no other student can sit. */
  hasCohort: boolean;
  /** Shown between the marks within reach and the comparison, in every state of the query. */
  children: ReactNode;
};

/** Loads apart from the score, which therefore never waits for it. */
export function ResultInsights({ attemptId, sections, hasCohort, children }: Props): ReactElement {
  const query = useQuery(getResultInsightsQueryOptions(attemptId));
  const insights = getVisibleData(query);
  const fallback = query.error ? (
    <RetryBanner title="Couldn’t load your analysis" query={query} />
  ) : (
    <Skeleton height={68} radius={radii.input} />
  );
  return (
    <>
      {insights ? (
        <WithinReachCard attemptId={attemptId} withinReach={insights.withinReach} />
      ) : (
        fallback
      )}
      {children}
      {insights?.comparison && (
        <ComparisonCard sections={sections} comparison={insights.comparison} />
      )}
      {hasCohort && insights?.comparison === null && (
        <Text variant="caption" color="textMuted" align="center">
          The average and the topper appear once 10 students have sat this test.
        </Text>
      )}
    </>
  );
}
