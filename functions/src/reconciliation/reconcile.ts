import { reconcileDeletions } from '../account/deleteAccount';
import type { FunctionDependencies } from '../FunctionDependencies';
import { reconcilePurchases } from '../purchases/purchaseRecords';
import { reconcileSales } from '../sales';
import { runIndependently } from '../shared/runIndependently';
import { reconcileScans } from '../snaps/scans';

/** Resolves the unfinished scans, payments and refunds of `uid`. */
export function reconcileAccount(dependencies: FunctionDependencies, uid: string): Promise<void> {
  return runIndependently([
    () => reconcileScans(dependencies.db, uid),
    () => reconcileSales(dependencies, uid),
  ]);
}

/** Resolves every seller's unfinished work. Concurrent runs are safe. */
export function reconcileAllAccounts(dependencies: FunctionDependencies): Promise<void> {
  return runIndependently([
    () => reconcileScans(dependencies.db),
    () => reconcileSales(dependencies),
    () => reconcilePurchases(dependencies),
    () => reconcileDeletions(dependencies),
  ]);
}
