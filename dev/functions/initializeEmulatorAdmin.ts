import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { initializeAdmin, type AdminServices } from '../../functions/src/shared/initializeAdmin';

/**
 * The emulator and Firestore word a transaction that lost a lock wait differently, and the SDK
 * retries only Firestore's wording. This gives the emulator's error a status that it retries.
 */
function retryClosedTransactions(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (update, options) =>
    runTransaction(async (transaction) => {
      try {
        return await update(transaction);
      } catch (error) {
        const isClosed = String(error).includes('Transaction is invalid or closed');
        throw isClosed ? Object.assign(error as Error, { code: GrpcStatus.ABORTED }) : error;
      }
    }, options);
}

export function initializeEmulatorAdmin(): AdminServices {
  const services = initializeAdmin();
  retryClosedTransactions(services.db);
  return services;
}
