import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '@/api/types';
import { listImageUrls } from '@/components/rich-text/richDocument';
import { downloadFigure, getFigurePath } from '@/lib/downloadFigure';
import { logger } from '@/lib/logger';
import { getServices } from '@/services';

type Solution = Schemas['NcertSolution'];
type SavedEntry = Schemas['NcertSummary'] & { version: number; sizeEstimate: number };

export const MAX_SAVED_COUNT = 200;
const MAX_SAVED_BYTES = 40 * 1024 * 1024;
/** FileStorage reports no file sizes, so every figure counts as this much. */
const FIGURE_BYTES_ESTIMATE = 200 * 1024;
const ROOT_DIRECTORY = 'ncert';

/** The index of the stored solutions, most recently opened first. Every account shares it. */
export const useSavedSolutions = create<{ entries: SavedEntry[] }>()(
  persist(() => ({ entries: [] as SavedEntry[] }), {
    name: 'kasoti.savedNcertSolutions',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function getDirectory(id: string): string {
  return `${ROOT_DIRECTORY}/${id}`;
}

/** The name carries the version of the file's format. */
function getSolutionPath(id: string): string {
  return `${getDirectory(id)}/solution.v1.json`;
}

function findEntry(id: string): SavedEntry | undefined {
  return useSavedSolutions.getState().entries.find((entry) => entry.id === id);
}

export async function readSavedSolution(id: string): Promise<Solution | null> {
  const json = await getServices().fileStorage.readText(getSolutionPath(id));
  return json === null ? null : JSON.parse(json);
}

/** Never rejects: a full disk must not prevent reading online. */
export async function saveSolution(solution: Solution): Promise<void> {
  const { id, version, classLevel, subject, chapter, exercise, questionNo, excerpt } = solution;
  try {
    if (!useSavedSolutions.persist.hasHydrated()) await useSavedSolutions.persist.rehydrate();
    if (findEntry(id)?.version !== version) await removeSavedSolution(id);
    const json = JSON.stringify(solution);
    await getServices().fileStorage.writeText(getSolutionPath(id), json);
    const sizeEstimate =
      json.length + listImageUrls(solution.document).length * FIGURE_BYTES_ESTIMATE;
    const entry = {
      id,
      version,
      classLevel,
      subject,
      chapter,
      exercise,
      questionNo,
      excerpt,
      sizeEstimate,
    };
    useSavedSolutions.setState(({ entries }) => ({
      entries: [entry, ...entries.filter((other) => other.id !== id)],
    }));
    await evictOldSolutions();
  } catch (error) {
    logger.warn('saveSolution failed', { id, error });
  }
}

/** Keeps the newest entry whatever its size is. */
async function evictOldSolutions(): Promise<void> {
  let totalBytes = 0;
  for (const [index, entry] of useSavedSolutions.getState().entries.entries()) {
    totalBytes += entry.sizeEstimate;
    if (index >= MAX_SAVED_COUNT || (index > 0 && totalBytes > MAX_SAVED_BYTES)) {
      await removeSavedSolution(entry.id);
    }
  }
}

export async function removeSavedSolution(id: string): Promise<void> {
  await getServices().fileStorage.deleteDirectory(getDirectory(id));
  useSavedSolutions.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}

export async function clearSavedSolutions(): Promise<void> {
  await getServices().fileStorage.deleteDirectory(ROOT_DIRECTORY);
  useSavedSolutions.setState({ entries: [] });
}

/** Resolves to the URI of a figure's file, and downloads it first when it is missing. */
export async function ensureFigure(id: string, imageUrl: string): Promise<string | null> {
  const { fileStorage } = getServices();
  const path = getFigurePath(getDirectory(id), imageUrl);
  const storedUri = await fileStorage.getUri(path);
  if (storedUri) return storedUri;
  await downloadFigure(getDirectory(id), imageUrl);
  return fileStorage.getUri(path);
}
