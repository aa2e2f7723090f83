import { buildTransaction, type Order, type Transaction } from '@snaptill/domain';

import { getProfileRef } from '../../shared/profiles';
import type { SaleContext } from '../SaleContext';
import { findOwned, getSaleRef, requireOwned } from './ownedDocuments';

export async function loadSale(
  { db }: SaleContext,
  uid: string,
  transactionId: string,
): Promise<Transaction> {
  return requireOwned(await getSaleRef(db, transactionId).get(), uid);
}

/** Returns the stored sale for `order`, or else its unstored draft. */
export async function loadSaleOrDraft(
  { db, getTime }: SaleContext,
  uid: string,
  order: Order,
): Promise<Transaction> {
  const [snapshot, profile] = await Promise.all([
    getSaleRef(db, order.transactionId).get(),
    getProfileRef(db, uid).get(),
  ]);
  const seller = { ownerId: uid, businessName: String(profile.get('businessName') ?? '') };
  return findOwned(snapshot, uid) ?? buildTransaction(order, seller, getTime());
}
