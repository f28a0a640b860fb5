import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { UploadControls } from '@/api/documents';
import { playHaptic } from '@/lib/haptics';
import { logger } from '@/lib/logger';
import { showToast } from '@/lib/toast';
import { getServices } from '@/services';
import type { PickedDocument } from '@/services/documentTransfer';

type Upload = { document: PickedDocument; controller: AbortController };

export type FileUpload = {
  /** The file that is being sent, or that failed. */
  fileName: string | undefined;
  isUploading: boolean;
  /** 0 to 1; at 1 the server is reading the file. */
  progress: number;
  error: unknown;
  pickFile: () => Promise<void>;
  startUpload: (document: PickedDocument) => void;
  retryUpload: () => void;
  cancelUpload: () => void;
};

/** Picks a file, sends it with `sendFile`, and passes the response to `onSent`. */
export function useFileUpload<Result>(
  sendFile: (document: PickedDocument, controls: UploadControls) => Promise<Result>,
  onSent: (result: Result, document: PickedDocument) => void,
): FileUpload {
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationFn: ({ document, controller }: Upload) =>
      sendFile(document, { signal: controller.signal, onProgress: setProgress }),
  });

  function startUpload(document: PickedDocument): void {
    setProgress(0);
    upload.mutate(
      { document, controller: new AbortController() },
      {
        onSuccess: (result) => onSent(result, document),
        onError: () => playHaptic('error'),
      },
    );
  }

  async function pickFile(): Promise<void> {
    try {
      const document = await getServices().documentTransfer.pickDocument();
      if (document) startUpload(document);
    } catch (error) {
      logger.warn('pickDocument failed', { error: String(error) });
      showToast('That file could not be opened. Save it to this phone and try again.', 'error');
    }
  }

  return {
    fileName: upload.variables?.document.name,
    isUploading: upload.isPending,
    progress,
    error: upload.error,
    pickFile,
    startUpload,
    retryUpload: () => upload.variables && startUpload(upload.variables.document),
    cancelUpload: () => {
      upload.variables?.controller.abort();
      upload.reset();
    },
  };
}
