import { getErrorCode, type ErrorCode } from '../AppError';
import type { Api } from '../firebase/Api';
import type { LocalCatalog } from './LocalCatalog';
import { getAffectedProductIds, type SaleEntry } from './outboxEntry';
import type { SyncServer } from './SyncServer';

/** After these failures, the server may have recorded the sale. */
const AMBIGUOUS_ERROR_CODES: readonly ErrorCode[] = ['offline', 'unknown'];

export interface SaleSenderDependencies {
  catalog: LocalCatalog;
  server: SyncServer;
  api: Api;
}

/**
 * Sends a cash sale and takes it out of the outbox. A product document does not say which sales it
 * includes, so the products are read before and after: `sentAfter` separates the two.
 */
export async function sendCashSale(
  { catalog, server, api }: SaleSenderDependencies,
  entry: SaleEntry,
): Promise<void> {
  const productIds = getAffectedProductIds(entry).filter((id) => catalog.mirror.getRecord(id));
  const isFirstAttempt = entry.sentAfter === undefined;
  if (isFirstAttempt) {
    const records = await server.fetchProducts(productIds);
    catalog.receive(records);
    await catalog.outbox.setSentAfter(entry, Math.max(0, ...records.map((r) => r.syncedAt)));
  }

  try {
    await api.call('recordCashSale', entry.sale);
  } catch (error) {
    if (isFirstAttempt && !AMBIGUOUS_ERROR_CODES.includes(getErrorCode(error))) {
      await catalog.outbox.setSentAfter(entry, undefined);
      catalog.publish(productIds, false);
    }
    throw error;
  }
  catalog.receive(await server.fetchProducts(productIds), [entry]);
}
