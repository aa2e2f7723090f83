import { randomUUID } from 'node:crypto';

import type {
  EndpointRequest,
  EndpointResponse,
  Order,
  Product,
  SalesSummary,
  Transaction,
  TransactionLine,
} from '@snaptill/domain';

import { createNexoTerminal } from '../../../../functions/src/adapters/nexo';
import {
  assignTerminal,
  createSaleContext,
  reconcileSales,
  saleHandlers,
  type PaymentTerminal,
  type SaleDependencies,
  type SaleEndpointName,
} from '../../../../functions/src/sales';
import { createFakeTerminalClient, type FakeTerminalClient } from '../../../fakes/terminal';
import { getAdminFirestore } from '../../../support/emulator';

export const VAT = { taxId: 'vat', name: 'VAT', ratePct: 20 };

/** A seller with a paired terminal, whose calls run the sale handlers in this process. */
export interface Shop {
  uid: string;
  terminalId: string;
  /** The production adapter, connected to the fake. */
  adapter: PaymentTerminal;
  control: FakeTerminalClient;
  call<Name extends SaleEndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
    overrides?: Partial<SaleDependencies>,
  ): Promise<EndpointResponse<Name>>;
  reconcile(overrides?: Partial<SaleDependencies>): Promise<void>;
  /** The shop's clock stands still, so that a request expires only through `advanceClock`. */
  getTime(): number;
  advanceClock(durationMs: number): void;
  addProduct(fields?: Partial<Product> & { isDeleted?: boolean }): Promise<Product>;
  getStock(productId: string): Promise<number>;
  getSale(transactionId: string): Promise<Transaction>;
  listSales(): Promise<Transaction[]>;
  listSummaries(): Promise<SalesSummary[]>;
}

export function buildLine(product: Product, qty = 1): TransactionLine {
  const { id: productId, name: nameSnapshot, priceMinor: unitPriceMinor } = product;
  return { productId, nameSnapshot, unitPriceMinor, qty, taxSnapshot: [VAT] };
}

export function buildOrder(lines: TransactionLine[], fields: Partial<Order> = {}): Order {
  return { transactionId: randomUUID(), lines, currency: 'EUR', utcOffsetMinutes: 0, ...fields };
}

export async function createShop(
  terminalUrl: string,
  dependencyOverrides: Partial<SaleDependencies> = {},
): Promise<Shop> {
  const db = getAdminFirestore();
  const uid = randomUUID();
  const terminalId = `terminal-${uid}`;
  const adapter = createNexoTerminal({
    url: `${terminalUrl}/sync`,
    authHeaderName: 'X-API-Key',
    authHeaderValue: 'test',
    saleId: 'test',
    logWarning: () => {},
  });
  let time = Date.parse('2026-03-10T12:00:00Z');
  const getTime = () => time;
  const dependencies = {
    db,
    getTerminal: () => adapter,
    pollIntervalMs: 20,
    getTime,
    ...dependencyOverrides,
  };

  async function listOwned<Data>(collectionName: string): Promise<Data[]> {
    const { docs } = await db.collection(collectionName).where('ownerId', '==', uid).get();
    return docs.map((snapshot) => snapshot.data() as Data);
  }

  const shop: Shop = {
    uid,
    terminalId,
    adapter,
    control: createFakeTerminalClient(terminalUrl),
    call: (name, request, overrides) =>
      saleHandlers[name](createSaleContext({ ...dependencies, ...overrides }), uid, request),
    reconcile: (overrides) => reconcileSales({ ...dependencies, ...overrides }, uid),
    getTime,
    advanceClock: (durationMs) => (time += durationMs),
    async addProduct(fields) {
      const defaults = { name: 'Tea', priceMinor: 1200, stock: 10, taxIds: [VAT.taxId] };
      const times = { createdAt: 1, updatedAt: 1 };
      const product = { id: randomUUID(), ownerId: uid, ...defaults, ...times, ...fields };
      await db.doc(`products/${product.id}`).set(product);
      return product;
    },
    getStock: async (productId) => (await db.doc(`products/${productId}`).get()).get('stock'),
    getSale: async (id) => (await db.doc(`transactions/${id}`).get()).data() as Transaction,
    listSales: () => listOwned('transactions'),
    listSummaries: () => listOwned('salesSummaries'),
  };

  await db
    .doc(`profiles/${uid}`)
    .set({ ownerId: uid, businessName: 'Corner Shop', currency: 'EUR' });
  await assignTerminal(db, { terminalId, ownerId: uid, label: 'Counter' });
  await shop.call('pairTerminal', { terminalId });
  return shop;
}
