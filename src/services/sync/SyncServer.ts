import type { Profile, ProfileInput, Tax } from '@snaptill/domain';

import type { ProductEdit } from './outboxEntry';
import type { ProductRecord, SyncCursor } from './productRecord';

export type Unsubscribe = () => void;

export interface ProductPage {
  /** The documents that changed since the previous page. */
  records: ProductRecord[];
  /** Where a later subscription resumes. */
  cursor: SyncCursor | undefined;
  /** True when the server has nothing newer. */
  isLast: boolean;
}

export type EditRejection = 'superseded' | 'product_deleted' | 'duplicate_sku' | 'write_refused';

export interface EditOutcome {
  edit: ProductEdit;
  /** The server's copy after the replay, if it is known. */
  record?: ProductRecord;
  /** Why the edit was not applied. Absent if it was, now or in an earlier replay. */
  rejection?: EditRejection;
  /** With `superseded`: the edit that wrote the server's copy. */
  winningEditId?: string;
}

/**
 * One seller's documents in Firestore. Requests reject with an `AppError`. Subscriptions report
 * only what the server sent, and restart by themselves after an error.
 */
export interface SyncServer {
  subscribeToProducts(
    cursor: SyncCursor | undefined,
    onPage: (page: ProductPage) => void,
    onError: () => void,
  ): Unsubscribe;
  /** Includes tombstones. */
  countProducts(): Promise<number>;
  fetchProducts(productIds: readonly string[]): Promise<ProductRecord[]>;
  /** Replays `edits`, no two of which share a product or a SKU. Each has its own outcome. */
  replayEdits(edits: readonly ProductEdit[]): Promise<EditOutcome[]>;

  /** `onReachability` reports whether the subscription is in contact with the server. */
  subscribeToProfile(
    onProfile: (profile: Profile) => void,
    onReachability: (isReachable: boolean) => void,
  ): Unsubscribe;
  updateProfile(input: ProfileInput): Promise<void>;
  subscribeToScanAdThreshold(onThreshold: (scanAdThreshold: number) => void): Unsubscribe;

  subscribeToTaxes(onTaxes: (taxes: Tax[]) => void, onError: () => void): Unsubscribe;
  /** Rejects with `duplicate_tax_name`, or with `not_found` if an existing tax is gone. */
  saveTax(tax: Tax, isNew: boolean): Promise<void>;

  /** Replaces the connection to the server, without waiting for the SDK's own backoff. */
  reconnect(): Promise<void>;
}
