export type SyncErrorCode =
  | 'storage_failed'
  | 'write_refused'
  | 'duplicate_sku'
  | 'duplicate_barcode'
  | 'product_deleted'
  | 'product_limit_reached'
  | 'duplicate_tax_name'
  | 'tax_limit_reached'
  | 'first_sync_incomplete'
  | 'currency_exponent_differs';
