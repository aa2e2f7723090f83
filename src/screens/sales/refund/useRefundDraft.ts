import { getRefundableQtys, type RefundSelection, type Transaction } from '@snaptill/domain';
import { useState } from 'react';

export interface RefundDraft {
  isWholeSale: boolean;
  restock: boolean;
  /** Per line index, the quantity to refund. Never more than is still refundable. */
  qtys: number[];
  selections: RefundSelection[];
  setIsWholeSale(isWholeSale: boolean): void;
  setRestock(restock: boolean): void;
  setQty(lineIndex: number, qty: number): void;
}

/** What the seller has chosen to refund. It follows the sale if another device refunds part. */
export function useRefundDraft(sale: Transaction): RefundDraft {
  const [isWholeSale, setIsWholeSale] = useState(true);
  const [restock, setRestock] = useState(false);
  const [chosenQtys, setChosenQtys] = useState<Record<number, number>>({});

  const qtys = getRefundableQtys(sale).map((refundableQty, lineIndex) =>
    isWholeSale ? refundableQty : Math.min(chosenQtys[lineIndex] ?? 0, refundableQty),
  );
  return {
    isWholeSale,
    restock,
    qtys,
    selections: qtys.flatMap((qty, lineIndex) => (qty > 0 ? [{ lineIndex, qty }] : [])),
    setIsWholeSale,
    setRestock,
    setQty: (lineIndex, qty) => setChosenQtys((current) => ({ ...current, [lineIndex]: qty })),
  };
}
