import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getPerformanceReportQueryOptions, getReportAttemptsQueryOptions } from '@/api/reports';
import { PagedList } from '@/components/ui/PagedList';
import { getVisibleData } from '@/components/ui/queryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { radii } from '@/theme';

import { ReportTabBody } from '../ReportTabBody';
import type { ReportTabProps } from '../reportTabProps';
import { AttemptRow } from './AttemptRow';
import { ScoreTrends } from './ScoreTrends';

export function PerformanceTab(props: ReportTabProps): ReactElement {
  const reportQuery = useQuery(getPerformanceReportQueryOptions(props.filter));
  const attemptsQuery = useInfiniteQuery(getReportAttemptsQueryOptions(props.filter));
  const trends = getVisibleData(reportQuery)?.trends ?? [];
  const skeleton = (
    <>
      <Skeleton height={380} radius={radii.card} />
      <SkeletonList rowCount={3} />
    </>
  );

  function refetchAll(): Promise<unknown> {
    return Promise.all([reportQuery.refetch(), attemptsQuery.refetch()]);
  }

  // The list remounts its header on the first page, so the chart waits for it to draw in once.
  if (trends.length === 0 || attemptsQuery.isPending) {
    return (
      <ReportTabBody
        {...props}
        query={{ data: reportQuery.data, error: reportQuery.error, refetch: refetchAll }}
        skeleton={skeleton}
        isEmpty={() => trends.length === 0}
      >
        {() => skeleton}
      </ReportTabBody>
    );
  }
  return (
    <PagedList
      query={attemptsQuery}
      onRefresh={refetchAll}
      header={
        <>
          {reportQuery.isError && !attemptsQuery.isError && <StaleDataBanner query={reportQuery} />}
          <ScoreTrends trends={trends} />
          <SectionHeader title="Recent tests" />
        </>
      }
      getKey={({ attemptId }) => attemptId}
      renderItem={(attempt) => <AttemptRow attempt={attempt} studentId={props.filter.studentId} />}
      gap={0}
      skeleton={<SkeletonList rowCount={3} />}
      empty={null}
    />
  );
}
