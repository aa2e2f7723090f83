import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';

import type { AccountState } from '../stores/account/createAccountStore';

export const AccountContext = createContext<StoreApi<AccountState> | undefined>(undefined);

export function useAccountActions(): Pick<AccountState, 'signIn' | 'signOut' | 'deleteAccount'> {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccountActions requires an AccountContext ancestor');
  return account.getState();
}
