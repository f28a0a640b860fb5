import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getAnnotationsQueryOptions } from '@/api/revision';
import type { Schemas } from '@/api/types';
import type { QueryState } from '@/components/ui/queryState';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { useCurrentUser } from '@/store/authStore';

import { AnnotationControls } from './AnnotationControls';
import { BookmarkButton } from './BookmarkButton';

type Props = { attemptId: string; questionId: string };

/** Never loads for an editor, who has no notebook. */
function useAnnotationQuery({ attemptId, questionId }: Props): QueryState<Schemas['Annotation']> {
  const { role } = useCurrentUser();
  const emptyAnnotation = { questionId, cause: null, note: '', isBookmarked: false };
  return useQuery({
    ...getAnnotationsQueryOptions(attemptId),
    enabled: role === 'student',
    select: ({ items }) => items.find((item) => item.questionId === questionId) ?? emptyAnnotation,
  });
}

export function SolutionBookmark(props: Props): ReactElement | null {
  const { data: annotation } = useAnnotationQuery(props);
  return annotation ? <BookmarkButton annotation={annotation} /> : null;
}

export function SolutionAnnotation(props: Props & { isMistake: boolean }): ReactElement | null {
  const query = useAnnotationQuery(props);
  if (query.data) return <AnnotationControls annotation={query.data} isMistake={props.isMistake} />;
  return query.error ? <RetryBanner title="Couldn’t load your notes" query={query} /> : null;
}
