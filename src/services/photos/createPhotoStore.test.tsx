import { File, Paths } from 'expo-file-system';

import { createPhotoStore } from './createPhotoStore';

jest.mock('expo-crypto', () => require('node:crypto'));

// An image is its dimensions: a source is named "<width>x<height>", and a JPEG contains that text.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  function manipulate(source) {
    let [width, height] = source.width
      ? [source.width, source.height]
      : source.split('x').map(Number);
    async function saveAsync() {
      const file = new File(Paths.cache, require('node:crypto').randomUUID());
      file.write(`${width}x${height}`);
      return file;
    }
    return {
      resize: (dimensions) => ({ width, height } = dimensions),
      async renderAsync() {
        if (!width) throw new Error('source is not an image');
        return { width, height, saveAsync, release() {} };
      },
      release() {},
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

const photos = createPhotoStore();

afterEach(() => photos.deleteAllPhotos('seller'));

function getFile(photoPath, size) {
  return new File(photos.getPhotoUri('seller', photoPath, size));
}

it.each([
  ['4000x3000', 'full', '1024x768'],
  ['3000x4000', 'full', '768x1024'],
  ['800x600', 'full', '800x600'],
  ['3000x4000', 'thumbnail', '288x384'],
])('stores %s in the size %s as %s', async (source, size, expected) => {
  const photoPath = await photos.savePhoto('seller', source);

  expect(await getFile(photoPath, size).text()).toBe(expected);
});

it('resolves a photoPath against the current document directory', async () => {
  const photoPath = await photos.savePhoto('seller', '800x600');
  const documentDirectory = jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///moved/');

  const uri = photos.getPhotoUri('seller', photoPath, 'full');
  documentDirectory.mockRestore();

  expect(uri).toBe(`file:///moved/photos/seller/full/${photoPath}`);
});

it("lists only the seller's own photos", async () => {
  const photoPath = await photos.savePhoto('seller', '800x600');
  await photos.savePhoto('other', '800x600');

  expect(await photos.listPhotoPaths('seller')).toEqual([photoPath]);
});

it('deletes a photo with its thumbnail', async () => {
  const photoPath = await photos.savePhoto('seller', '800x600');

  await photos.deletePhoto('seller', photoPath);

  expect(getFile(photoPath, 'full').exists).toBe(false);
  expect(getFile(photoPath, 'thumbnail').exists).toBe(false);
});

it('rejects a file that is not an image with photo_failed', async () => {
  await expect(photos.savePhoto('seller', 'notes.pdf')).rejects.toMatchObject({
    code: 'photo_failed',
  });
});
