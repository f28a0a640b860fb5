import type { Services } from '@/services';
import type { TokenStorage } from '@/services/tokenStorage';

import { FAKE_API_URL, fakeApi } from './fakeApi';
import { resetFakeBilling } from './fakeBilling';
import { createFakeDocumentTransfer } from './fakeDocumentTransfer';
import { createMemoryFileStorage } from './fakeFileStorage';
import { resetFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeReminderScheduler } from './fakeReminderScheduler';

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function createFakeServices(): Services {
  return {
    apiUrl: FAKE_API_URL,
    fetch: fakeApi.fetch,
    billing: resetFakeBilling(),
    documentTransfer: createFakeDocumentTransfer(),
    fileStorage: createMemoryFileStorage(),
    googleSignIn: null,
    photoLibrary: resetFakePhotoLibrary(),
    reminderScheduler: createFakeReminderScheduler(),
    supportLinks: {},
    tokenStorage: createMemoryTokenStorage(),
  };
}
