/** One product in a file. An optional field is undefined if its cell is empty or its column absent. */
export interface CatalogRow {
  /** The row that a spreadsheet shows, from 1. */
  rowNumber: number;
  name: string;
  priceMinor: number;
  sku?: string;
  barcode?: string;
  category?: string;
  description?: string;
  /** Undefined if `tracksStock` is false. */
  stock?: number;
  tracksStock?: boolean;
  lowStockThreshold?: number;
  isTaxable?: boolean;
  taxRatePct?: number;
  /** By tax id, whether the tax applies. Has an entry for each mapped tax column. */
  taxAnswers?: Record<string, boolean | undefined>;
  /** True if the description was cut to `MAX_DESCRIPTION_LENGTH`. */
  isDescriptionTruncated?: boolean;
}

export interface RowError {
  rowNumber: number;
  /** A sentence for the seller that names the cause and the remedy. */
  reason: string;
  /** The product's name, if the row has one. */
  name?: string;
}
