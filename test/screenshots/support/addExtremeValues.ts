import {
  MAX_PRICE_MINOR,
  MAX_PRODUCT_NAME_LENGTH,
  MAX_PROFILE_NAME_LENGTH,
  MAX_STOCK,
} from '@snaptill/domain';

import { buildLine } from '../../../dev/demoShop/planDemoSales';
import { recordSale } from '../../../dev/demoShop/recordSale';
import { getProfileRef } from '../../../functions/src/shared/profiles';
import type { Seller } from '../../e2e/support/createSeller';
import { getAdminFirestore } from '../../support/emulator';

/** Sorts before every demo product. */
export const LONG_PRODUCT_NAME = (
  'Anniversary limited edition dual-boiler lever espresso machine with walnut handles, ' +
  'matching grinder and engraved copper plates'
).slice(0, MAX_PRODUCT_NAME_LENGTH);

const LONG_BUSINESS_NAME =
  'Demo shop coffee roastery, bakery, delicatessen and general provisions wholesalers'.slice(
    0,
    MAX_PROFILE_NAME_LENGTH,
  );

/** Adds the longest names and the largest price to a demo shop, and a sale that has both. */
export async function addExtremeValues(seller: Seller): Promise<void> {
  await getProfileRef(getAdminFirestore(), seller.uid).update({ businessName: LONG_BUSINESS_NAME });
  await seller.addTaxes([{ name: 'Municipal environmental improvement levy', ratePct: 12.375 }]);
  const products = await seller.addProducts([
    {
      name: LONG_PRODUCT_NAME,
      sku: 'ESPRESSO-MACHINE-ANNIVERSARY-WALNUT-COPPER-0001',
      category: 'Professional brewing equipment and spare parts',
      priceMinor: MAX_PRICE_MINOR,
      stock: MAX_STOCK,
      taxIds: seller.taxes.map((tax) => tax.id),
    },
  ]);
  const lines = products.map((product) => buildLine(product, 1, seller.taxes));
  await recordSale(seller.uid, { time: Date.now(), paymentMethod: 'card', lines });
}
