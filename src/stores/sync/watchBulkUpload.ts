import type { StoreApi } from 'zustand';

import type { CatalogState } from './states';

const MIN_BULK_PRODUCT_COUNT = 20;
/** An import empties the outbox between its steps. This delay bridges those gaps. */
const END_DELAY_MS = 2_000;

/** Reports when the outbox starts and stops holding many products. Returns the stop function. */
export function watchBulkUpload(
  store: Pick<StoreApi<Pick<CatalogState, 'pendingProductIds'>>, 'subscribe'>,
  onChange: (isUploading: boolean) => void,
): () => void {
  let isUploading = false;
  let endTimer: ReturnType<typeof setTimeout> | undefined;

  function setUploading(value: boolean): void {
    clearTimeout(endTimer);
    endTimer = undefined;
    if (value === isUploading) return;
    isUploading = value;
    onChange(value);
  }

  const unsubscribe = store.subscribe(({ pendingProductIds }) => {
    if (pendingProductIds.size >= MIN_BULK_PRODUCT_COUNT) setUploading(true);
    else if (isUploading) endTimer ??= setTimeout(() => setUploading(false), END_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(endTimer);
  };
}
