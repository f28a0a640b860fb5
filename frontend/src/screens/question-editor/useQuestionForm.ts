import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import {
  createQuestion,
  getQuestionQueryOptions,
  invalidateQuestions,
  updateQuestion,
} from '@/api/questions';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/lib/haptics';
import { useCurrentUser } from '@/store/authStore';

import { type QuestionDraft, storeQuestionDraft, useQuestionDrafts } from './questionDraftStore';
import { type FieldErrors, parseQuestionInput } from './questionInput';
import { type QuestionValues, toQuestionValues } from './questionValues';
import { getServerFieldErrors, removeFieldErrors } from './saveErrors';

export interface QuestionFormOptions {
  draftKey: string;
  /** The saved question, or undefined to create one. */
  question: Schemas['QuestionDetail'] | undefined;
  /** The values of a new question. */
  initialValues: QuestionValues;
}

export interface SaveOptions {
  status?: QuestionValues['status'];
  /** Creates a question and leaves the saved one as it is. */
  isCopy?: boolean;
  onSaved: (question: Schemas['QuestionDetail']) => void;
}

export interface QuestionForm {
  draft: QuestionDraft;
  hasChanges: boolean;
  /** The changes were made before this screen opened. */
  isRestored: boolean;
  fieldErrors: FieldErrors;
  saveError: unknown;
  isSaving: boolean;
  changeValues: (changes: Partial<QuestionValues>) => void;
  replaceDraft: (draft: QuestionDraft | null) => void;
  saveQuestion: (options: SaveOptions) => void;
  dismissSaveError: () => void;
}

/** Saves `input`. After a conflict or a deletion it loads the current state before it rejects. */
async function saveExistingQuestion(
  id: string,
  input: Schemas['QuestionUpdate'],
): Promise<Schemas['QuestionDetail']> {
  const { queryKey } = getQuestionQueryOptions(id);
  try {
    return await updateQuestion(id, input);
  } catch (error) {
    if (hasErrorCode(error, 'versionConflict') || hasErrorCode(error, 'notFound')) {
      await queryClient.refetchQueries({ queryKey });
    }
    throw error;
  }
}

/** The editor's state. The values live in the persisted draft; without one they follow the server. */
export function useQuestionForm({
  draftKey,
  question,
  initialValues,
}: QuestionFormOptions): QuestionForm {
  const { id: userId } = useCurrentUser();
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const [isDraftStartedHere, setIsDraftStartedHere] = useState(false);
  const storedDraft = useQuestionDrafts()[draftKey];
  const baseValues = question ? toQuestionValues(question) : initialValues;
  const draft: QuestionDraft = storedDraft ?? {
    values: baseValues,
    baseValues,
    baseVersion: question?.version ?? 0,
  };

  const mutation = useMutation({
    mutationFn: ({ id, input }: { id: string | undefined; input: Schemas['QuestionInput'] }) =>
      id
        ? saveExistingQuestion(id, { ...input, version: draft.baseVersion })
        : createQuestion(input),
    onSuccess: (saved) => {
      queryClient.setQueryData(getQuestionQueryOptions(saved.id).queryKey, saved);
      storeQuestionDraft(userId, draftKey, null);
      invalidateQuestions();
    },
    onError: (error) => showFieldErrors(getServerFieldErrors(error)),
  });

  function ensureCreationId(): string {
    const creationId = draft.creationId ?? randomUUID();
    storeQuestionDraft(userId, draftKey, { ...draft, creationId });
    return creationId;
  }

  function showFieldErrors(errors: FieldErrors): void {
    playHaptic('error');
    setFieldErrors(errors);
  }

  function saveQuestion({ status = draft.values.status, isCopy, onSaved }: SaveOptions): void {
    Keyboard.dismiss();
    const result = parseQuestionInput({ ...draft.values, status });
    if ('fieldErrors' in result) {
      mutation.reset();
      showFieldErrors(result.fieldErrors);
      return;
    }
    setFieldErrors({});
    const id = isCopy ? undefined : question?.id;
    const input = id ? result.input : { ...result.input, id: ensureCreationId() };
    mutation.mutate({ id, input }, { onSuccess: (saved) => onSaved(saved) });
  }

  return {
    draft,
    hasChanges: storedDraft !== undefined,
    isRestored: storedDraft !== undefined && !isDraftStartedHere,
    fieldErrors,
    saveError: mutation.error,
    isSaving: mutation.isPending,
    changeValues: (changes) => {
      if (!storedDraft) setIsDraftStartedHere(true);
      const values = { ...draft.values, ...changes };
      storeQuestionDraft(userId, draftKey, { ...draft, values, creationId: undefined });
      setFieldErrors(removeFieldErrors(fieldErrors, Object.keys(changes)));
      if (mutation.isError) mutation.reset();
    },
    replaceDraft: (nextDraft) => {
      storeQuestionDraft(userId, draftKey, nextDraft);
      setFieldErrors({});
      mutation.reset();
    },
    saveQuestion,
    dismissSaveError: mutation.reset,
  };
}
