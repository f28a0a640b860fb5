import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { getEditorTestQueryOptions } from '@/api/catalogEditor';
import { getPatternsQueryOptions } from '@/api/testBuilder';
import type { Schemas } from '@/api/types';
import { BuilderFallback } from '@/components/builder/BuilderFallback';
import { getVisibleData } from '@/components/ui/queryState';
import { NEW_DRAFT_ID, useDraft, type Draft } from '@/store/draftStore';

import { findDefaultMarks, type GetDefaultMarks } from './sectionEdits';
import { EMPTY_TEST_DRAFT, testDraftStore, toTestDraft, type TestDraft } from './testDraft';

export interface TestBuilder extends Draft<TestDraft> {
  draftId: string;
  /** Undefined for a new test. */
  savedTest: Schemas['EditorTest'] | undefined;
  patterns: Schemas['ExamPattern'][];
  getDefaultMarks: GetDefaultMarks;
}

export type BuilderProps = { builder: TestBuilder };

type Props = { title: string; component: ComponentType<BuilderProps> };

/** Renders `component` once the draft of the route's `testId` and its server data are loaded. */
export function TestDraftLoader({ title, component: Content }: Props): ReactElement {
  const { testId: draftId = NEW_DRAFT_ID } = useLocalSearchParams<{ testId?: string }>();
  const isNew = draftId === NEW_DRAFT_ID;
  const patternsQuery = useQuery(getPatternsQueryOptions());
  const testQuery = useQuery({ ...getEditorTestQueryOptions(draftId), enabled: !isNew });
  const patternList = getVisibleData(patternsQuery);
  const savedTest = getVisibleData(testQuery);
  const draft = useDraft(
    testDraftStore,
    draftId,
    savedTest ? toTestDraft(savedTest) : EMPTY_TEST_DRAFT,
  );

  if (!isNew && !savedTest) return <BuilderFallback title={title} query={testQuery} />;
  if (!patternList) return <BuilderFallback title={title} query={patternsQuery} />;
  if (!draft.isRestored) return <BuilderFallback title={title} />;
  return (
    <Content
      builder={{
        ...draft,
        draftId,
        savedTest,
        patterns: patternList.items,
        getDefaultMarks: (type) =>
          findDefaultMarks(patternList.defaultMarks, draft.values.exam, type),
      }}
    />
  );
}
