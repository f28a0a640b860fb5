import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/api/types';
import type { User } from '@/store/authStore';

export interface OnboardingDraft {
  stepIndex: number;
  role: Schemas['Onboarding']['role'] | null;
  targetExam: User['targetExam'];
  classLevel: User['classLevel'];
}

interface OnboardingDraftState {
  userId: string | null;
  draft: OnboardingDraft;
}

const EMPTY_DRAFT: OnboardingDraft = {
  stepIndex: 0,
  role: null,
  targetExam: null,
  classLevel: null,
};

export const useOnboardingDraftStore = create<OnboardingDraftState>()(
  persist((): OnboardingDraftState => ({ userId: null, draft: EMPTY_DRAFT }), {
    name: 'kasoti.onboardingDraft',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Returns the user's unfinished choices, which survive a restart, and a function that edits them. */
export function useOnboardingDraft(
  userId: string,
): [OnboardingDraft, (changes: Partial<OnboardingDraft>) => void] {
  const draft = useOnboardingDraftStore((state) =>
    state.userId === userId ? state.draft : EMPTY_DRAFT,
  );

  function updateDraft(changes: Partial<OnboardingDraft>): void {
    useOnboardingDraftStore.setState({ userId, draft: { ...draft, ...changes } });
  }
  return [draft, updateDraft];
}

export function deleteOnboardingDraft(userId: string): void {
  if (useOnboardingDraftStore.getState().userId !== userId) return;
  useOnboardingDraftStore.setState({ userId: null, draft: EMPTY_DRAFT });
}
