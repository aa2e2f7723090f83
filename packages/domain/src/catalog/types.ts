import type { Product } from '../schemas/product';

export interface CatalogEntry {
  product: Product;
  /** `product.name` as `normalizeSearchText` returns it. */
  sortKey: string;
  /** A small integer that identifies the entry in the word index. Never reused. */
  ordinal: number;
}

/** The ordinals of the entries that contain one word. */
export interface Postings {
  inName: number[];
  inOtherFields: number[];
}

export interface WordIndex {
  postingsByWord: Map<string, Postings>;
  /** Every key of `postingsByWord`, each between two line feeds, for a native substring search. */
  vocabulary: string;
}

/** Products by normalized code. Two offline devices can give two products the same code. */
export interface CodeIndex {
  productsBySku: Map<string, Product[]>;
  productsByBarcode: Map<string, Product[]>;
}

export interface CatalogSummary {
  lowCount: number;
  outCount: number;
  productCountsByCategory: Map<string, number>;
  sortedCategories?: readonly string[];
}

/**
 * A seller's products. Read and change it only through this directory's functions. Each optional
 * part is built on first use and then kept current by `upsertProduct` and `removeProduct`.
 */
export interface CatalogIndex {
  entriesById: Map<string, CatalogEntry>;
  /** Ordered by `sortKey`, then by product id. */
  sortedEntries: CatalogEntry[];
  nextOrdinal: number;
  /** The products of `sortedEntries`. Replaced, never mutated, because callers hold it. */
  sortedProducts?: readonly Product[];
  words?: WordIndex;
  codes?: CodeIndex;
  summary?: CatalogSummary;
}
