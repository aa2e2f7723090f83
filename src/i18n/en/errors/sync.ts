import type { SyncErrorCode } from '../../../services/sync/SyncErrorCode';

export const syncErrors: Record<SyncErrorCode, string> = {
  storage_failed: "Couldn't save on this phone. Free up some storage and try again.",
  write_refused: 'The server refused this change.',
  duplicate_sku: 'Another product already has this SKU.',
  duplicate_barcode: 'Another product already has this barcode.',
  product_deleted: 'This product was deleted on another device.',
  product_limit_reached: "You've reached the limit of 50,000 products. Delete some to add more.",
  duplicate_tax_name: 'You already have a tax with this name.',
  tax_limit_reached: "You've reached the limit of 50 taxes.",
  first_sync_incomplete: 'Your products are still downloading. Try again once they have arrived.',
  currency_exponent_differs:
    'That currency has a different number of decimals, so your prices would change. You can switch to it only while you have no products.',
};
