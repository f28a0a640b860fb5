import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getReportListQueryOptions, type ReportState } from '@/api/questionQuality';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { formatCount } from '@/lib/format';
import { toSelectOptions } from '@/lib/labels';

import { ReportCard } from './ReportCard';
import { ResolveAllDrawer } from './ResolveAllDrawer';

type Props = { questionId: string; openCount: number };

const stateLabels: Record<ReportState, string> = { open: 'Open', resolved: 'Resolved' };

export function ReportList({ questionId, openCount }: Props): ReactElement {
  const [state, setState] = useState<ReportState>('open');
  const [isResolvingAll, setIsResolvingAll] = useState(false);
  const query = useInfiniteQuery(getReportListQueryOptions(questionId, state));

  const header = (
    <>
      <SegmentedControl options={toSelectOptions(stateLabels)} value={state} onChange={setState} />
      {state === 'open' && openCount > 1 && (
        <SectionHeader
          title={formatCount(openCount, 'report')}
          action={{ label: 'Resolve all', onPress: () => setIsResolvingAll(true) }}
        />
      )}
    </>
  );
  return (
    <>
      <PagedList
        query={query}
        header={header}
        getKey={(report) => report.id}
        // The key resets a recycled row's pending request.
        renderItem={(report) => (
          <ReportCard key={report.id} questionId={questionId} report={report} />
        )}
        skeleton={<SkeletonList rowCount={3} rowHeight={140} />}
        empty={
          <EmptyState
            illustration={state === 'open' ? 'done' : 'chat'}
            title={`No ${state} reports`}
            message="Students report an error from the solution of a question."
          />
        }
      />
      <ResolveAllDrawer
        questionId={questionId}
        isOpen={isResolvingAll}
        onClose={() => setIsResolvingAll(false)}
      />
    </>
  );
}
