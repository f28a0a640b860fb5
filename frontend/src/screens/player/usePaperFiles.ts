import { useCallback, useState } from 'react';

import { getOwnAttempt } from '@/store/attempts/attemptStore';
import {
  downloadImage,
  getImageUri,
  storePaper,
  type LoadedPaper,
} from '@/store/attempts/paperFiles';

import { useRetriedTask } from './useRetriedTask';

const PARALLEL_DOWNLOAD_COUNT = 3;

export interface PaperFiles {
  /** The URIs of the downloaded images, by their server-relative URL. */
  imageUris: Record<string, string>;
  imageCount: number;
  hasDownloadFailed: boolean;
  hasPaperWriteFailed: boolean;
  retry: () => void;
}

/** Reports each image that the device holds, then downloads the others. Rejects if one failed. */
async function storeImages(
  attemptId: string,
  imageUrls: string[],
  onStored: (imageUrl: string, uri: string) => void,
): Promise<void> {
  async function reportIfStored(imageUrl: string): Promise<boolean> {
    const uri = await getImageUri(attemptId, imageUrl);
    if (uri !== null) onStored(imageUrl, uri);
    return uri !== null;
  }
  const storedFlags = await Promise.all(imageUrls.map(reportIfStored));
  const missingUrls = imageUrls.filter((_url, index) => !storedFlags[index]);
  const errors: unknown[] = [];

  async function downloadRemaining(): Promise<void> {
    for (
      let url = missingUrls.shift();
      url && getOwnAttempt(attemptId);
      url = missingUrls.shift()
    ) {
      try {
        await downloadImage(attemptId, url);
        await reportIfStored(url);
      } catch (error) {
        errors.push(error);
      }
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, downloadRemaining));
  if (errors.length > 0) throw errors[0];
}

/** Puts the paper and its images in file storage, so that the attempt needs no connection. */
export function usePaperFiles(attemptId: string, { paper, isStored }: LoadedPaper): PaperFiles {
  const [imageUris, setImageUris] = useState<Record<string, string>>({});
  const paperTask = useRetriedTask(
    useCallback(async () => {
      if (!isStored) await storePaper(attemptId, paper);
    }, [attemptId, paper, isStored]),
  );
  const imageTask = useRetriedTask(
    useCallback(
      () =>
        storeImages(attemptId, paper.imageUrls, (imageUrl, uri) =>
          setImageUris((uris) => (imageUrl in uris ? uris : { ...uris, [imageUrl]: uri })),
        ),
      [attemptId, paper],
    ),
  );
  return {
    imageUris,
    imageCount: paper.imageUrls.length,
    hasDownloadFailed: imageTask.hasFailed,
    hasPaperWriteFailed: paperTask.hasFailed,
    retry: paperTask.hasFailed ? paperTask.retry : imageTask.retry,
  };
}
