import type { SnapLedgerEntry } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import { fetchSnapLedgerPage } from '../../services/billing/fetchSnapLedgerPage';
import type { LoadStatus } from '../sync/states';
import type { SyncSession } from '../sync/SyncSession';

export interface SnapHistoryState {
  /** Newest first. */
  entries: readonly SnapLedgerEntry[];
  hasMore: boolean;
  /** Of the latest page. */
  status: LoadStatus | 'idle';
  error?: unknown;
  /** Does nothing while a page is loading, or after the last page. Never rejects. */
  loadNextPage(): Promise<void>;
}

/** Creates an empty history. Each visit to the screen takes a new one, which starts at the top. */
export function createSnapHistoryStore(session: SyncSession): StoreApi<SnapHistoryState> {
  const { uid, connection, services } = session;

  return createStore<SnapHistoryState>((set, get) => ({
    entries: [],
    hasMore: true,
    status: 'idle',
    async loadNextPage() {
      const { entries, hasMore, status } = get();
      if (status === 'loading' || !hasMore) return;
      set({ status: 'loading', error: undefined });
      try {
        connection.getState().assertOnline();
        const page = await fetchSnapLedgerPage(services.firebase.firestore, uid, entries.at(-1));
        set({ status: 'ready', entries: [...entries, ...page.entries], hasMore: page.hasMore });
      } catch (error) {
        set({ status: 'failed', error });
      }
    },
  }));
}
