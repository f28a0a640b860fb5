import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getPracticeOverviewQueryOptions } from '@/api/practice';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { getVisibleData } from '@/components/ui/queryState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { examLabels, toSelectOptions } from '@/lib/labels';
import { useCurrentUser } from '@/store/authStore';
import { radii } from '@/theme';

import { createDraft, type PracticeDraft } from './practiceDraft';
import { PracticeFields } from './PracticeFields';
import { PracticeFooter } from './PracticeFooter';
import { RecentPractice } from './RecentPractice';

const FIELD_COUNT = 5;

export function PracticeScreen(): ReactElement {
  const { targetExam } = useCurrentUser();
  const [draft, setDraft] = useState(() => createDraft(targetExam ?? 'jeeMain'));
  // A retry keeps the id and so creates no second test; other choices need a new one.
  const [testId, setTestId] = useState(() => randomUUID());
  const query = useQuery(getPracticeOverviewQueryOptions(draft.exam));
  const visibleOverview = getVisibleData(query);

  function changeDraft(changes: Partial<PracticeDraft>): void {
    setDraft({ ...draft, ...changes });
    setTestId(randomUUID());
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Custom practice" />
          <ChipRow
            options={toSelectOptions(examLabels)}
            value={draft.exam}
            onChange={(exam) => changeDraft({ exam, chapters: [] })}
          />
        </>
      }
      footer={
        visibleOverview?.groups.length ? (
          <PracticeFooter
            key={testId}
            testId={testId}
            draft={draft}
            overview={visibleOverview}
            onChange={changeDraft}
          />
        ) : undefined
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(overview) => (
          <>
            {overview.groups.length > 0 ? (
              <PracticeFields draft={draft} overview={overview} onChange={changeDraft} />
            ) : (
              <NoQuestions exam={draft.exam} />
            )}
            <RecentPractice results={overview.recentResults} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function FormSkeleton(): ReactElement {
  return (
    <>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Skeleton key={index} height={72} radius={radii.input} />
      ))}
    </>
  );
}

function NoQuestions({ exam }: Pick<PracticeDraft, 'exam'>): ReactElement {
  return (
    <EmptyState
      illustration="tests"
      title={`Nothing to practise for ${examLabels[exam]} yet`}
      message="Submit a test and its questions become yours to practise."
      action={{
        label: 'Find a test',
        onPress: () => router.dismissTo({ pathname: '/series', params: { exam } }),
      }}
    />
  );
}
