import { apiClient, readData } from './client';
import { createApiFetch } from './transport';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

/** A `figure` goes into an editor's rich text; a `post` image is attached to a doubt. */
export type ImagePurpose = 'figure' | 'post';

export function uploadImage(file: Blob, purpose: ImagePurpose): Promise<Schemas['UploadedImage']> {
  const formData = new FormData();
  formData.append('file', file);
  return readData(
    apiClient.POST('/uploads', {
      params: { query: { purpose } },
      // The generated type of a binary field is string, so the serializer supplies the body.
      body: { file: '' },
      bodySerializer: () => formData,
      fetch: createApiFetch(UPLOAD_TIMEOUT_MS),
    }),
  );
}
