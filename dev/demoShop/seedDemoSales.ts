import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format } from 'date-fns';
import type { DocumentData } from 'firebase-admin/firestore';

import { SALE_COLLECTIONS } from '../../functions/src/sales';
import { getAdminFirestore } from '../../test/support/emulator';
import { currentStack } from '../stack/currentStack';
import { getOutputDirectory } from '../stack/paths';
import type { PlannedSale } from './planDemoSales';
import { pairOwnTerminal, recordSale } from './recordSale';

const UID_PLACEHOLDER = '{uid}';

type DocumentsByPath = Record<string, DocumentData>;

async function exportSales(uid: string, templatePath: string): Promise<void> {
  const documents: DocumentsByPath = {};
  for (const name of SALE_COLLECTIONS) {
    const { docs } = await getAdminFirestore().collection(name).where('ownerId', '==', uid).get();
    for (const snapshot of docs) documents[snapshot.ref.path] = snapshot.data();
  }
  // The rename is atomic, so a parallel test never reads half of the file.
  const temporaryPath = `${templatePath}.${uid}`;
  mkdirSync(path.dirname(templatePath), { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(documents).replaceAll(uid, UID_PLACEHOLDER));
  renameSync(temporaryPath, templatePath);
}

async function importSales(uid: string, templatePath: string): Promise<void> {
  const text = readFileSync(templatePath, 'utf8').replaceAll(UID_PLACEHOLDER, uid);
  const db = getAdminFirestore();
  const batch = db.batch();
  for (const [documentPath, data] of Object.entries(JSON.parse(text) as DocumentsByPath)) {
    batch.set(db.doc(documentPath), data);
  }
  await batch.commit();
}

/**
 * Pairs the seller's terminal and records `sales`. That takes several seconds, so the day's first
 * call saves the resulting documents, and later calls copy them under their own `uid`.
 */
export async function seedDemoSales(uid: string, sales: readonly PlannedSale[]): Promise<void> {
  const fileName = `demo-sales-${format(Date.now(), 'yyyy-MM-dd')}.json`;
  const templatePath = path.join(getOutputDirectory(currentStack.name), fileName);
  if (existsSync(templatePath)) return importSales(uid, templatePath);

  await pairOwnTerminal(uid);
  for (const sale of sales) await recordSale(uid, sale);
  await exportSales(uid, templatePath);
}
