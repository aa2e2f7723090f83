import { buildProductDocument } from '@snaptill/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { buildProduct } from '../support/buildProduct';
import { getAdminFirestore } from '../support/emulator';
import { closeDevices, openDevice } from './support/devices';
import { waitUntil } from './support/waitUntil';

afterEach(closeDevices);

/** The emulator commits in timestamp order and Firestore does not, so this sets `syncedAt` itself. */
async function commitProducts(ownerId, count, syncedAtMs) {
  const db = getAdminFirestore();
  const batch = db.batch();
  for (let index = 0; index < count; index++) {
    const product = buildProduct({ ownerId });
    const document = buildProductDocument(product, 'seed', Timestamp.fromMillis(syncedAtMs));
    batch.set(db.doc(`products/${product.id}`), document);
  }
  await batch.commit();
}

it('receives an import transaction that commits after those with later timestamps', async () => {
  const device = await openDevice();
  const time = Date.now();
  await commitProducts(device.uid, 40, time + 1);
  await waitUntil(() => device.listProducts().length === 40);

  await commitProducts(device.uid, 20, time);
  await commitProducts(device.uid, 1, time + 2);
  await waitUntil(() => device.listProducts().length > 40);

  expect(device.listProducts().length).toBeGreaterThanOrEqual(60);
});
