import type { Refund, Transaction } from '@snaptill/domain';

// A listener can lag behind the response of a call, for as long as the connection is down.
// A receipt that then showed the older state would invite a second payment or refund.

/** Increases when the sale is paid and with each completed refund, and never decreases. */
function getProgress({ status, refundedQtys }: Transaction): number {
  return status === 'paid' ? refundedQtys.reduce((sum, qty) => sum + qty, 1) : 0;
}

/** Returns the server's copy of a sale, unless the device's copy is further along. */
export function selectLatestSale(serverSale: Transaction, deviceSale?: Transaction): Transaction {
  return deviceSale && getProgress(deviceSale) > getProgress(serverSale) ? deviceSale : serverSale;
}

/** Returns each refund once. Every one of `settledRefunds` is in its final state. */
export function selectLatestRefunds(
  serverRefunds: readonly Refund[],
  settledRefunds: readonly Refund[],
): Refund[] {
  const entries = [...serverRefunds, ...settledRefunds].map(
    (refund) => [refund.id, refund] as const,
  );
  return [...new Map(entries).values()];
}
