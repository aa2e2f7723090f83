import type { PhotoStore } from '../../../src/services/photos/PhotoStore';
import { createSellerSession, type SellerSession } from '../../../src/stores/createSellerSession';
import type { TestDevice } from './TestDevice';

const photos = { listPhotoPaths: async () => [] } as Partial<PhotoStore> as PhotoStore;

/** Launches `device` with every store of the app, not only the sync session. It has no photos. */
export async function launchAllStores(device: TestDevice): Promise<SellerSession> {
  await device.launch((scope) =>
    createSellerSession({ ...scope, services: { ...scope.services, photos } }),
  );
  return device.session as SellerSession;
}
