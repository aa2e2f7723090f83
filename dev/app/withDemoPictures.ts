import type { PhotoStore } from '../../src/services/photos/PhotoStore';
import type { Stack } from '../stack/addresses';

/** The `photoPath` of each demo product starts with this. */
export const DEMO_PHOTO_PREFIX = 'demo-';

/** Photos are files on one device, so the demo shop's pictures come from the dev server instead. */
export function withDemoPictures(photos: PhotoStore, stack: Stack): PhotoStore {
  return {
    ...photos,
    getPhotoUri: (uid, photoPath, size) =>
      photoPath.startsWith(DEMO_PHOTO_PREFIX)
        ? `${stack.urls.devServer}/pictures/${photoPath}`
        : photos.getPhotoUri(uid, photoPath, size),
  };
}
