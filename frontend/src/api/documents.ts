import type { paths } from '@kasoti/api-types';
import { createQuerySerializer } from 'openapi-fetch';

import { getServices } from '@/services';
import type { PickedDocument, TransferRequest, UploadRequest } from '@/services/documentTransfer';
import { expireSession, useAuthStore } from '@/store/authStore';

import { ApiError, createOfflineError, createResponseError } from './errors';

const MAX_DOCUMENT_BYTES = 200 * 1024 * 1024;
const STALL_TIMEOUT_MS = 60_000;
/** The server reads the whole document before it responds. */
const RESPONSE_TIMEOUT_MS = 300_000;

export type UploadControls = Pick<UploadRequest, 'signal' | 'onProgress'>;

function createRequest(path: string, query: Record<string, unknown>): TransferRequest {
  const search = createQuerySerializer()(query);
  return {
    url: `${getServices().apiUrl}${path}${search && `?${search}`}`,
    headers: { Authorization: `Bearer ${useAuthStore.getState().session?.token}` },
  };
}

/** A large upload may take any time, as long as it makes progress. */
async function sendDocument(
  document: PickedDocument,
  request: TransferRequest,
  { signal, onProgress }: UploadControls,
): Promise<{ status: number; body: string }> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let timer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);
  try {
    return await getServices().documentTransfer.uploadDocument(document, {
      ...request,
      signal: controller.signal,
      onProgress: (progress) => {
        clearTimeout(timer);
        timer = setTimeout(abortUpload, progress < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
        onProgress(progress);
      },
    });
  } catch (error) {
    if (signal.aborted) throw error;
    throw createOfflineError(controller.signal.aborted ? 'timeout' : 'network', String(error));
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortUpload);
  }
}

/** Posts a table file and returns the JSON response. Throws ApiError unless the caller aborts. */
export async function uploadDocument<Result>(
  path: keyof paths,
  document: PickedDocument,
  controls: UploadControls,
): Promise<Result> {
  if ((document.sizeBytes ?? 0) > MAX_DOCUMENT_BYTES) {
    const detail = `sizeBytes must be at most ${MAX_DOCUMENT_BYTES}, received ${document.sizeBytes}`;
    throw new ApiError(413, { code: 'fileTooLarge', detail });
  }
  const token = useAuthStore.getState().session?.token;
  const request = createRequest(path, { fileName: document.name });
  const { status, body } = await sendDocument(document, request, controls);
  if (status === 401 && token) await expireSession(token);
  if (status >= 300) throw createResponseError(status, body);
  return JSON.parse(body) as Result;
}

/** Downloads a file for the user to save or share. */
export async function saveDocument(
  fileName: string,
  path: string,
  query: Record<string, unknown> = {},
): Promise<void> {
  try {
    await getServices().documentTransfer.saveDownload(fileName, createRequest(path, query));
  } catch (error) {
    // The native download reports neither the status nor the body of a failure.
    throw new ApiError(0, { code: 'downloadFailed', detail: String(error) });
  }
}
