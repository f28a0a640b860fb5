export interface PickedDocument {
  name: string;
  uri: string;
  /** Some document providers do not report it. */
  sizeBytes: number | undefined;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends TransferRequest {
  signal: AbortSignal;
  /** `progress` is 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Moves the user's documents to and from the server without holding them in JavaScript memory. */
export interface DocumentTransfer {
  /** Returns null when the user closes the picker. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Posts the document as the multipart field `file`. Resolves for a response of any status. */
  uploadDocument: (
    document: PickedDocument,
    request: UploadRequest,
  ) => Promise<{ status: number; body: string }>;
  /** Downloads a file and lets the user save or share it. Rejects unless the status is 2xx. */
  saveDownload: (fileName: string, request: TransferRequest) => Promise<void>;
}
