import type { AppServices } from '../../services/AppServices';
import { createSellerStorage } from '../../services/device/createSellerStorage';
import { createApi } from '../../services/firebase/createApi';
import { getSignedInUid, signOut } from '../../services/signIn/authentication';

/** Removes the account from the server, then from this device. Safe to repeat after an interruption. */
export async function eraseAccount(services: AppServices, uid: string): Promise<void> {
  // An earlier run may have deleted the sign-in record, which also ends the Firebase session.
  if ((await getSignedInUid(services)) === uid) {
    await createApi(services.firebase, uid).call('deleteAccount', {});
  }
  await createSellerStorage(services.storage, uid).clear();
  await services.photos.deleteAllPhotos(uid);
  await signOut(services);
}
