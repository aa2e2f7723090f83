import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoSize } from './PhotoStore';

export const PHOTO_SIZES: readonly PhotoSize[] = ['full', 'thumbnail'];

/** In pixels. The thumbnail fills a picker tile on a 3× screen. */
const LONGEST_SIDES: Record<PhotoSize, number> = { full: 1024, thumbnail: 384 };
const JPEG_QUALITY = 0.8;

async function renderImage(
  source: string | ImageRef,
  dimensions?: { width: number; height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (dimensions) context.resize(dimensions);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveDownscaledJpeg(original: ImageRef, longestSide: number): Promise<string> {
  const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
  const image = await renderImage(original, {
    width: Math.max(1, Math.round(original.width * scale)),
    height: Math.max(1, Math.round(original.height * scale)),
  });
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}

/** Encodes the image at `sourceUri` in each size, and returns the URIs of the temporary JPEGs. */
export async function encodePhoto(sourceUri: string): Promise<Record<PhotoSize, string>> {
  const original = await renderImage(sourceUri);
  try {
    return {
      full: await saveDownscaledJpeg(original, LONGEST_SIDES.full),
      thumbnail: await saveDownscaledJpeg(original, LONGEST_SIDES.thumbnail),
    };
  } finally {
    original.release();
  }
}
