import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { SellerSession } from '../stores/createSellerSession';

export const SessionContext = createContext<SellerSession | undefined>(undefined);

/** Returns the signed-in seller's stores and services. It does not subscribe to any store. */
export function useSession(): SellerSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext ancestor');
  return session;
}

type StoreName = {
  [Name in keyof SellerSession]: SellerSession[Name] extends { getState(): unknown } ? Name : never;
}[keyof SellerSession];

/** Subscribes to part of a session store: `useSessionStore('taxes', (state) => state.taxes)`. */
export function useSessionStore<Name extends StoreName, Slice>(
  name: Name,
  select: (state: ExtractState<SellerSession[Name]>) => Slice,
): Slice {
  const store: StoreApi<unknown> = useSession()[name] as never;
  return useStore(store, select as (state: unknown) => Slice);
}

export function useIsOnline(): boolean {
  return useSessionStore('connection', (state) => state.isOnline);
}
