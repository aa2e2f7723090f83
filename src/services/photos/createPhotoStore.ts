import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '../AppError';
import { encodePhoto, PHOTO_SIZES } from './encodePhoto';
import type { PhotoSize, PhotoStore } from './PhotoStore';

/** Resolved on every use and never stored, because iOS moves the app's container on update. */
function getSellerDirectory(uid: string): Directory {
  return new Directory(Paths.document, 'photos', uid);
}

function getPhotoFile(uid: string, photoPath: string, size: PhotoSize): File {
  return new File(getSellerDirectory(uid), size, photoPath);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function storePhoto(uid: string, sourceUri: string): Promise<string> {
  const photoPath = `${randomUUID()}.jpg`;
  const temporaryUris = await encodePhoto(sourceUri);
  for (const size of PHOTO_SIZES) {
    const file = getPhotoFile(uid, photoPath, size);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUris[size]).move(file);
  }
  return photoPath;
}

/** Keeps photos in the document directory, as `photos/<uid>/<size>/<photoPath>`. */
export function createPhotoStore(): PhotoStore {
  return {
    savePhoto: (uid, sourceUri) =>
      storePhoto(uid, sourceUri).catch((cause: unknown) => {
        throw new AppError('photo_failed', `could not store sourceUri ${sourceUri}`, { cause });
      }),
    getPhotoUri: (uid, photoPath, size) => getPhotoFile(uid, photoPath, size).uri,
    readPhotoBase64: (uid, photoPath) => getPhotoFile(uid, photoPath, 'full').base64(),
    async listPhotoPaths(uid) {
      const directory = new Directory(getSellerDirectory(uid), 'full');
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    async deletePhoto(uid, photoPath) {
      for (const size of PHOTO_SIZES) deleteIfPresent(getPhotoFile(uid, photoPath, size));
    },
    deleteAllPhotos: async (uid) => deleteIfPresent(getSellerDirectory(uid)),
  };
}
