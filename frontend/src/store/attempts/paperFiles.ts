import type { FetchQueryOptions } from '@tanstack/react-query';

import { fetchPaper } from '@/api/attemptSync';
import { NOT_PERSISTED } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { downloadFigure, getFigurePath } from '@/lib/downloadFigure';
import { logger } from '@/lib/logger';
import { getServices } from '@/services';

function getDirectory(attemptId: string): string {
  return `attempts/${attemptId}`;
}

/** The name carries the version of the file's format. */
function getPaperPath(attemptId: string): string {
  return `${getDirectory(attemptId)}/paper.v1.json`;
}

async function readStoredPaper(attemptId: string): Promise<Schemas['Paper'] | null> {
  try {
    const json = await getServices().fileStorage.readText(getPaperPath(attemptId));
    return json === null ? null : JSON.parse(json);
  } catch (error) {
    logger.warn('Stored paper is unreadable; fetching it again', { attemptId, error });
    return null;
  }
}

export interface LoadedPaper {
  paper: Schemas['Paper'];
  isStored: boolean;
}

/** Reads the paper from the device, or else from the server. */
export async function loadPaper(attemptId: string): Promise<LoadedPaper> {
  const storedPaper = await readStoredPaper(attemptId);
  return { paper: storedPaper ?? (await fetchPaper(attemptId)), isStored: storedPaper !== null };
}

export function getPaperQueryOptions(attemptId: string): FetchQueryOptions<LoadedPaper> {
  return {
    ...NOT_PERSISTED,
    queryKey: ['paper', attemptId],
    queryFn: () => loadPaper(attemptId),
    staleTime: Infinity,
  };
}

export function storePaper(attemptId: string, paper: Schemas['Paper']): Promise<void> {
  return getServices().fileStorage.writeText(getPaperPath(attemptId), JSON.stringify(paper));
}

/** Resolves to the URI of an image's file, or to null when it is not downloaded. */
export function getImageUri(attemptId: string, imageUrl: string): Promise<string | null> {
  return getServices().fileStorage.getUri(getFigurePath(getDirectory(attemptId), imageUrl));
}

/** `imageUrl` is relative to the API server. */
export function downloadImage(attemptId: string, imageUrl: string): Promise<void> {
  return downloadFigure(getDirectory(attemptId), imageUrl);
}

export function deletePaperFiles(attemptId: string): Promise<void> {
  return getServices().fileStorage.deleteDirectory(getDirectory(attemptId));
}
