import { useQueries, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { fetchNcertSolution } from '@/api/ncert';
import { NOT_PERSISTED } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { listImageUrls } from '@/components/rich-text/richDocument';
import type { QueryState } from '@/components/ui/queryState';

import {
  ensureFigure,
  readSavedSolution,
  removeSavedSolution,
  saveSolution,
} from './savedSolutions';

type Solution = Schemas['NcertSolution'];

/** The files are the cache, so a result is dropped from memory when its screen closes. */
const FILE_BACKED = { ...NOT_PERSISTED, gcTime: 0 };

async function fetchAndSave(id: string): Promise<Solution> {
  try {
    const solution = await fetchNcertSolution(id);
    await saveSolution(solution);
    return solution;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) await removeSavedSolution(id);
    throw error;
  }
}

/** Shows the stored copy at once, and replaces it when the server responds. */
export function useNcertSolution(id: string): QueryState<Solution> {
  const saved = useQuery({
    ...FILE_BACKED,
    queryKey: ['savedNcertSolution', id],
    queryFn: () => readSavedSolution(id),
  });
  const { data, error, refetch } = useQuery({
    ...FILE_BACKED,
    queryKey: ['get', '/ncert/solutions/{id}', id],
    queryFn: () => fetchAndSave(id),
  });
  return { data: data ?? saved.data ?? undefined, error: saved.isPending ? null : error, refetch };
}

/** Downloads the figures of `solution`, and returns the value for ImageSourceContext. */
export function useSavedFigures({
  id,
  version,
  document,
}: Solution): (url: string) => string | undefined {
  const urls = [...new Set(listImageUrls(document))];
  const figures = useQueries({
    queries: urls.map((url) => ({
      ...FILE_BACKED,
      queryKey: ['savedNcertFigure', id, version, url],
      queryFn: () => ensureFigure(id, url),
    })),
  });
  return (url) => figures[urls.indexOf(url)]?.data ?? undefined;
}
