import { getServices } from '@/services';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export function getFigurePath(directory: string, imageUrl: string): string {
  return `${directory}/${imageUrl.replace(/[^\w-]/g, '_')}`;
}

/** Stores an uploaded image in `directory`. `imageUrl` is relative to the API server. */
export async function downloadFigure(directory: string, imageUrl: string): Promise<void> {
  const { apiUrl, fileStorage } = getServices();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const path = getFigurePath(directory, imageUrl);
    await fileStorage.download(apiUrl + imageUrl, path, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
