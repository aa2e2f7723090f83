import { randomUUID } from 'node:crypto';

import type { Product, Tax, TransactionLine } from '@snaptill/domain';

import { currentStack } from '../../../dev/stack/currentStack';
import { assignTerminal, createFakeTerminalClient } from '../../fakes/terminal';
import { getAdminFirestore } from '../emulator';
import { seedProducts, seedTaxes } from '../seedCatalog';
import { createTestSeller } from '../testSeller';

export const fakeTerminal = createFakeTerminalClient(currentStack.urls.fakeTerminal);

export type Shop = Awaited<ReturnType<typeof createShop>>;

/** Creates a seller on the emulators, with methods that act as the server or another device. */
export async function createShop({ currency = 'USD' } = {}) {
  const seller = await createTestSeller({ currency });
  const db = getAdminFirestore();
  const ownerId = seller.uid;
  const terminalId = `terminal-${randomUUID()}`;

  const assignOwnTerminal = () =>
    assignTerminal(db, { terminalId, ownerId, label: 'Counter terminal' });

  return {
    ...seller,
    db,
    terminalId,
    assignTerminal: assignOwnTerminal,

    async pairTerminal() {
      await assignOwnTerminal();
      await seller.call('pairTerminal', { terminalId });
    },

    async addTax(fields: Partial<Tax> = {}): Promise<Tax> {
      const tax = {
        id: randomUUID(),
        ownerId,
        name: 'VAT',
        ratePct: 20,
        isActive: true,
        isDefault: false,
        createdAt: Date.now(),
        ...fields,
      };
      await seedTaxes(db, [tax]);
      return tax;
    },

    async addProduct(fields: Partial<Product> = {}): Promise<Product> {
      const createdAt = Date.now();
      const product = {
        id: randomUUID(),
        ownerId,
        name: 'Coffee',
        priceMinor: 1200,
        stock: 10,
        taxIds: [],
        createdAt,
        updatedAt: createdAt,
        ...fields,
      };
      await seedProducts(db, [product]);
      return product;
    },

    /** Returns a request for `collectPayment`, `cancelPayment` or `recordCashSale` to spread. */
    buildOrder(lines: TransactionLine[]) {
      return { transactionId: randomUUID(), lines, currency, utcOffsetMinutes: 0 };
    },

    async readDocuments(collectionName: string) {
      const snapshot = await db.collection(collectionName).where('ownerId', '==', ownerId).get();
      return snapshot.docs.map((document) => document.data());
    },
  };
}
