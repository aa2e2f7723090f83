import { subDays } from 'date-fns';

import { createProfile } from '../../functions/src/account/createProfile';
import { getProfileRef } from '../../functions/src/shared/profiles';
import { getAdminFirestore } from '../../test/support/emulator';
import { seedProducts, seedTaxes } from '../../test/support/seedCatalog';
import type { Identity } from '../accounts/createAccount';
import { buildDemoCatalog, type DemoCatalog } from './buildDemoCatalog';
import { planDemoSales } from './planDemoSales';
import { DEMO_CURRENCY } from './recordSale';
import { seedDemoSales } from './seedDemoSales';

const CATALOG_AGE_DAYS = 15;

/** Fills the new account `uid`, whose terminal is already assigned, with the demo shop. */
export async function seedDemoShop(uid: string, { name, email }: Identity): Promise<DemoCatalog> {
  const db = getAdminFirestore();
  await createProfile(db, { uid, name, email }, DEMO_CURRENCY);
  await getProfileRef(db, uid).update({ businessName: name });

  const now = Date.now();
  const catalog = buildDemoCatalog(uid, subDays(now, CATALOG_AGE_DAYS).getTime());
  // The sales come first, so that they do not lower the catalog's stock counts.
  await seedDemoSales(uid, planDemoSales(catalog, now));
  await seedTaxes(db, catalog.taxes);
  await seedProducts(db, catalog.products);
  return catalog;
}
