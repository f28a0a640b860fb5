import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getReportListQueryOptions, type ReportState } from '@/api/questionQuality';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';

import { ReportCard } from './ReportCard';
import { ResolveAllDrawer } from './ResolveAllDrawer';
import { ShowMoreButton } from './ShowMoreButton';

type Props = { questionId: string; openCount: number };

const emptyMessages: Record<ReportState, string> = {
  open: 'No open reports. Students report errors from Solutions.',
  resolved: 'No report of this question has been resolved.',
};

export function ReportList({ questionId, openCount }: Props): ReactElement {
  const [state, setState] = useState<ReportState>('open');
  const [isResolvingAll, setIsResolvingAll] = useState(false);
  const query = useInfiniteQuery(getReportListQueryOptions(questionId, state));
  const resolveAll = { label: 'Resolve all', onPress: () => setIsResolvingAll(true) };

  return (
    <>
      <SectionHeader title="Reports" action={openCount > 1 ? resolveAll : undefined} />
      <SegmentedControl
        options={[
          { value: 'open', label: `Open ${formatNumber(openCount)}` },
          { value: 'resolved', label: 'Resolved' },
        ]}
        value={state}
        onChange={setState}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={1} rowHeight={120} />}
        isEmpty={({ pages }) => pages[0]?.items.length === 0}
        empty={
          <Text variant="meta" color="textMuted" align="center">
            {emptyMessages[state]}
          </Text>
        }
      >
        {({ pages }) =>
          pages
            .flatMap((page) => page.items)
            .map((report) => <ReportCard key={report.id} questionId={questionId} report={report} />)
        }
      </QueryView>
      <ShowMoreButton query={query} />
      <ResolveAllDrawer
        questionId={questionId}
        isOpen={isResolvingAll}
        onClose={() => setIsResolvingAll(false)}
      />
    </>
  );
}
