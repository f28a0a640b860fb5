import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentTransfer } from './documentTransfer';

export const deviceDocumentTransfer: DocumentTransfer = {
  // No type filter: Android's providers disagree on the media type of a CSV file.
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? { name: asset.name, uri: asset.uri, sizeBytes: asset.size } : null;
  },

  uploadDocument(document, { url, headers, signal, onProgress }) {
    return new File(document.uri).upload(url, {
      headers,
      signal,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
  },

  async saveDownload(fileName, { url, headers }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { dialogTitle: fileName });
  },
};
