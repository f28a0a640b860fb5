import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  getEditorSeriesListQueryOptions,
  getEditorTestListQueryOptions,
  type CatalogFilter,
} from '@/api/catalogEditor';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { EMPTY_TEST_DRAFT, testDraftStore } from '@/screens/test-builder/testDraft';
import { NEW_DRAFT_ID, useDraft } from '@/store/draftStore';

import { EditorSeriesCard, EditorTestCard } from './CatalogCards';
import { seriesDraftStore, toSeriesDraft } from './seriesDraft';

type Props = { filter: CatalogFilter };

const emptyLists = {
  series: {
    title: 'No series yet',
    message: 'A series groups tests for students, free or for a price.',
    action: { label: 'Create a series', onPress: () => router.navigate('/editor/series/new') },
  },
  tests: {
    title: 'No tests yet',
    message: 'Start from an official pattern, or from scratch.',
    action: { label: 'Build a test', onPress: () => router.navigate('/editor/tests/new') },
  },
};

function EmptyList({ filter, list }: Props & { list: keyof typeof emptyLists }): ReactElement {
  if (!Object.values(filter).some(Boolean)) {
    return <EmptyState illustration="tests" {...emptyLists[list]} />;
  }
  return (
    <EmptyState
      illustration="search"
      title={`No ${list} match`}
      message="Try another search or filter."
    />
  );
}

export function SeriesList({ filter }: Props): ReactElement {
  const query = useInfiniteQuery(getEditorSeriesListQueryOptions(filter));
  const draft = useDraft(seriesDraftStore, NEW_DRAFT_ID, toSeriesDraft(undefined));
  return (
    <PagedList
      query={query}
      header={
        draft.isEdited && (
          <Banner
            title="Finish your new series"
            message={draft.values.title}
            onPress={emptyLists.series.action.onPress}
          />
        )
      }
      getKey={(series) => series.id}
      renderItem={(series) => <EditorSeriesCard series={series} />}
      skeleton={<SkeletonList rowCount={5} rowHeight={104} />}
      empty={<EmptyList filter={filter} list="series" />}
    />
  );
}

export function TestList({ filter }: Props): ReactElement {
  const query = useInfiniteQuery(getEditorTestListQueryOptions(filter));
  const draft = useDraft(testDraftStore, NEW_DRAFT_ID, EMPTY_TEST_DRAFT);
  return (
    <PagedList
      query={query}
      header={
        draft.isEdited && (
          <Banner
            title="Finish your new test"
            message={draft.values.title}
            onPress={emptyLists.tests.action.onPress}
          />
        )
      }
      getKey={(test) => test.id}
      renderItem={(test) => <EditorTestCard test={test} />}
      skeleton={<SkeletonList rowCount={5} rowHeight={120} />}
      empty={<EmptyList filter={filter} list="tests" />}
    />
  );
}
