import { terminalSchema, type DiscoveredTerminal, type Terminal } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import { subscribeToPairedTerminal } from '../../services/terminals/subscribeToPairedTerminal';
import type { SyncSession } from '../sync/SyncSession';

const STORAGE_KEY = 'pairedTerminal';

export interface TerminalsState {
  pairedTerminal: Terminal | undefined;
  /** Lists the seller's terminals with their live status, and refreshes the paired one's. */
  discoverTerminals(): Promise<DiscoveredTerminal[]>;
  pairTerminal(terminalId: string): Promise<void>;
  unpairTerminal(terminalId: string): Promise<void>;
}

export async function createTerminalsStore(
  session: SyncSession,
): Promise<StoreApi<TerminalsState>> {
  const { api, connection, sellerStorage } = session;
  const storedTerminal = await sellerStorage.read(STORAGE_KEY, terminalSchema);

  const store = createStore<TerminalsState>(() => ({
    pairedTerminal: storedTerminal,
    async discoverTerminals() {
      connection.getState().assertOnline();
      return (await api.call('discoverTerminals', {})).terminals;
    },
    async pairTerminal(terminalId) {
      connection.getState().assertOnline();
      setPairedTerminal(await api.call('pairTerminal', { terminalId }));
    },
    async unpairTerminal(terminalId) {
      connection.getState().assertOnline();
      await api.call('unpairTerminal', { terminalId });
      setPairedTerminal(undefined);
    },
  }));

  function setPairedTerminal(pairedTerminal: Terminal | undefined): void {
    store.setState({ pairedTerminal });
    // The stored copy only fills the screen before the first snapshot, so a failed write is harmless.
    sellerStorage.write(STORAGE_KEY, pairedTerminal ?? null).catch(() => undefined);
  }

  session.onDispose(
    subscribeToPairedTerminal(session.services.firebase, session.uid, setPairedTerminal),
  );
  return store;
}
