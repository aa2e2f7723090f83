import { randomUUID } from 'node:crypto';

import { assignTerminal, revokeTerminal } from '../../../functions/src/sales';
import { getAdminFirestore } from '../../support/emulator';
import { setUpSale } from './support/setUpSale';

const db = getAdminFirestore();

async function listPaired({ uid }) {
  const { docs } = await db.collection('terminals').where('ownerId', '==', uid).get();
  return docs.map((snapshot) => snapshot.data());
}

it("discovers only the caller's terminals", async () => {
  const [{ shop }] = await Promise.all([setUpSale(), setUpSale()]);

  expect(await shop.call('discoverTerminals', {})).toEqual({
    terminals: [{ id: shop.terminalId, label: 'Counter', status: 'online' }],
  });
});

it('refreshes the status of the paired terminal on discovery', async () => {
  const { shop } = await setUpSale({ payment: 'offline' });

  await shop.call('discoverTerminals', {});

  expect(await listPaired(shop)).toMatchObject([{ status: 'offline' }]);
});

it('replaces the terminal that was paired before', async () => {
  const { shop } = await setUpSale();
  const terminalId = randomUUID();
  await assignTerminal(db, { terminalId, ownerId: shop.uid, label: 'Market' });

  await shop.call('pairTerminal', { terminalId });

  expect(await listPaired(shop)).toMatchObject([{ id: terminalId, label: 'Market' }]);
});

it('keeps one terminal when two are paired at the same time', async () => {
  const { shop } = await setUpSale();
  const terminalIds = [randomUUID(), randomUUID()];
  for (const terminalId of terminalIds) {
    await assignTerminal(db, { terminalId, ownerId: shop.uid, label: 'Market' });
  }

  await Promise.all(terminalIds.map((terminalId) => shop.call('pairTerminal', { terminalId })));

  expect(await listPaired(shop)).toHaveLength(1);
});

it("refuses to pair another seller's terminal", async () => {
  const [{ shop }, { shop: otherShop }] = await Promise.all([setUpSale(), setUpSale()]);

  await expect(
    shop.call('pairTerminal', { terminalId: otherShop.terminalId }),
  ).rejects.toMatchObject({ reason: 'terminal_not_assigned' });
});

it("does not unpair another seller's terminal", async () => {
  const [{ shop }, { shop: otherShop }] = await Promise.all([setUpSale(), setUpSale()]);

  await shop.call('unpairTerminal', { terminalId: otherShop.terminalId });

  expect(await listPaired(otherShop)).toHaveLength(1);
});

it('takes no payment after unpairing', async () => {
  const { shop, collect } = await setUpSale();

  await shop.call('unpairTerminal', { terminalId: shop.terminalId });

  await expect(collect()).rejects.toMatchObject({ reason: 'terminal_not_paired' });
});

it('takes no payment on a paired terminal whose assignment is gone', async () => {
  const { shop, collect } = await setUpSale();

  await db.doc(`terminalAssignments/${shop.terminalId}`).delete();

  await expect(collect()).rejects.toMatchObject({ reason: 'terminal_not_assigned' });
});

it('unpairs a terminal that is assigned to another seller', async () => {
  const { shop } = await setUpSale();

  await assignTerminal(db, { terminalId: shop.terminalId, ownerId: randomUUID(), label: 'Moved' });

  expect(await listPaired(shop)).toEqual([]);
});

it('still resolves an attempt on a revoked terminal', async () => {
  const sale = await setUpSale({ payment: 'approve_late' });
  await sale.collectUntilTimeout();
  await sale.pressButton('approve');

  await revokeTerminal(db, sale.shop.terminalId);

  expect((await sale.check()).status).toBe('paid');
});
