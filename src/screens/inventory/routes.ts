import type { ProductSuggestion } from '@snaptill/domain';

import { ProductDetailScreen } from './ProductDetailScreen';
import { ProductFormScreen } from './ProductFormScreen';

export interface ProductFormParams {
  /** The product to edit. Without it, the form adds a product. */
  productId?: string;
  /** Fills in the barcode. Saving then adds the product to the cart and goes back. */
  scannedBarcode?: string;
  /** A photo from Snap, with what was recognized in it unless recognition failed. */
  snap?: { photoPath: string; suggestion?: ProductSuggestion };
}

export type InventoryRoutes = {
  /** `isSnapped` offers "Snap another". */
  ProductDetail: { productId: string; isSnapped?: boolean };
  ProductForm: ProductFormParams | undefined;
};

export const inventoryScreens = {
  ProductDetail: ProductDetailScreen,
  ProductForm: ProductFormScreen,
};
