import { findProducts, getProduct, type CatalogIndex, type Product } from '@snaptill/domain';
import { useCallback, useMemo } from 'react';

import { useSession, useSessionStore } from './useSession';

/** Re-renders only when this product changes. */
export function useProduct(productId: string | undefined): Product | undefined {
  return useSessionStore('catalog', ({ index }) =>
    productId === undefined ? undefined : getProduct(index, productId),
  );
}

/** Derives a value from the whole catalogue, again after each change. `derive` must be stable. */
export function useCatalogValue<Value>(derive: (index: CatalogIndex) => Value): Value {
  const index = useSessionStore('catalog', (state) => state.index);
  const revision = useSessionStore('catalog', (state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `index` changes in place, which `revision` signals.
  return useMemo(() => derive(index), [derive, index, revision]);
}

export function useProductSearch(query: string): readonly Product[] {
  return useCatalogValue(useCallback((index: CatalogIndex) => findProducts(index, query), [query]));
}

export function usePhotoUri(
  photoPath: string | undefined,
  size: 'full' | 'thumbnail',
): string | undefined {
  const { uid, services } = useSession();
  return photoPath && services.photos.getPhotoUri(uid, photoPath, size);
}
