import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getKnowledgeReportQueryOptions } from '@/api/reports';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/theme';

import { ReportTabBody } from '../ReportTabBody';
import type { ReportTabProps } from '../reportTabProps';
import { KnowledgeGraphCard } from './KnowledgeGraphCard';
import { SelectedTopicCard } from './SelectedTopicCard';
import { TopicStepper } from './TopicStepper';

export function KnowledgeTab(props: ReportTabProps): ReactElement {
  const query = useQuery(getKnowledgeReportQueryOptions(props.filter));
  return (
    <ReportTabBody
      {...props}
      query={query}
      isEmpty={({ attemptCount }) => attemptCount === 0}
      skeleton={
        <>
          <Skeleton height={400} radius={radii.card} />
          <Skeleton height={160} radius={radii.card} />
        </>
      }
    >
      {(report) => <KnowledgeContent report={report} isReadOnly={props.isReadOnly} />}
    </ReportTabBody>
  );
}

type ContentProps = { report: Schemas['KnowledgeReport']; isReadOnly: boolean };

function KnowledgeContent({ report, isReadOnly }: ContentProps): ReactElement {
  const { topics } = report;
  const [chosenId, setChosenId] = useState<string>();
  const topic =
    topics.find(({ id }) => id === chosenId) ?? topics.find(({ isWeak }) => isWeak) ?? topics[0];
  if (!topic) {
    return (
      <EmptyState
        illustration="chart"
        title="No answers to plot yet"
        message="A topic appears here once it has an answered question."
      />
    );
  }
  const selection = {
    selectedIndex: topics.indexOf(topic),
    onSelect: (index: number) => setChosenId(topics[index]?.id),
  };
  return (
    <>
      <KnowledgeGraphCard report={report} {...selection} />
      <SelectedTopicCard topic={topic} isReadOnly={isReadOnly} />
      {topics.length > 1 && <TopicStepper topicCount={topics.length} {...selection} />}
    </>
  );
}
