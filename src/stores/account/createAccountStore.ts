import { createStore, type StoreApi } from 'zustand';

import { getErrorMessage, t } from '../../i18n';
import { AppError, getErrorCode } from '../../services/AppError';
import type { AppServices } from '../../services/AppServices';
import { signIn, signOut, subscribeToUid } from '../../services/signIn/authentication';
import { createSellerSession, type SellerSession } from '../createSellerSession';
import type { Notice } from '../sync/SyncSession';
import { createDisposableScope, type DisposableScope } from './createDisposableScope';
import { eraseAccount } from './eraseAccount';

const SIGNED_IN_UID_KEY = 'snaptill:account:signedInUid';
const DELETING_UID_KEY = 'snaptill:account:deletingUid';

export type AccountPhase =
  | { name: 'restoring' }
  | { name: 'signedOut'; error?: unknown }
  | { name: 'signingIn' }
  | { name: 'signedIn'; session: SellerSession }
  | { name: 'deleting'; uid: string; error?: unknown };

export interface AccountState {
  phase: AccountPhase;
  /** Restores the last session and follows Firebase's from then on. Returns the function that stops. */
  start(): () => void;
  signIn(): Promise<void>;
  /** Keeps the seller's device data, so unsynced work continues at their next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(uid: string): Promise<void>;
}

export function createAccountStore(
  services: AppServices,
  notify: (notice: Notice) => void,
): StoreApi<AccountState> {
  const { storage } = services;
  let scope: DisposableScope | undefined;
  let firebaseUid: string | undefined;

  const setPhase = (phase: AccountPhase): void => store.setState({ phase });

  function closeSession(): void {
    scope?.dispose();
    scope = undefined;
  }

  async function openSession(uid: string): Promise<void> {
    if (scope?.uid === uid) return;
    closeSession();
    if (store.getState().phase.name === 'signedIn') setPhase({ name: 'restoring' });
    const openingScope = createDisposableScope({ uid, services, notify });
    scope = openingScope;
    try {
      const session = await createSellerSession(openingScope);
      if (scope !== openingScope) return;
      setPhase({ name: 'signedIn', session });
    } catch (error) {
      if (scope !== openingScope) return;
      closeSession();
      setPhase({ name: 'signedOut', error });
    }
  }

  function handleFirebaseUid(uid: string | undefined): void {
    firebaseUid = uid;
    const { phase } = store.getState();
    if (phase.name === 'deleting') return;
    if (uid) {
      // Without the stored uid, the next launch only waits until Firebase reports it.
      storage.setItem(SIGNED_IN_UID_KEY, uid).catch(() => undefined);
      void openSession(uid);
      return;
    }
    // A removal also succeeds on a full device, where a write would leave the last seller's uid.
    storage.removeItem(SIGNED_IN_UID_KEY).catch(() => undefined);
    if (phase.name === 'signingIn') return;
    closeSession();
    setPhase({ name: 'signedOut' });
  }

  async function resumeAfterRefusal(uid: string, refusal: unknown): Promise<void> {
    try {
      await storage.removeItem(DELETING_UID_KEY);
    } catch (cause) {
      const error = new AppError('storage_failed', `could not remove ${DELETING_UID_KEY}`, {
        cause,
      });
      setPhase({ name: 'deleting', uid, error });
      return;
    }
    await openSession(uid);
    notify({
      tone: 'error',
      title: t('profile.deletion.refused'),
      detail: getErrorMessage(refusal),
    });
  }

  async function finishDeletion(uid: string): Promise<void> {
    closeSession();
    setPhase({ name: 'deleting', uid });
    try {
      await eraseAccount(services, uid);
      await storage.multiRemove([DELETING_UID_KEY, SIGNED_IN_UID_KEY]);
      setPhase({ name: 'signedOut' });
      notify({ tone: 'success', title: t('profile.deletion.done') });
    } catch (error) {
      if (getErrorCode(error) === 'payment_unresolved') await resumeAfterRefusal(uid, error);
      else setPhase({ name: 'deleting', uid, error });
    }
  }

  const store = createStore<AccountState>(() => ({
    phase: { name: 'restoring' },

    start() {
      let isStopped = false;
      let unsubscribe: (() => void) | undefined;

      async function restore(): Promise<void> {
        const [signedInUid, deletingUid] = await Promise.all(
          [SIGNED_IN_UID_KEY, DELETING_UID_KEY].map((key) =>
            storage.getItem(key).catch(() => null),
          ),
        );
        if (isStopped) return;
        // Firebase checks its session over the network first; the stored uid opens the app meanwhile.
        if (deletingUid) void finishDeletion(deletingUid);
        else if (signedInUid) void openSession(signedInUid);
        unsubscribe = subscribeToUid(services, handleFirebaseUid);
      }

      void restore();
      return () => {
        isStopped = true;
        unsubscribe?.();
        closeSession();
      };
    },

    async signIn() {
      const { phase } = store.getState();
      // After a failure to load the profile, Firebase is still signed in, even to a deleted account.
      const isDeleted =
        phase.name === 'signedOut' && getErrorCode(phase.error) === 'account_deleted';
      const reusableUid = isDeleted ? undefined : firebaseUid;
      setPhase({ name: 'signingIn' });
      try {
        await openSession(reusableUid ?? (await signIn(services)));
      } catch (error) {
        setPhase({ name: 'signedOut', error });
      }
    },

    signOut: () => signOut(services),

    async deleteAccount(uid) {
      await storage.setItem(DELETING_UID_KEY, uid).catch((cause: unknown) => {
        throw new AppError('storage_failed', `could not write ${DELETING_UID_KEY}`, { cause });
      });
      await finishDeletion(uid);
    },
  }));
  return store;
}
