import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { type ListParam, parseListParam } from '@/lib/listParam';
import type { SelectOption } from '@/components/ui/selectOption';

import {
  filterEntries,
  listEntries,
  listFilterOptions,
  restrictEntries,
  type SolutionEntry,
  type SolutionFilter,
} from './solutionEntries';

export type SolutionBrowser = {
  filter: SolutionFilter;
  filterOptions: SelectOption<SolutionFilter>[];
  selectFilter: (filter: SolutionFilter) => void;
  /** The entries that pass the filter. */
  entries: SolutionEntry[];
  currentIndex: number;
  selectQuestion: (questionId: string) => void;
  /** Set while the `questionIds` parameter hides part of the paper. */
  restriction: { shownCount: number; totalCount: number; clear: () => void } | null;
};

/**
 * Tracks the filter and the current question. The route parameter `questionId` sets the first
 * question; `questionIds` (comma-separated) restricts the paper to those questions.
 */
export function useSolutionBrowser(solutions: Schemas['Solutions'] | undefined): SolutionBrowser {
  const params = useLocalSearchParams<{ questionId?: string; questionIds?: ListParam }>();
  const [filter, setFilter] = useState<SolutionFilter>('all');
  const [selectedId, setSelectedId] = useState(params.questionId);

  const paperEntries = solutions ? listEntries(solutions) : [];
  const restrictedEntries = restrictEntries(paperEntries, parseListParam(params.questionIds) ?? []);
  const entries = filterEntries(restrictedEntries, filter);
  const currentIndex = Math.max(
    0,
    entries.findIndex(({ question }) => question.id === selectedId),
  );

  function selectFilter(nextFilter: SolutionFilter): void {
    setFilter(nextFilter);
    setSelectedId(undefined);
  }

  function clearRestriction(): void {
    setSelectedId(entries[currentIndex]?.question.id);
    router.setParams({ questionIds: undefined });
  }

  return {
    filter,
    filterOptions: listFilterOptions(restrictedEntries),
    selectFilter,
    entries,
    currentIndex,
    selectQuestion: setSelectedId,
    restriction:
      restrictedEntries.length < paperEntries.length
        ? {
            shownCount: restrictedEntries.length,
            totalCount: paperEntries.length,
            clear: clearRestriction,
          }
        : null,
  };
}
