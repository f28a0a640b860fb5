import { useState } from 'react';

import type { Schemas } from '@/api/types';

type SelectedIds = string[] | 'allMatches';

export interface QuestionSelection {
  isActive: boolean;
  selectedIds: SelectedIds;
  /** The selection as the server's bulk route takes it. */
  scope: Omit<Schemas['BulkAction'], 'action'>;
  isSelected: (id: string) => boolean;
  toggleQuestion: (id: string) => void;
  setSelectedIds: (selectedIds: SelectedIds) => void;
  endSelection: () => void;
}

/** A selection belongs to one filter, so that an action never reaches rows that are not listed. */
export function useQuestionSelection(
  filter: Schemas['QuestionFilter'],
  loadedIds: string[],
): QuestionSelection {
  const filterKey = JSON.stringify(filter);
  const [state, setState] = useState<{ filterKey: string; selectedIds: SelectedIds }>();
  if (state && state.filterKey !== filterKey) setState(undefined);
  const selectedIds = state?.selectedIds ?? [];

  function setSelectedIds(ids: SelectedIds): void {
    setState({ filterKey, selectedIds: ids });
  }

  return {
    isActive: state !== undefined,
    selectedIds,
    scope: selectedIds === 'allMatches' ? { filter } : { questionIds: selectedIds },
    isSelected: (id) => selectedIds === 'allMatches' || selectedIds.includes(id),
    toggleQuestion: (id) => {
      const ids = selectedIds === 'allMatches' ? loadedIds : selectedIds;
      setSelectedIds(ids.includes(id) ? ids.filter((item) => item !== id) : [...ids, id]);
    },
    setSelectedIds,
    endSelection: () => setState(undefined),
  };
}
