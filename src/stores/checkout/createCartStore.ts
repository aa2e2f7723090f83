import { computeOrderTotals, type Order } from '@snaptill/domain';
import { createStore, type StoreApi } from 'zustand';

import { getErrorMessage, t } from '../../i18n';
import type { SyncSession } from '../sync/SyncSession';
import { countItems, type CartLine } from './cartLines';
import type { CartState } from './CartState';
import { createCartEdits } from './createCartEdits';
import { DRAFT_KEY, draftSchema, isLocked } from './draft';
import { refreshLines } from './refreshLines';

function summarizeLines(
  lines: readonly CartLine[],
): Pick<CartState, 'lines' | 'totals' | 'itemCount'> {
  return { lines, totals: computeOrderTotals(lines), itemCount: countItems(lines) };
}

/** Keeps the lines of `cart` current with the catalogue and the taxes. */
function followCatalog(session: SyncSession, cart: StoreApi<CartState>): void {
  function refreshCart(): void {
    const state = cart.getState();
    const taxes = session.taxes.getState();
    if (isLocked(state) || taxes.status !== 'ready') return;

    const { lines, deletedLines } = refreshLines(state.lines, session.catalog.getState(), taxes);
    if (state.lines.some((line, index) => line !== lines[index])) state.updateDraft({ lines });
    if (deletedLines.length === 0) return;
    session.notify({
      tone: 'warning',
      title: t('checkout.cart.productDeleted', {
        count: deletedLines.length,
        name: deletedLines[0]?.nameSnapshot,
      }),
    });
  }

  refreshCart();
  session.onDispose(session.catalog.subscribe(refreshCart));
  session.onDispose(session.taxes.subscribe(refreshCart));
  // Lines that were locked, or held for an undo, have missed changes.
  cart.subscribe((state, previous) => {
    const isUnlocked = isLocked(previous) && !isLocked(state);
    const isRestored = state.lines === previous.removal?.previousLines;
    if (isUnlocked || isRestored) refreshCart();
  });
}

export async function createCartStore(
  session: SyncSession,
  queueCancellation: (order: Order) => void,
): Promise<StoreApi<CartState>> {
  const { sellerStorage, services } = session;
  const storedDraft = await sellerStorage.read(DRAFT_KEY, draftSchema);

  const cart = createStore<CartState>((set, get) => ({
    transactionId: services.device.createId(),
    ...storedDraft,
    ...summarizeLines(storedDraft?.lines ?? []),
    ...createCartEdits(session, get, (removal) => set({ removal })),
    dismissRemoval: () => set({ removal: undefined }),
    saveDraft(changes) {
      set({ ...changes, ...(changes.lines && summarizeLines(changes.lines)), removal: undefined });
      const { transactionId, lines, cardPayment, cashSale } = get();
      return sellerStorage.write(DRAFT_KEY, { transactionId, lines, cardPayment, cashSale });
    },
    updateDraft(changes) {
      get()
        .saveDraft(changes)
        .catch((error) => session.notify({ tone: 'error', title: getErrorMessage(error) }));
    },
    startTransaction(lines) {
      const transactionId = services.device.createId();
      get().updateDraft({ transactionId, lines, cardPayment: undefined, cashSale: undefined });
    },
    abandonCardPayment() {
      const { cardPayment, lines } = get();
      if (!cardPayment) return;
      queueCancellation(cardPayment.order);
      get().startTransaction(lines);
    },
  }));

  followCatalog(session, cart);
  return cart;
}
