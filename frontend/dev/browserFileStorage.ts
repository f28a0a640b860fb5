import type { FileStorage } from '@/services/fileStorage';

function openCache(): Promise<Cache> {
  return caches.open('kasoti.files');
}

async function readFile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(`/${path}`);
}

/** The browser preview has no document directory, so it keeps files in Cache Storage. */
export const browserFileStorage: FileStorage = {
  async readText(path) {
    const file = await readFile(path);
    return file ? file.text() : null;
  },

  async writeText(path, text) {
    await (await openCache()).put(`/${path}`, new Response(text));
  },

  async download(url, path, signal) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
    await (await openCache()).put(`/${path}`, new Response(await response.blob()));
  },

  async getUri(path) {
    const file = await readFile(path);
    return file ? URL.createObjectURL(await file.blob()) : null;
  },

  async deleteDirectory(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
    }
  },
};
