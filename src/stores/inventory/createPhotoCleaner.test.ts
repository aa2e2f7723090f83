import { setImmediate } from 'node:timers/promises';

import { buildCatalogIndex, upsertProduct } from '@snaptill/domain';
import { createStore } from 'zustand';

import { createMemoryPhotoStore } from '../../../test/fakes/createMemoryPhotoStore';
import { createPhotoCleaner } from './createPhotoCleaner';

function setUpSession({ status = 'ready', pendingCount = 0 } = {}) {
  const photos = createMemoryPhotoStore();
  const index = buildCatalogIndex([]);
  const session = {
    uid: 'seller',
    services: { photos },
    catalog: createStore(() => ({ index, firstSync: { status } })),
    connection: createStore(() => ({ pendingCount })),
    onDispose() {},
  };
  return {
    session,
    savePhoto: () => photos.savePhoto('seller', 'file:///photo.jpg'),
    addProduct: (photoPath) => upsertProduct(index, { id: 'tea', name: 'Tea', photoPath }),
    async listPhotoPaths() {
      await setImmediate();
      return photos.listPhotoPaths('seller');
    },
  };
}

it('deletes at launch only the photos that no product uses', async () => {
  const { session, savePhoto, addProduct, listPhotoPaths } = setUpSession();
  const usedPath = await savePhoto();
  addProduct(usedPath);
  await savePhoto();

  createPhotoCleaner(session);

  expect(await listPhotoPaths()).toEqual([usedPath]);
});

it('keeps every photo until the catalogue has been downloaded', async () => {
  const { session, savePhoto, listPhotoPaths } = setUpSession({ status: 'loading' });
  const photoPath = await savePhoto();

  createPhotoCleaner(session);

  expect(await listPhotoPaths()).toEqual([photoPath]);
});

it('keeps a photo that an open form has not released', async () => {
  const { session, savePhoto, listPhotoPaths } = setUpSession();
  const cleaner = createPhotoCleaner(session);
  const openFormPath = await savePhoto();

  cleaner.releasePhoto(await savePhoto());

  expect(await listPhotoPaths()).toEqual([openFormPath]);
});

it('deletes a replaced photo only once the outbox is empty', async () => {
  const { session, savePhoto, listPhotoPaths } = setUpSession({ pendingCount: 1 });
  createPhotoCleaner(session).releasePhoto(await savePhoto());
  expect(await listPhotoPaths()).toHaveLength(1);

  session.connection.setState({ pendingCount: 0 });

  expect(await listPhotoPaths()).toEqual([]);
});

it('keeps a replaced photo that a rollback restores', async () => {
  const { session, savePhoto, addProduct, listPhotoPaths } = setUpSession({ pendingCount: 1 });
  const cleaner = createPhotoCleaner(session);
  const photoPath = await savePhoto();
  cleaner.releasePhoto(photoPath);

  session.connection.setState({ pendingCount: 0 });
  addProduct(photoPath);

  expect(await listPhotoPaths()).toEqual([photoPath]);
});
