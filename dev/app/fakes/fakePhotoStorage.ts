import type { PhotoStorage } from '@/platform/photoStorage';

const CACHE_NAME = 'fake.photos';

function getUrl(path: string): string {
  return `${location.origin}/photos/${path}`;
}

async function findBlob(path: string): Promise<Blob | null> {
  const response = await caches.match(getUrl(path), { cacheName: CACHE_NAME });
  return response ? response.blob() : null;
}

/** Keeps the files in the browser's Cache Storage, which outlives a page reload. */
export const fakePhotoStorage: PhotoStorage = {
  async writeFile(path, bytes) {
    const cache = await caches.open(CACHE_NAME);
    const blob = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
    await cache.put(getUrl(path), new Response(blob));
  },

  async findUri(path) {
    const blob = await findBlob(path);
    return blob && URL.createObjectURL(blob);
  },

  findFilePart: findBlob,

  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getUrl(path));
  },

  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) => url.startsWith(`${getUrl(path)}/`));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
