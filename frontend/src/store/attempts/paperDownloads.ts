import { create } from 'zustand';

import { queryClient } from '@/api/queryClient';
import { logger } from '@/lib/logger';

import { getOwnAttempt } from './attemptStore';
import { getRetryDelayMs } from './backoff';
import { getStage } from './localAttempt';
import { downloadImage, getImageUri, getPaperQueryOptions, storePaper } from './paperFiles';

const PARALLEL_DOWNLOAD_COUNT = 3;

export interface PaperDownload {
  /** What is being stored, or failed to be. */
  step: 'paper' | 'images' | 'done';
  /** The URIs of the stored images, by their server-relative URL. */
  imageUris: Record<string, string>;
  /** The number of failed runs of `step`. */
  failureCount: number;
}

const INITIAL_DOWNLOAD: PaperDownload = { step: 'paper', imageUris: {}, failureCount: 0 };

/** By attempt id. */
const useDownloadStore = create<Record<string, PaperDownload>>(() => ({}));
const activeAttemptIds = new Set<string>();
const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

export function usePaperDownload<Selection>(
  attemptId: string,
  select: (download: PaperDownload) => Selection,
): Selection {
  return useDownloadStore((downloads) => select(downloads[attemptId] ?? INITIAL_DOWNLOAD));
}

function getDownload(attemptId: string): PaperDownload {
  return useDownloadStore.getState()[attemptId] ?? INITIAL_DOWNLOAD;
}

function updateDownload(attemptId: string, fields: Partial<PaperDownload>): void {
  useDownloadStore.setState({ [attemptId]: { ...getDownload(attemptId), ...fields } });
}

function isRunning(attemptId: string): boolean {
  const attempt = getOwnAttempt(attemptId);
  return attempt !== undefined && getStage(attempt) === 'running';
}

async function recordStoredImage(attemptId: string, imageUrl: string): Promise<void> {
  const uri = await getImageUri(attemptId, imageUrl);
  if (uri === null) return;
  updateDownload(attemptId, {
    imageUris: { ...getDownload(attemptId).imageUris, [imageUrl]: uri },
  });
}

/** Records each image that the device holds, then downloads the others. Rejects if one failed. */
async function storeImages(attemptId: string, imageUrls: string[]): Promise<void> {
  const isMissing = (url: string): boolean => !(url in getDownload(attemptId).imageUris);
  await Promise.all(imageUrls.filter(isMissing).map((url) => recordStoredImage(attemptId, url)));
  const missingUrls = imageUrls.filter(isMissing);
  const errors: unknown[] = [];

  async function downloadRemaining(): Promise<void> {
    for (let url = missingUrls.shift(); url && isRunning(attemptId); url = missingUrls.shift()) {
      try {
        await downloadImage(attemptId, url);
        await recordStoredImage(attemptId, url);
      } catch (error) {
        errors.push(error);
      }
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, downloadRemaining));
  if (errors.length > 0) throw errors[0];
  if (!imageUrls.some(isMissing)) updateDownload(attemptId, { step: 'done' });
}

async function storeFiles(attemptId: string): Promise<void> {
  const { paper, isStored } = await queryClient.fetchQuery(getPaperQueryOptions(attemptId));
  // An attempt that was erased during the fetch must leave no file.
  if (!getOwnAttempt(attemptId)) return;
  if (getDownload(attemptId).step === 'paper') {
    if (!isStored) await storePaper(attemptId, paper);
    updateDownload(attemptId, { step: 'images', failureCount: 0 });
  }
  await storeImages(attemptId, paper.imageUrls);
}

/**
 * Puts a running attempt's paper and images in file storage, so that it needs no connection.
 * Retries with backoff until that succeeds. Never rejects.
 */
export async function downloadPaperFiles(attemptId: string): Promise<void> {
  const isDone = getDownload(attemptId).step === 'done';
  if (isDone || activeAttemptIds.has(attemptId) || !isRunning(attemptId)) return;
  activeAttemptIds.add(attemptId);
  clearTimeout(retryTimers.get(attemptId));
  try {
    await storeFiles(attemptId);
  } catch (error) {
    if (!isRunning(attemptId)) return;
    const failureCount = getDownload(attemptId).failureCount + 1;
    logger.warn('Storing a file of the paper failed', { attemptId, failureCount, error });
    updateDownload(attemptId, { failureCount });
    const retry = (): void => void downloadPaperFiles(attemptId);
    retryTimers.set(attemptId, setTimeout(retry, getRetryDelayMs(failureCount, Math.random())));
  } finally {
    activeAttemptIds.delete(attemptId);
  }
}

/** Retries at once, and shows progress in place of the failure. */
export function retryPaperDownload(attemptId: string): void {
  updateDownload(attemptId, { failureCount: 0 });
  void downloadPaperFiles(attemptId);
}

export function stopPaperDownloads(): void {
  retryTimers.forEach((timer) => clearTimeout(timer));
  retryTimers.clear();
  activeAttemptIds.clear();
  useDownloadStore.setState({}, true);
}
