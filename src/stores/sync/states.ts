import type {
  CashSale,
  CatalogIndex,
  Product,
  ProductInput,
  Profile,
  ProfileInput,
  Tax,
  TaxInput,
} from '@snaptill/domain';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export interface ConnectionState {
  /** False without a network link, and also while the server is unreachable. */
  isOnline: boolean;
  /** Number of product edits and cash sales in the outbox. */
  pendingCount: number;
  /** Throws `offline` unless `isOnline`. Every online-only action starts with it. */
  assertOnline(): void;
  /** Resolves once the outbox is empty, refused cash sales aside. Rejects with `offline`. */
  flushOutbox(): Promise<void>;
  /** Like `flushOutbox`, for the edits of `productIds` only, which go ahead of unrelated entries. */
  flushProducts(productIds: readonly string[]): Promise<void>;
}

export interface ProfileState {
  profile: Profile;
  scanAdThreshold: number;
  /** Throws `currency_exponent_differs` if a change to `currency` would change existing prices. */
  assertCurrencyAllowed(currency: string): void;
  /** Online only. Rejects like `assertCurrencyAllowed`. */
  updateProfile(input: ProfileInput): Promise<void>;
}

export interface TaxesState {
  status: LoadStatus;
  /** Oldest first. */
  taxes: readonly Tax[];
  /** Online only. Creates a tax when `taxId` is undefined. */
  saveTax(input: TaxInput, taxId?: string): Promise<void>;
  /** Online only. Rejects with `tax_in_use`. */
  deleteTax(taxId: string): Promise<void>;
  retryLoad(): void;
}

/** A new product, or an edit of `original`: the copy that the seller saw when they began. */
export interface ProductChange {
  input: ProductInput;
  original?: Product;
  /** The id for a new product. If that product exists, the change does nothing. */
  productId?: string;
}

export interface CatalogState {
  /** The server's products with the outbox applied. Updated in place; see `revision`. */
  index: CatalogIndex;
  /** Increases whenever a product in `index` changes. Unchanged products keep their identity. */
  revision: number;
  pendingProductIds: ReadonlySet<string>;
  /** The download of the catalogue to this device. `ready` from then on, also offline. */
  firstSync: { status: LoadStatus; loadedCount: number; totalCount?: number };
  /** Resolves once the change is in the outbox. Rejects with a `SyncErrorCode`. */
  saveProduct(change: ProductChange): Promise<Product>;
  /** Stores all of `changes` or none, in one outbox write. For imports, a few hundred a call. */
  saveProducts(changes: readonly ProductChange[]): Promise<void>;
  deleteProduct(productId: string): Promise<void>;
  retryFirstSync(): void;
}

export interface CashSalesState {
  /** Sales in the outbox, oldest first. */
  unsyncedSales: readonly CashSale[];
  /** Resolves once the sale is in the outbox. Recording a `transactionId` again changes nothing. */
  recordCashSale(sale: CashSale): Promise<void>;
}
