import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { getErrorCode } from '../AppError';
import type { SyncServer } from '../sync/SyncServer';
import type { FirebaseClient } from './FirebaseClient';
import { countProducts, fetchProducts } from './productReads';
import { subscribeToProfile, subscribeToScanAdThreshold, updateProfile } from './profileDocuments';
import { replayEdits } from './replayEdits';
import { runFirestoreRequest } from './runFirestoreRequest';
import { subscribeToProducts } from './subscribeToProducts';
import { saveTax, subscribeToTaxes } from './taxDocuments';

/** `onUnreachable` is called after each request that fails with `offline`. */
export function createSyncServer(
  firebase: FirebaseClient,
  uid: string,
  onUnreachable: () => void,
): SyncServer {
  const { firestore } = firebase;

  function reportFailure(error: unknown): never {
    if (getErrorCode(error) === 'offline') onUnreachable();
    throw error;
  }

  function request<Result>(run: () => Promise<Result>): Promise<Result> {
    return runFirestoreRequest(run).catch(reportFailure);
  }

  return {
    subscribeToProducts: (cursor, onPage, onError) =>
      subscribeToProducts(firestore, uid, cursor, onPage, onError),
    countProducts: () => request(() => countProducts(firestore, uid)),
    fetchProducts: (productIds) => request(() => fetchProducts(firestore, productIds)),
    replayEdits: (edits) => replayEdits(firebase, uid, edits).catch(reportFailure),

    subscribeToProfile: (onProfile, onReachability) =>
      subscribeToProfile(firestore, uid, onProfile, onReachability),
    updateProfile: (input) => request(() => updateProfile(firestore, uid, input)),
    subscribeToScanAdThreshold: (onThreshold) => subscribeToScanAdThreshold(firestore, onThreshold),

    subscribeToTaxes: (onTaxes, onError) => subscribeToTaxes(firestore, uid, onTaxes, onError),
    saveTax: (tax, isNew) => request(() => saveTax(firestore, tax, isNew)),

    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
