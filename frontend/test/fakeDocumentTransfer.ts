import type { DocumentTransfer } from '@/services/documentTransfer';

import { fakeApi } from './fakeApi';

/** Picks a small `bank.csv`, uploads it to the fake API, and saves nothing. Spy on it to vary that. */
export function createFakeDocumentTransfer(): DocumentTransfer {
  return {
    pickDocument: async () => ({ name: 'bank.csv', uri: 'file:///cache/1.csv', sizeBytes: 2048 }),
    async uploadDocument(document, { url, headers }) {
      const response = await fakeApi.fetch(
        new Request(url, { method: 'POST', headers, body: document.uri }),
      );
      return { status: response.status, body: await response.text() };
    },
    saveDownload: async () => undefined,
  };
}
