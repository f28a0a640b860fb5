import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useCurrentUser } from '@/store/authStore';

import type { QuestionValues } from './questionValues';

/** The draft key of a question that has no id yet. */
export const NEW_QUESTION_KEY = 'new';

/** Unsaved changes to one question. */
export interface QuestionDraft {
  values: QuestionValues;
  /** The values from which the edit started. */
  baseValues: QuestionValues;
  /** The server's version of `baseValues`; 0 for a new question. */
  baseVersion: number;
  /** The id sent by a request to create `values`. A retry repeats it, and so adds no duplicate. */
  creationId?: string;
}

type DraftsByKey = Record<string, QuestionDraft>;

const NO_DRAFTS: DraftsByKey = {};

export const useQuestionDraftStore = create<{ draftsByUserId: Record<string, DraftsByKey> }>()(
  persist(() => ({ draftsByUserId: {} }), {
    name: 'kasoti.questionDrafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns the signed-in editor's drafts by question id. They survive a restart and a sign-out. */
export function useQuestionDrafts(): DraftsByKey {
  const { id } = useCurrentUser();
  return useQuestionDraftStore((state) => state.draftsByUserId[id] ?? NO_DRAFTS);
}

/** Stores `draft`, or deletes the stored one when `draft` is null or has no change. */
export function storeQuestionDraft(userId: string, key: string, draft: QuestionDraft | null): void {
  useQuestionDraftStore.setState(({ draftsByUserId }) => {
    const drafts = { ...draftsByUserId[userId] };
    if (draft && JSON.stringify(draft.values) !== JSON.stringify(draft.baseValues)) {
      drafts[key] = draft;
    } else {
      delete drafts[key];
    }
    return { draftsByUserId: { ...draftsByUserId, [userId]: drafts } };
  });
}

export function deleteQuestionDrafts(userId: string): void {
  useQuestionDraftStore.setState(({ draftsByUserId: { [userId]: _deleted, ...others } }) => ({
    draftsByUserId: others,
  }));
}
