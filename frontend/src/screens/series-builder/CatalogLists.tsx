import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import {
  getEditorSeriesListQueryOptions,
  getEditorTestListQueryOptions,
  type CatalogFilter,
} from '@/api/catalogEditor';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { EMPTY_TEST_DRAFT, testDraftStore } from '@/screens/test-builder/testDraft';
import { NEW_DRAFT_ID, useDraft, type Draft } from '@/store/draftStore';

import { CatalogCardSkeleton, EditorSeriesCard, EditorTestCard } from './CatalogCards';
import { seriesDraftStore, toSeriesDraft } from './seriesDraft';

type Props = { filter: CatalogFilter };

const listWording = {
  series: {
    resumeTitle: 'Finish your new series',
    title: 'No series yet',
    message: 'A series groups tests for students, free or for a price.',
    action: { label: 'Create a series', onPress: () => router.navigate('/editor/series/new') },
  },
  tests: {
    resumeTitle: 'Finish your new test',
    title: 'No tests yet',
    message: 'Start from an official pattern, or from scratch.',
    action: { label: 'Build a test', onPress: () => router.navigate('/editor/tests/new') },
  },
};

type ListProps = Props & { list: keyof typeof listWording; draft: Draft<{ title: string }> };

/** The props that both lists share: the link to an unfinished draft, and the states without items. */
function getListStates({
  filter,
  list,
  draft,
}: ListProps): Record<'header' | 'skeleton' | 'empty', ReactNode> {
  const { resumeTitle, ...emptyProps } = listWording[list];
  const isFiltered = Object.values(filter).some(Boolean);
  return {
    header: draft.isEdited && (
      <Banner
        title={resumeTitle}
        message={draft.values.title}
        onPress={emptyProps.action.onPress}
      />
    ),
    skeleton: [0, 1, 2, 3].map((index) => <CatalogCardSkeleton key={index} />),
    empty: isFiltered ? (
      <EmptyState
        illustration="search"
        title={`No ${list} match`}
        message="Try another search or filter."
      />
    ) : (
      <EmptyState illustration="tests" {...emptyProps} />
    ),
  };
}

export function SeriesList({ filter }: Props): ReactElement {
  const query = useInfiniteQuery(getEditorSeriesListQueryOptions(filter));
  const draft = useDraft(seriesDraftStore, NEW_DRAFT_ID, toSeriesDraft(undefined));
  return (
    <PagedList
      query={query}
      getKey={(series) => series.id}
      renderItem={(series) => <EditorSeriesCard series={series} />}
      {...getListStates({ filter, list: 'series', draft })}
    />
  );
}

export function TestList({ filter }: Props): ReactElement {
  const query = useInfiniteQuery(getEditorTestListQueryOptions(filter));
  const draft = useDraft(testDraftStore, NEW_DRAFT_ID, EMPTY_TEST_DRAFT);
  return (
    <PagedList
      query={query}
      getKey={(test) => test.id}
      renderItem={(test) => <EditorTestCard test={test} />}
      {...getListStates({ filter, list: 'tests', draft })}
    />
  );
}
