import { randomUUID } from 'expo-crypto';

import { AppError } from '../../../src/services/AppError';
import { encodePhoto, PHOTO_SIZES } from '../../../src/services/photos/encodePhoto';
import type { PhotoSize, PhotoStore } from '../../../src/services/photos/PhotoStore';

/** An image that fails to decode, as a missing file does on a phone. */
const MISSING_PHOTO_URI = 'data:,';

function getCacheKey(uid: string, size: PhotoSize, photoPath: string): string {
  return `/${encodeURIComponent(uid)}/${size}/${photoPath}`;
}

async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Keeps photos in the browser's Cache Storage, because expo-file-system has no web version. */
export async function createBrowserPhotoStore(): Promise<PhotoStore> {
  const cache = await caches.open('photos');
  const objectUrlsByKey = new Map<string, string>();
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    if (blob) objectUrlsByKey.set(new URL(request.url).pathname, URL.createObjectURL(blob));
  }

  function getPhotoUri(uid: string, photoPath: string, size: PhotoSize): string {
    return objectUrlsByKey.get(getCacheKey(uid, size, photoPath)) ?? MISSING_PHOTO_URI;
  }

  async function savePhoto(uid: string, sourceUri: string): Promise<string> {
    const photoPath = `${randomUUID()}.jpg`;
    const objectUrls = await encodePhoto(sourceUri).catch((cause: unknown) => {
      throw new AppError('photo_failed', 'sourceUri is not a readable image', { cause });
    });
    for (const size of PHOTO_SIZES) {
      const key = getCacheKey(uid, size, photoPath);
      await cache.put(key, await fetch(objectUrls[size]));
      objectUrlsByKey.set(key, objectUrls[size]);
    }
    return photoPath;
  }

  async function listPhotoPaths(uid: string): Promise<string[]> {
    const prefix = getCacheKey(uid, 'full', '');
    return [...objectUrlsByKey.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  async function deletePhoto(uid: string, photoPath: string): Promise<void> {
    for (const size of PHOTO_SIZES) {
      const key = getCacheKey(uid, size, photoPath);
      objectUrlsByKey.delete(key);
      await cache.delete(key);
    }
  }

  return {
    savePhoto,
    getPhotoUri,
    readPhotoBase64: (uid, photoPath) => readBase64(getPhotoUri(uid, photoPath, 'full')),
    listPhotoPaths,
    deletePhoto,
    async deleteAllPhotos(uid) {
      for (const photoPath of await listPhotoPaths(uid)) await deletePhoto(uid, photoPath);
    },
  };
}
