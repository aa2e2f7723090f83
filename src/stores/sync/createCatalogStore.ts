import { prepareSearch, type Product } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import { createEditPlanner, type EditPlanner } from '../../services/sync/createEditPlanner';
import type { Outbox } from '../../services/sync/Outbox';
import { startProductSync } from './startProductSync';
import type { CatalogState } from './states';
import type { SyncContext } from './SyncContext';

/** Lets the first screen render before the search index is built. */
const PREPARE_SEARCH_DELAY_MS = 1_000;

function getPendingProductIds(outbox: Outbox): Set<string> {
  const productIds = new Set<string>();
  for (const entry of outbox.getEntries())
    if (entry.kind !== 'sale') productIds.add(entry.productId);
  return productIds;
}

export function createCatalogStore(context: SyncContext): StoreApi<CatalogState> {
  const { localCatalog, uid, services } = context;
  const { index, mirror, outbox } = localCatalog;

  function appendEdits(plan: (planner: EditPlanner) => void): Promise<void> {
    return localCatalog.append(() => {
      const planner = createEditPlanner(index, uid, services.device);
      plan(planner);
      return planner.edits;
    });
  }

  const store = createStore<CatalogState>(() => ({
    index,
    revision: 0,
    pendingProductIds: getPendingProductIds(outbox),
    firstSync: {
      status: mirror.isComplete ? 'ready' : 'loading',
      loadedCount: mirror.getRecordCount(),
    },
    async saveProduct(change) {
      let product: Product | undefined;
      await appendEdits((planner) => {
        product = planner.planSave(change);
      });
      return product!;
    },
    saveProducts: (changes) =>
      appendEdits((planner) => {
        for (const change of changes) planner.planSave(change);
      }),
    deleteProduct: (productId) => appendEdits((planner) => planner.planDelete(productId)),
    retryFirstSync: () => restartSync(),
  }));

  localCatalog.subscribe(({ hasProductChanged, hasOutboxChanged }) => {
    if (!hasProductChanged && !hasOutboxChanged) return;
    store.setState(({ revision, pendingProductIds }) => ({
      revision: hasProductChanged ? revision + 1 : revision,
      pendingProductIds: hasOutboxChanged ? getPendingProductIds(outbox) : pendingProductIds,
    }));
  });
  const restartSync = startProductSync(context, store);

  const prepareTimer = setTimeout(() => prepareSearch(index), PREPARE_SEARCH_DELAY_MS);
  context.onDispose(() => clearTimeout(prepareTimer));
  return store;
}
