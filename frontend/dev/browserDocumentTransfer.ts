import { deviceDocumentTransfer } from '@/services/deviceDocumentTransfer';
import type { DocumentTransfer } from '@/services/documentTransfer';

/** The browser preview has neither expo-file-system nor a share sheet. */
export const browserDocumentTransfer: DocumentTransfer = {
  pickDocument: deviceDocumentTransfer.pickDocument,

  async uploadDocument({ uri, name }, { url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await (await fetch(uri)).blob(), name);
    return new Promise((resolve, reject) => {
      // fetch does not report upload progress.
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([header, value]) => request.setRequestHeader(header, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`POST ${url} failed`));
      request.onabort = () => reject(new Error(`POST ${url} was aborted`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  async saveDownload(fileName, { url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
};
