import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getAttemptStrategyQueryOptions, getStrategyReportQueryOptions } from '@/api/strategy';
import { getVisibleData } from '@/components/ui/queryState';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { openAttemptReport } from '@/lib/attemptNavigation';
import { CauseBreakdown } from '@/screens/revision/CauseBreakdown';

import { ReportTabBody } from '../ReportTabBody';
import type { ReportTabProps } from '../reportTabProps';
import { FigureTiles } from './FigureTiles';
import { HabitsCard } from './HabitsCard';
import { NextActions } from './NextActions';
import { PaceBreakdown } from './PaceBreakdown';
import { StrategySkeleton, TimelineSkeleton } from './StrategySkeleton';
import { TimelineCard } from './TimelineCard';

export function StrategyTab(props: ReportTabProps): ReactElement {
  const query = useQuery(getStrategyReportQueryOptions(props.filter));
  return (
    <ReportTabBody
      {...props}
      query={query}
      skeleton={<StrategySkeleton />}
      isEmpty={({ attemptCount }) => attemptCount === 0}
    >
      {({ figures, actions, actionAttemptCount, latestAttemptId }) => (
        <>
          <FigureTiles figures={figures} />
          {latestAttemptId && (
            <>
              <LatestTimeline
                key={latestAttemptId}
                attemptId={latestAttemptId}
                studentId={props.filter.studentId}
              />
              <NextActions
                actions={actions}
                subtitle={
                  actionAttemptCount === 1
                    ? 'From the latest test'
                    : `From the latest ${actionAttemptCount} tests`
                }
              />
            </>
          )}
          <PaceBreakdown classes={figures.classes} />
          <CauseBreakdown filter={props.filter} isReadOnly={props.isReadOnly} />
          <HabitsCard figures={figures} />
        </>
      )}
    </ReportTabBody>
  );
}

type LatestTimelineProps = { attemptId: string; studentId?: string };

function LatestTimeline({ attemptId, studentId }: LatestTimelineProps): ReactElement | null {
  const query = useQuery(getAttemptStrategyQueryOptions(attemptId, studentId));
  const report = getVisibleData(query);
  if (!report) {
    return query.error ? (
      <RetryBanner title="Couldn’t load the timeline" query={query} />
    ) : (
      <TimelineSkeleton />
    );
  }
  return (
    report.timeline && (
      <TimelineCard
        attemptId={attemptId}
        timeline={report.timeline}
        isReadOnly={studentId !== undefined}
        subtitle={report.testTitle}
        action={{ label: 'Test report', onPress: () => openAttemptReport(attemptId, studentId) }}
      />
    )
  );
}
