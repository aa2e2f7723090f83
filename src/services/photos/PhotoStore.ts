export type PhotoSize = 'full' | 'thumbnail';

/** Product photos on this device. A `photoPath` is a file name relative to the seller's directory. */
export interface PhotoStore {
  /**
   * Downscales the image at `sourceUri`, stores it with a thumbnail, and returns its `photoPath`.
   * Rejects with `photo_failed`.
   */
  savePhoto(uid: string, sourceUri: string): Promise<string>;
  /** The file may be missing, as on a seller's second device. */
  getPhotoUri(uid: string, photoPath: string, size: PhotoSize): string;
  readPhotoBase64(uid: string, photoPath: string): Promise<string>;
  listPhotoPaths(uid: string): Promise<string[]>;
  /** A missing file is not an error. */
  deletePhoto(uid: string, photoPath: string): Promise<void>;
  deleteAllPhotos(uid: string): Promise<void>;
}
