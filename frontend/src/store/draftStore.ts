import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useCurrentUser } from './authStore';

/** The draft id of an item that the server does not have yet. */
export const NEW_DRAFT_ID = 'new';

/** Every draft store is listed here, so that account deletion cannot miss one. */
const STORAGE_KEYS = [
  'kasoti.doubtDrafts',
  'kasoti.ncertDrafts',
  'kasoti.replyDrafts',
  'kasoti.seriesDrafts',
  'kasoti.testDrafts',
] as const;

type StorageKey = (typeof STORAGE_KEYS)[number];

const storesByKey = new Map<StorageKey, DraftStore<unknown>>();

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
export function createDraftStore<Values>(storageKey: StorageKey): DraftStore<Values> {
  const store: DraftStore<Values> = createStore<DraftState<Values>>()(
    persist((): DraftState<Values> => ({ isRestored: false, entries: {} }), {
      name: storageKey,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ entries }) => ({ entries }),
      onRehydrateStorage: () => () => store.setState({ isRestored: true }),
    }),
  );
  storesByKey.set(storageKey, store);
  return store;
}

function useDraftKey(draftId: string): string {
  return `${useCurrentUser().id}/${draftId}`;
}

/** Returns the values of the current user's draft `draftId`, or undefined when it is unedited. */
export function useDraftValues<Values>(
  store: DraftStore<Values>,
  draftId: string,
): Values | undefined {
  const key = useDraftKey(draftId);
  return useStore(store, (state) => state.entries[key]?.values);
}

/** Returns the current user's draft `draftId`, whose values are `initialValues` until edited. */
export function useDraft<Values>(
  store: DraftStore<Values>,
  draftId: string,
  initialValues: Values,
): Draft<Values> {
  const key = useDraftKey(draftId);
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

/** Deletes the user's drafts of every kind, also those of a screen that has not been loaded. */
export async function deleteUserDrafts(userId: string): Promise<void> {
  for (const storageKey of STORAGE_KEYS) {
    const store = storesByKey.get(storageKey) ?? createDraftStore(storageKey);
    await waitUntilRestored(store);
    store.setState(({ entries }) => ({
      entries: Object.fromEntries(
        Object.entries(entries).filter(([key]) => !key.startsWith(`${userId}/`)),
      ),
    }));
  }
}

function waitUntilRestored(store: DraftStore<unknown>): Promise<void> {
  return new Promise((resolve) => {
    if (store.getState().isRestored) return resolve();
    const unsubscribe = store.subscribe(({ isRestored }) => {
      if (!isRestored) return;
      unsubscribe();
      resolve();
    });
  });
}
