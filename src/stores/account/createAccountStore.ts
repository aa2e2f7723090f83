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
    // A stale or missing hint only delays the next launch until Firebase reports the uid.
    storage.setItem(SIGNED_IN_UID_KEY, uid ?? '').catch(() => undefined);
    if (uid) {
      void openSession(uid);
    } else if (phase.name !== 'signingIn') {
      closeSession();
      setPhase({ name: 'signedOut' });
    }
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
      if (getErrorCode(error) !== 'payment_unresolved') {
        setPhase({ name: 'deleting', uid, error });
        return;
      }
      await storage.removeItem(DELETING_UID_KEY);
      await openSession(uid);
      notify({
        tone: 'error',
        title: t('profile.deletion.refused'),
        detail: getErrorMessage(error),
      });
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
      setPhase({ name: 'signingIn' });
      try {
        // After a failure to load the profile, Firebase is still signed in.
        await openSession(firebaseUid ?? (await signIn(services)));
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
