import { randomUUID } from 'node:crypto';

import type { PhotoStore } from '../../src/services/photos/PhotoStore';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Returns what the memory store reads back for a photo that was saved from `sourceUri`. */
export function getPhotoBase64(sourceUri: string): string {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(sourceUri)]).toString('base64');
}

export function createMemoryPhotoStore(): PhotoStore {
  const photosByUid = new Map<string, Map<string, string>>();

  function getPhotos(uid: string): Map<string, string> {
    const photos = photosByUid.get(uid) ?? new Map<string, string>();
    photosByUid.set(uid, photos);
    return photos;
  }

  return {
    async savePhoto(uid, sourceUri) {
      const photoPath = `${randomUUID()}.jpg`;
      getPhotos(uid).set(photoPath, getPhotoBase64(sourceUri));
      return photoPath;
    },
    getPhotoUri: (uid, photoPath, size) => `file:///photos/${uid}/${size}/${photoPath}`,
    async readPhotoBase64(uid, photoPath) {
      const photoBase64 = getPhotos(uid).get(photoPath);
      if (!photoBase64) throw new Error(`photoPath ${photoPath} does not exist`);
      return photoBase64;
    },
    listPhotoPaths: async (uid) => [...getPhotos(uid).keys()],
    deletePhoto: async (uid, photoPath) => void getPhotos(uid).delete(photoPath),
    deleteAllPhotos: async (uid) => void photosByUid.delete(uid),
  };
}
