import { signInWithCustomToken, signOut } from 'firebase/auth';

import { getAdminAuth } from '../support/emulator';
import {
  buildCashSale,
  closeDevices,
  getServerProduct,
  listServerDocuments,
  openDevice,
  openDeviceWithProduct,
} from './support/devices';

afterEach(closeDevices);

it("sends no request of one seller's session with the next seller's token", async () => {
  const { device, product } = await openDeviceWithProduct();
  const { uid: nextUid } = await openDevice();
  const { api, services } = device.session;
  const token = await getAdminAuth().createCustomToken(nextUid);
  await signInWithCustomToken(services.firebase.auth, token);

  const request = api.call('recordCashSale', buildCashSale({ ...product, id: undefined }));

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await listServerDocuments('transactions', nextUid)).toEqual([]);
});

it('keeps an edit that the rules refuse because the seller signed out', async () => {
  const { device, product } = await openDeviceWithProduct();
  await signOut(device.session.services.firebase.auth);
  await device.editProduct(product.id, { priceMinor: 300 });
  await expect(device.connection.flushOutbox()).rejects.toMatchObject({ code: 'unauthenticated' });

  await device.restart();
  await device.waitUntilSynced();

  expect(await getServerProduct(product.id)).toMatchObject({ priceMinor: 300 });
});
