import {
  getAppliedTaxes,
  getDefaultTaxIds,
  getProduct,
  MAX_LINE_COUNT,
  MAX_LINE_QTY,
} from '@snaptill/domain';

import { t } from '../../i18n';
import type { SyncSession } from '../sync/SyncSession';
import { buildProductLine, findLine, type CartLine } from './cartLines';
import type { CartEdits, CartState, Removal } from './CartState';
import { isLocked } from './draft';

export function createCartEdits(
  session: SyncSession,
  getCart: () => CartState,
  setRemoval: (removal: Removal) => void,
): CartEdits {
  function refuseEdit(title: string): false {
    session.notify({ tone: 'warning', title });
    return false;
  }

  function replaceLines(lines: readonly CartLine[], removal?: Removal): boolean {
    if (isLocked(getCart())) return refuseEdit(t('checkout.cart.locked'));
    getCart().abandonCardPayment();
    getCart().updateDraft({ lines });
    if (removal) setRemoval(removal);
    return true;
  }

  function appendLine(line: CartLine): boolean {
    const { lines } = getCart();
    return lines.length < MAX_LINE_COUNT
      ? replaceLines([...lines, line])
      : refuseEdit(t('checkout.cart.lineLimit', { maximum: MAX_LINE_COUNT }));
  }

  function setQty(lineId: string, qty: number): boolean {
    const { lines } = getCart();
    const line = findLine(lines, lineId);
    if (!line) return refuseEdit(t('errors.not_found'));
    if (!Number.isInteger(qty) || qty < 0 || qty > MAX_LINE_QTY) {
      return refuseEdit(t('checkout.quantity.outOfRange', { maximum: MAX_LINE_QTY }));
    }
    if (qty === line.qty) return true;
    if (qty > 0)
      return replaceLines(lines.map((other) => (other === line ? { ...line, qty } : other)));
    return replaceLines(
      lines.filter((other) => other !== line),
      { lineName: line.nameSnapshot, previousLines: lines },
    );
  }

  return {
    setQty,
    addProduct(productId) {
      const line = findLine(getCart().lines, productId);
      if (line) {
        return line.qty < MAX_LINE_QTY
          ? setQty(line.id, line.qty + 1)
          : refuseEdit(t('checkout.cart.qtyLimit', { maximum: MAX_LINE_QTY }));
      }
      const product = getProduct(session.catalog.getState().index, productId);
      if (!product) return refuseEdit(t('errors.product_deleted'));
      return appendLine(buildProductLine(product, 1, session.taxes.getState().taxes));
    },
    addCustomAmount({ priceMinor, note }) {
      const { status, taxes } = session.taxes.getState();
      if (status !== 'ready') return refuseEdit(t('checkout.order.taxesMissing'));
      const taxIds = getDefaultTaxIds(taxes);
      return appendLine({
        id: session.services.device.createId(),
        nameSnapshot: note.trim() || t('checkout.customAmount.title'),
        unitPriceMinor: priceMinor,
        qty: 1,
        taxIds,
        taxSnapshot: getAppliedTaxes(taxIds, taxes),
      });
    },
    clear() {
      replaceLines([], { previousLines: getCart().lines });
    },
    undoRemoval() {
      const { removal } = getCart();
      if (removal) replaceLines(removal.previousLines);
    },
  };
}
