import { randomUUID } from 'node:crypto';

import type { Product, ProductInput, Tax, TaxInput } from '@snaptill/domain';

import {
  assignOwnTerminal,
  createAuthUser,
  createUid,
  getTerminalId,
} from '../../../dev/accounts/createAccount';
import { DEMO_CURRENCY } from '../../../dev/demoShop/recordSale';
import { seedDemoShop } from '../../../dev/demoShop/seedDemoShop';
import { createProfile } from '../../../functions/src/account/createProfile';
import { getAdminFirestore } from '../../support/emulator';
import { seedProducts, seedTaxes } from '../../support/seedCatalog';

export type ShopKind = 'empty' | 'demo';

/** An account that belongs to one test. */
export interface Seller {
  uid: string;
  /** Assigned to the seller. The demo shop has also paired it. */
  terminalId: string;
  /** As seeded, in the order of seeding. */
  products: Product[];
  taxes: Tax[];
  addProducts(inputs: Partial<ProductInput>[]): Promise<Product[]>;
  addTaxes(inputs: Partial<TaxInput>[]): Promise<Tax[]>;
}

const PRODUCT_DEFAULTS = { name: 'Product', priceMinor: 1200, stock: 10, taxIds: [] };
const TAX_DEFAULTS = { name: 'VAT', ratePct: 20, isActive: true, isDefault: false };

/** Creates an account in euros: an empty one, or a private copy of the demo shop. */
export async function createSeller(shopKind: ShopKind): Promise<Seller> {
  const db = getAdminFirestore();
  const uid = createUid();
  const name = shopKind === 'demo' ? 'Demo shop' : 'Empty account';
  const identity = { subject: uid, name, email: `${uid.toLowerCase()}@example.com` };
  await Promise.all([createAuthUser(uid, identity), assignOwnTerminal(uid)]);

  if (shopKind === 'empty') await createProfile(db, { ...identity, uid }, DEMO_CURRENCY);
  const { products, taxes } =
    shopKind === 'demo' ? await seedDemoShop(uid, identity) : { products: [], taxes: [] };

  const buildRecord = () => ({ id: randomUUID(), ownerId: uid, createdAt: Date.now() });
  const seller: Seller = {
    uid,
    terminalId: getTerminalId(uid),
    products,
    taxes,
    async addProducts(inputs) {
      const defaults = { ...PRODUCT_DEFAULTS, updatedAt: Date.now() };
      const added = inputs.map((input) => ({ ...defaults, ...buildRecord(), ...input }));
      await seedProducts(db, added);
      seller.products = [...seller.products, ...added];
      return added;
    },
    async addTaxes(inputs) {
      const added = inputs.map((input) => ({ ...TAX_DEFAULTS, ...buildRecord(), ...input }));
      await seedTaxes(db, added);
      seller.taxes = [...seller.taxes, ...added];
      return added;
    },
  };
  return seller;
}
