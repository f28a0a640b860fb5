import { apiClient, readData } from './client';
import { createApiFetch } from './transport';
import type { Schemas } from './types';

const UPLOAD_TIMEOUT_MS = 120_000;

export function uploadImage(file: Blob): Promise<Schemas['UploadedImage']> {
  const formData = new FormData();
  formData.append('file', file);
  return readData(
    apiClient.POST('/uploads', {
      // The generated type of a binary field is string, so the serializer supplies the body.
      body: { file: '' },
      bodySerializer: () => formData,
      fetch: createApiFetch(UPLOAD_TIMEOUT_MS),
    }),
  );
}
