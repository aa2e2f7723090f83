export {
  buildCatalogIndex,
  getProduct,
  getProductCount,
  removeProduct,
  upsertProduct,
} from './catalogIndex';
export { findProductByBarcode, findProductByCode, findProductBySku } from './codeIndex';
export * from './documents';
export * from './findProducts';
export * from './normalize';
export * from './stock';
export { getCategories, getStockCounts, type StockCounts } from './summary';
export type { CatalogIndex } from './types';
