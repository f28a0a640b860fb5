import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/api/errors';
import {
  createNcertSolution,
  getNcertSourceQueryOptions,
  invalidateNcert,
  updateNcertSolution,
} from '@/api/ncert';
import { invalidatePaths, queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/lib/haptics';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/lib/toast';
import { type Draft, NEW_DRAFT_ID, useDraft } from '@/store/draftStore';

import {
  getServerErrors,
  solutionDraftStore,
  type SolutionErrors,
  type SolutionValues,
  validateValues,
} from './solutionValues';

export type SolutionForm = {
  draft: Draft<SolutionValues>;
  errors: SolutionErrors;
  saveError: unknown;
  isSaving: boolean;
  changeValues: (changes: Partial<SolutionValues>) => void;
  /** Without a `version`, the values are saved as a new solution. */
  saveValues: (overrides?: Pick<SolutionValues, 'version'>) => void;
  dismissSaveError: () => void;
};

/** After a conflict it loads the other editor's version before it rejects. */
async function sendValues(
  id: string,
  { version, ...input }: SolutionValues,
): Promise<Schemas['NcertSource']> {
  if (id === NEW_DRAFT_ID || version === undefined) return createNcertSolution(input);
  try {
    return await updateNcertSolution(id, { ...input, version });
  } catch (error) {
    if (hasErrorCode(error, 'versionConflict'))
      await invalidatePaths('/editor/ncert/solutions/{id}');
    throw error;
  }
}

/** Keeps every change in a draft on the device until the server has accepted it. */
export function useSolutionForm(id: string, initialValues: SolutionValues): SolutionForm {
  const draft = useDraft(solutionDraftStore, id, initialValues);
  const [isValidated, setIsValidated] = useState(false);
  const save = useMutation({
    mutationFn: (values: SolutionValues) => sendValues(id, values),
    onSuccess: (source) => {
      queryClient.setQueryData(getNcertSourceQueryOptions(source.id).queryKey, source);
      void invalidateNcert();
      draft.discardDraft();
      showToast('Solution saved', 'success');
    },
    onError: () => playHaptic('error'),
  });
  const valueErrors = validateValues(draft.values);

  return {
    draft,
    errors: {
      ...getServerErrors(save.error),
      ...(isValidated && !save.isSuccess ? valueErrors : {}),
    },
    saveError: save.error,
    isSaving: save.isPending,
    changeValues: (changes) => {
      if (save.isError) save.reset();
      draft.updateValues(changes);
    },
    saveValues: (overrides) => {
      setIsValidated(true);
      if (Object.keys(valueErrors).length > 0) return playHaptic('error');
      save.mutate({ ...draft.values, ...overrides }, { onSuccess: navigateBack });
    },
    dismissSaveError: save.reset,
  };
}
