import type { FileStorage } from '@/services/fileStorage';

/** Keeps files in memory. Every download succeeds unless a test replaces `download`. */
export function createMemoryFileStorage(): FileStorage {
  const files = new Map<string, string>();
  return {
    readText: async (path) => files.get(path) ?? null,
    writeText: async (path, text) => {
      files.set(path, text);
    },
    download: async (url, path) => {
      files.set(path, url);
    },
    getUri: async (path) => (files.has(path) ? `file:///${path}` : null),
    deleteDirectory: async (directory) => {
      for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
    },
  };
}
