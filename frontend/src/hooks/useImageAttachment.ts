import { useIsMutating, useMutation } from '@tanstack/react-query';

import { ApiError, getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { type ImagePurpose, uploadImage } from '@/api/uploads';
import { getServices } from '@/services';

const UPLOAD_MUTATION_KEY = ['uploadImage'];

type AttachmentState =
  | { status: 'idle' | 'picking' | 'uploading' | 'denied' }
  | { status: 'failed'; message: string; canRetry: boolean };

export interface ImageAttachment {
  state: AttachmentState;
  isBusy: boolean;
  /** Asks for the photo permission, opens the picker and uploads the chosen image. */
  attachImage: () => void;
  /** Sends the image of a failed upload again. */
  retryUpload: () => void;
}

function isImageRefused(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 413 || error.status === 415);
}

export function useImageAttachment(
  onUploaded: (image: Schemas['UploadedImage']) => void,
  purpose: ImagePurpose = 'figure',
): ImageAttachment {
  const upload = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file: Blob) => uploadImage(file, purpose),
    onSuccess: (image) => onUploaded(image),
  });
  const pick = useMutation({
    mutationFn: () => getServices().photoLibrary.pickPhoto(),
    onMutate: () => upload.reset(),
    onSuccess: (choice) => {
      if (choice.status === 'picked') upload.mutate(choice.file);
    },
  });

  function getState(): AttachmentState {
    if (upload.isPending) return { status: 'uploading' };
    if (pick.isPending) return { status: 'picking' };
    if (upload.isError) {
      const { error } = upload;
      return {
        status: 'failed',
        message: getErrorMessage(error),
        canRetry: !isImageRefused(error),
      };
    }
    if (pick.isError) {
      const message = 'That image could not be opened. Choose another one.';
      return { status: 'failed', message, canRetry: false };
    }
    return { status: pick.data?.status === 'denied' ? 'denied' : 'idle' };
  }

  return {
    state: getState(),
    isBusy: pick.isPending || upload.isPending,
    attachImage: () => pick.mutate(),
    retryUpload: () => {
      if (upload.variables) upload.mutate(upload.variables);
    },
  };
}

/** Returns whether any attachment is uploading, so that a form can wait before it saves. */
export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
