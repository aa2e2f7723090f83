import { randomUUID } from 'node:crypto';

import { MAX_DESCRIPTION_LENGTH } from '@snaptill/domain';

import { buildProduct } from '../../../test/support/buildProduct';
import { MemoryStorage } from '../../../test/sync/support/MemoryStorage';
import { createSellerStorage } from '../device/createSellerStorage';
import { Outbox } from './Outbox';

const loadOutbox = (storage) => Outbox.load(createSellerStorage(storage, 'seller'));
const reloadEntries = async (storage) => [...(await loadOutbox(storage)).getEntries()];

function buildEdits(count, fields = {}) {
  return Array.from({ length: count }, () => {
    const product = buildProduct(fields);
    const { id: productId, name: productName, updatedAt } = product;
    return { kind: 'create', id: randomUUID(), productId, productName, updatedAt, product };
  });
}

let storage;
let outbox;
beforeEach(async () => {
  storage = new MemoryStorage();
  outbox = await loadOutbox(storage);
});

it('keeps the order of its entries across a restart', async () => {
  const edits = buildEdits(12);
  for (const edit of edits) await outbox.append([edit]);

  expect(await reloadEntries(storage)).toEqual(edits);
});

it('appends without rewriting earlier entries', async () => {
  await outbox.append(buildEdits(250));
  const edits = buildEdits(1);
  storage.writes = [];

  await outbox.append(edits);

  expect(storage.writes.map(({ value }) => JSON.parse(value))).toEqual([edits]);
});

it('stores an append of more than 2 MB', async () => {
  const edits = buildEdits(1_100, { description: '茶'.repeat(MAX_DESCRIPTION_LENGTH) });

  await outbox.append(edits);

  expect(await reloadEntries(storage)).toEqual(edits);
});

it.each([0, 1, 2])(
  'keeps none of an append that stops after %d of 3 writes',
  async (writeCount) => {
    storage.remainingWriteCount = writeCount;

    await expect(outbox.append(buildEdits(250))).rejects.toMatchObject({ code: 'storage_failed' });

    expect(outbox.getPendingCount()).toBe(0);
    expect(await reloadEntries(storage)).toEqual([]);
  },
);

it('keeps a segment until all of its entries are acknowledged', async () => {
  const edits = buildEdits(2);
  await outbox.append(edits);

  outbox.acknowledge(edits[0]);
  await outbox.removeSegments(outbox.getAcknowledgedSegments());

  expect(await reloadEntries(storage)).toEqual(edits);
});

it('removes the remains of an interrupted append', async () => {
  storage.remainingWriteCount = 1;
  await outbox.append(buildEdits(250)).catch(() => undefined);
  storage.remainingWriteCount = Infinity;

  const reloadedOutbox = await loadOutbox(storage);
  await reloadedOutbox.removeSegments(reloadedOutbox.getAcknowledgedSegments());

  expect(storage.values.size).toBe(0);
});

it('reports a corrupt entry and keeps the others', async () => {
  const edits = buildEdits(2);
  for (const edit of edits) await outbox.append([edit]);
  storage.values.set(storage.findKeys('outbox')[0], '[{"kind":');

  const reloadedOutbox = await loadOutbox(storage);

  expect(reloadedOutbox.hasLostEntries).toBe(true);
  expect([...reloadedOutbox.getEntries()]).toEqual([edits[1]]);
});
