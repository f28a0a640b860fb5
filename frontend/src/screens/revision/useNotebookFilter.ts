import { router, useLocalSearchParams } from 'expo-router';

import type { CardFilter, CardScope } from '@/api/revision';
import { parseLabelKey, subjectTones } from '@/lib/labels';

import { causeLabels } from './revisionLabels';

export const viewLabels = {
  all: 'All',
  due: 'Due',
  fixed: 'Fixed',
  bookmarked: 'Bookmarked',
  noted: 'With notes',
};
type NotebookView = keyof typeof viewLabels;

const viewFilters: Record<NotebookView, CardFilter> = {
  all: {},
  due: { status: 'due' },
  fixed: { status: 'fixed' },
  bookmarked: { isBookmarked: 'true' },
  noted: { hasNote: 'true' },
};

type FilterParams = { view?: string; cause?: string; subject?: string; topicId?: string };

export type NotebookFilter = {
  view: NotebookView;
  filter: CardFilter;
  /** `all` clears a field. */
  update: (params: FilterParams) => void;
  clear: () => void;
};

/** The subject and topic in the route's parameters. */
export function useCardScope(): CardScope {
  const { subject, topicId } = useLocalSearchParams<FilterParams>();
  return {
    subject: parseLabelKey(subjectTones, subject),
    topicId: topicId === 'all' ? undefined : topicId,
  };
}

/** The filter lives in the route's parameters, so that other screens can open a filtered notebook. */
export function useNotebookFilter(): NotebookFilter {
  const params = useLocalSearchParams<FilterParams>();
  const scope = useCardScope();
  const view = parseLabelKey(viewLabels, params.view) ?? 'all';
  const filter = {
    ...scope,
    ...viewFilters[view],
    cause: parseLabelKey(causeLabels, params.cause),
  };
  return {
    view,
    filter,
    update: (change) => router.setParams(change),
    clear: () => router.setParams({ view: 'all', cause: 'all', subject: 'all', topicId: 'all' }),
  };
}
