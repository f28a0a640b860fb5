import { fetchPaper } from '@/api/attemptSync';
import type { Schemas } from '@/api/types';
import { logger } from '@/lib/logger';
import { getServices } from '@/services';

const IMAGE_TIMEOUT_MS = 60_000;

function getDirectory(attemptId: string): string {
  return `attempts/${attemptId}`;
}

/** The name carries the version of the file's format. */
function getPaperPath(attemptId: string): string {
  return `${getDirectory(attemptId)}/paper.v1.json`;
}

function getImagePath(attemptId: string, imageUrl: string): string {
  return `${getDirectory(attemptId)}/${imageUrl.replace(/[^\w-]/g, '_')}`;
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

export function storePaper(attemptId: string, paper: Schemas['Paper']): Promise<void> {
  return getServices().fileStorage.writeText(getPaperPath(attemptId), JSON.stringify(paper));
}

/** Resolves to the URI of an image's file, or to null when it is not downloaded. */
export function getImageUri(attemptId: string, imageUrl: string): Promise<string | null> {
  return getServices().fileStorage.getUri(getImagePath(attemptId, imageUrl));
}

/** `imageUrl` is relative to the API server. */
export async function downloadImage(attemptId: string, imageUrl: string): Promise<void> {
  const { apiUrl, fileStorage } = getServices();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), IMAGE_TIMEOUT_MS);
  try {
    const path = getImagePath(attemptId, imageUrl);
    await fileStorage.download(apiUrl + imageUrl, path, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

export function deletePaperFiles(attemptId: string): Promise<void> {
  return getServices().fileStorage.deleteDirectory(getDirectory(attemptId));
}
