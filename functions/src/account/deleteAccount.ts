import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { hasUnresolvedPayment, SALE_COLLECTIONS } from '../sales';
import { ApiError } from '../shared/ApiError';
import type { AdminServices } from '../shared/initializeAdmin';
import { runIndependently } from '../shared/runIndependently';
import {
  getAccountDeletions,
  rollBackDeletion,
  startDeletion,
  type AccountDeletion,
} from './accountDeletions';

/** Every collection whose documents have an `ownerId`. `purchases` has none, and is kept. */
export const SELLER_COLLECTIONS = [
  ...SALE_COLLECTIONS,
  'products',
  'skuReservations',
  'taxes',
  'taxNameReservations',
  'scans',
  'snapLedger',
  'receiptEmails',
  'emailQuotas',
  'profiles',
];

const DELETE_BATCH_SIZE = 500;

/** A deleted user's ID token stays valid for an hour, so another device can write until then. */
export const ID_TOKEN_EXPIRY_MS = 65 * 60_000;

/** Throws while a payment or refund is unresolved, and leaves the account usable to resolve it. */
async function requireResolvedPayments(db: Firestore, uid: string): Promise<void> {
  if (!(await hasUnresolvedPayment(db, uid))) return;
  await rollBackDeletion(db, uid);
  throw new ApiError('payment_unresolved', `uid ${uid} has an unresolved payment or refund`);
}

async function deleteUser(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error;
  }
}

async function deleteOwnedDocuments(db: Firestore, collection: string, uid: string): Promise<void> {
  const page = db
    .collection(collection)
    .where('ownerId', '==', uid)
    .select()
    .limit(DELETE_BATCH_SIZE);
  let { docs } = await page.get();
  while (docs.length > 0) {
    const batch = db.batch();
    docs.forEach((document) => batch.delete(document.ref));
    await batch.commit();
    ({ docs } = await page.get());
  }
}

async function continueDeletion(
  { db, auth }: AdminServices,
  uid: string,
  { userDeletedAt }: AccountDeletion,
): Promise<void> {
  const deletionRef = getAccountDeletions(db).doc(uid);
  const hasValidTokens = !userDeletedAt || Date.now() - userDeletedAt < ID_TOKEN_EXPIRY_MS;
  if (!userDeletedAt) {
    // A payment may have started between the caller's check and the removal of the profile.
    await requireResolvedPayments(db, uid);
    await deleteUser(auth, uid);
    await deletionRef.set({ userDeletedAt: Date.now() } satisfies AccountDeletion);
  }
  await Promise.all(SELLER_COLLECTIONS.map((name) => deleteOwnedDocuments(db, name, uid)));
  if (!hasValidTokens) await deletionRef.delete();
}

/** Removes the seller's documents and sign-in record. A repeated call resumes the deletion. */
export async function deleteAccount(services: AdminServices, uid: string): Promise<void> {
  await requireResolvedPayments(services.db, uid);
  await continueDeletion(services, uid, await startDeletion(services.db, uid));
}

/** Resumes interrupted deletions, and removes what a still valid ID token wrote after one. */
export async function reconcileDeletions(services: AdminServices): Promise<void> {
  const { docs } = await getAccountDeletions(services.db).get();
  await runIndependently(
    docs.map((deletion) => () => continueDeletion(services, deletion.id, deletion.data())),
  );
}
