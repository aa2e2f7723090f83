import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '../../support/emulator';
import { seedProducts } from '../../support/seedCatalog';
import type { TestDevice } from './TestDevice';
import { waitUntil } from './waitUntil';

/** A document's resource name, as it appears in Firestore's uncompressed protobuf responses. */
const DOCUMENT_NAME_PATTERN = /\/documents\/(products|profiles|settings)\/[\w-]{1,36}/g;

/** Counts the documents, taxes aside, that `device` received since its proxy began recording. */
export function countReceivedDocuments(device: TestDevice): number {
  const responseText = Buffer.concat(device.firestoreProxy.responses ?? []).toString('latin1');
  // The emulator sends a query's whole result again at any write to the collection.
  return new Set(responseText.match(DOCUMENT_NAME_PATTERN)).size;
}

/**
 * Restarts `device` and returns how many documents Firestore sent it. The count
 * includes one product that is added after the restart, whose arrival shows that the sync is done.
 */
export async function countRestartReads(device: TestDevice): Promise<number> {
  await device.kill();
  device.firestoreProxy.startRecording();
  await device.launch();

  const marker = { ...device.listProducts()[0]!, id: randomUUID(), sku: undefined };
  await seedProducts(getAdminFirestore(), [marker]);
  await waitUntil(() => device.getProduct(marker.id));

  return countReceivedDocuments(device);
}
