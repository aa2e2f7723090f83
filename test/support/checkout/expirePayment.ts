import { waitUntil } from '../../sync/support/waitUntil';
import { getAdminFirestore } from '../emulator';

/** Stores what the server stores after its payment timeout, without waiting for it. */
export async function expirePayment(ownerId: string): Promise<void> {
  const unresolvedSales = getAdminFirestore()
    .collection('transactions')
    .where('ownerId', '==', ownerId)
    .where('hasUnresolvedAttempt', '==', true);
  await waitUntil(async () => !(await unresolvedSales.get()).empty);
  const [sale] = (await unresolvedSales.get()).docs;
  await sale!.ref.update({ status: 'declined', declineReason: 'no_response' });
}
