import {
  type InfiniteData,
  InfiniteQueryObserver,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';

import { apiClient } from './client';
import { ApiError, hasErrorCode } from './errors';
import { queryClient } from './queryClient';
import { studentsQueryOptions } from './students';
import type { Schemas } from './types';

type StudentPages = InfiniteData<Schemas['StudentPage']>;

/** Every route that serves a student's data to a mentor takes a `studentId` parameter. */
function findStudentId({ queryHash }: Query): string | undefined {
  return /"studentId":"([^"]+)"/.exec(queryHash)?.[1];
}

/** The persister writes the cache after each change, so this erases the device's copy too. */
function eraseStudentQueries(isUnlinked: (studentId: string) => boolean): void {
  const cache = queryClient.getQueryCache();
  for (const query of cache.getAll()) {
    const studentId = findStudentId(query);
    if (studentId === undefined || !isUnlinked(studentId)) continue;

    if (query.getObserversCount() === 0) {
      cache.remove(query);
    } else {
      // A removed query would keep its data on screen, and a reset one would be fetched again.
      void query.cancel({ silent: true });
      const error = new ApiError(403, { code: 'notLinked' });
      query.setState({ data: undefined, error, status: 'error', fetchStatus: 'idle' });
    }
  }
}

function eraseStudent(studentId: string): void {
  eraseStudentQueries((id) => id === studentId);
  queryClient.setQueryData<StudentPages>(
    studentsQueryOptions.queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(({ id }) => id !== studentId),
          linkedIds: page.linkedIds.filter((id) => id !== studentId),
        })),
      },
  );
}

function handleCacheEvent(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  const studentId = findStudentId(query);

  if (action.type === 'error' && studentId && hasErrorCode(action.error, 'notLinked')) {
    eraseStudent(studentId);
  } else if (action.type === 'success' && !action.manual && query.queryKey[1] === '/students') {
    const linkedIds = new Set((action.data as StudentPages).pages.at(-1)?.linkedIds);
    eraseStudentQueries((id) => !linkedIds.has(id));
  }
}

/**
 * Erases a mentor's cached copy of a student as soon as any response shows that the link has ended.
 * Fetches the list now, at foreground and after a reconnect. Returns a function that stops.
 */
export function startStudentCacheCleanup(): () => void {
  const stopListening = queryClient.getQueryCache().subscribe(handleCacheEvent);
  const stopFetching = new InfiniteQueryObserver(queryClient, {
    ...studentsQueryOptions,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  }).subscribe(() => undefined);
  return () => {
    stopFetching();
    stopListening();
  };
}

export async function unlinkStudent(studentId: string): Promise<void> {
  await apiClient.DELETE('/students/{studentId}', { params: { path: { studentId } } });
  // A refresh that started before the change would bring the student back.
  await queryClient.cancelQueries(studentsQueryOptions);
  eraseStudent(studentId);
}
