import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useCurrentUser } from './authStore';

/** The draft id of an item that the server does not have yet. */
export const NEW_DRAFT_ID = 'new';

interface DraftEntry<Values> {
  /** Absent until the first edit, so that an unedited draft follows the server's state. */
  values?: Values;
  stepIndex?: number;
}

interface DraftState<Values> {
  isRestored: boolean;
  /** Keyed by user id and draft id. */
  entries: Record<string, DraftEntry<Values> | undefined>;
}

export type DraftStore<Values> = StoreApi<DraftState<Values>>;

export interface Draft<Values> {
  values: Values;
  stepIndex: number;
  isEdited: boolean;
  /** False until the device's storage has been read; an earlier edit would be overwritten. */
  isRestored: boolean;
  updateValues: (changes: Partial<Values>) => void;
  setStepIndex: (stepIndex: number) => void;
  discardDraft: () => void;
}

/** Creates a store of wizard drafts that survive a restart. */
export function createDraftStore<Values>(storageKey: string): DraftStore<Values> {
  const store: DraftStore<Values> = createStore<DraftState<Values>>()(
    persist((): DraftState<Values> => ({ isRestored: false, entries: {} }), {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ entries }) => ({ entries }),
      onRehydrateStorage: () => () => store.setState({ isRestored: true }),
    }),
  );
  return store;
}

/** Returns the current user's draft `draftId`, whose values are `initialValues` until edited. */
export function useDraft<Values>(
  store: DraftStore<Values>,
  draftId: string,
  initialValues: Values,
): Draft<Values> {
  const key = `${useCurrentUser().id}/${draftId}`;
  const entry = useStore(store, (state) => state.entries[key]);
  const isRestored = useStore(store, (state) => state.isRestored);

  function updateEntry(
    update: (current: DraftEntry<Values> | undefined) => DraftEntry<Values> | undefined,
  ): void {
    store.setState(({ entries }) => ({ entries: { ...entries, [key]: update(entries[key]) } }));
  }

  return {
    values: entry?.values ?? initialValues,
    stepIndex: entry?.stepIndex ?? 0,
    isEdited: entry?.values !== undefined,
    isRestored,
    updateValues: (changes) =>
      updateEntry((current) => ({
        ...current,
        values: { ...(current?.values ?? initialValues), ...changes },
      })),
    setStepIndex: (stepIndex) => updateEntry((current) => ({ ...current, stepIndex })),
    discardDraft: () => updateEntry(() => undefined),
  };
}

export function deleteUserDrafts<Values>(store: DraftStore<Values>, userId: string): void {
  store.setState(({ entries }) => ({
    entries: Object.fromEntries(
      Object.entries(entries).filter(([key]) => !key.startsWith(`${userId}/`)),
    ),
  }));
}
