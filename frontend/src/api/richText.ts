import { keepPreviousData } from '@tanstack/react-query';

import { api } from './client';
import { NOT_PERSISTED } from './queryClient';

export function getPreviewQueryOptions(source: string) {
  return api.queryOptions(
    'post',
    '/editor/rich-text/preview',
    { body: { sources: [source] } },
    { ...NOT_PERSISTED, staleTime: Infinity, placeholderData: keepPreviousData },
  );
}
