import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { applyBulkAction, invalidateQuestions } from '@/api/questions';
import type { Schemas } from '@/api/types';
import { showToast } from '@/lib/toast';

import { type BulkActionName, formatBulkOutcome } from './bulkActionWording';
import type { QuestionSelection } from './useQuestionSelection';

export interface BulkAction {
  /** The action that was requested last. */
  name: BulkActionName;
  openDrawer: 'confirmation' | 'blocked' | undefined;
  isRunning: boolean;
  changedCount: number;
  error: unknown;
  result: Schemas['BulkActionResult'] | undefined;
  /** Runs the action on chosen rows, or asks first when it applies to all matches. */
  requestAction: (name: BulkActionName) => void;
  confirmAction: () => void;
  closeDrawer: () => void;
}

export function useBulkAction(selection: QuestionSelection): BulkAction {
  const [name, setName] = useState<BulkActionName>('publish');
  const [openDrawer, setOpenDrawer] = useState<BulkAction['openDrawer']>();
  const [changedCount, setChangedCount] = useState(0);
  const mutation = useMutation({
    mutationFn: (body: Schemas['BulkAction']) => applyBulkAction(body, setChangedCount),
    onMutate: () => setChangedCount(0),
    onSuccess: (result, { action }) => {
      selection.endSelection();
      const isBlocked = result.blockedCount > 0;
      setOpenDrawer(isBlocked ? 'blocked' : undefined);
      if (!isBlocked) showToast(formatBulkOutcome(action, result.changedCount), 'success');
    },
    // Earlier batches are saved even when a later one fails.
    onSettled: invalidateQuestions,
  });

  return {
    name,
    openDrawer,
    isRunning: mutation.isPending,
    changedCount,
    error: mutation.error,
    result: mutation.data,
    requestAction: (action) => {
      setName(action);
      mutation.reset();
      if (selection.selectedIds === 'allMatches') setOpenDrawer('confirmation');
      else mutation.mutate({ action, ...selection.scope });
    },
    confirmAction: () => mutation.mutate({ action: name, ...selection.scope }),
    closeDrawer: () => setOpenDrawer(undefined),
  };
}
