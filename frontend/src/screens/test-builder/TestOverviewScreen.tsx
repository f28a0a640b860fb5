import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getEditorTestQueryOptions } from '@/api/catalogEditor';
import { BuilderFallback } from '@/components/builder/BuilderFallback';
import { Columns } from '@/components/builder/Columns';
import { useDrawerItem } from '@/components/builder/useDrawerItem';
import { getVisibleData } from '@/components/ui/queryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';

import { QuestionWarnings } from './QuestionWarnings';
import { SchemeSummary } from './SchemeSummary';
import { TestActions } from './TestActions';
import { toTestDraft } from './testDraft';
import { TestFacts } from './TestFacts';
import { TestPublication } from './TestPublication';
import type { WarningCode } from './warningWording';

/** A saved test: its state, and the ways to change it. */
export function TestOverviewScreen(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  // Each return to the screen refetches, so that an edit of one of its questions shows.
  const query = useQuery({ ...getEditorTestQueryOptions(testId), enabled: useIsFocused() });
  const warningDrawer = useDrawerItem<WarningCode>();
  const test = getVisibleData(query);
  if (!test) return <BuilderFallback title="Test" query={query} />;
  const savedValues = toTestDraft(test);

  async function showDraftQuestions(): Promise<void> {
    await query.refetch();
    warningDrawer.openDrawer('draft');
  }

  return (
    <Screen isWide header={<ScreenHeader title="Test" />} onRefresh={query.refetch}>
      {query.error ? <StaleDataBanner query={query} /> : null}
      <Columns
        start={
          <>
            <TestFacts draft={savedValues} questions={test.questions} />
            <TestPublication test={test} onDraftQuestions={showDraftQuestions} />
            <QuestionWarnings sections={test.sections} review={test} drawer={warningDrawer} />
          </>
        }
        end={
          <>
            <TestActions test={test} />
            <SchemeSummary draft={savedValues} />
          </>
        }
      />
    </Screen>
  );
}
