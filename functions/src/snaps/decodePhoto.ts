import { MAX_RECOGNITION_PHOTO_BYTES } from '@snaptill/domain';

import { ApiError } from '../shared/ApiError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export function decodePhoto(photoBase64: string): Buffer {
  const byteCount = Buffer.byteLength(photoBase64, 'base64');
  if (byteCount > MAX_RECOGNITION_PHOTO_BYTES) {
    throw new ApiError(
      'photo_too_large',
      `photoBase64 must hold at most ${MAX_RECOGNITION_PHOTO_BYTES} bytes, got ${byteCount}`,
    );
  }
  const jpeg = Buffer.from(photoBase64, 'base64');
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('photo_invalid', 'photoBase64 must hold a JPEG image');
  }
  return jpeg;
}
