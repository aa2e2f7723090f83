import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppFrame } from './components/AppFrame';
import { showToast } from './components/ui';
import { AccountContext } from './hooks/useAccount';
import { SessionContext } from './hooks/useSession';
import { RootNavigator } from './navigation/RootNavigator';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { DeletionScreen } from './screens/startup/DeletionScreen';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { LaunchScreen } from './screens/startup/LaunchScreen';
import type { AppServices } from './services/AppServices';
import { createAccountStore, type AccountPhase } from './stores/account/createAccountStore';

export function App({ services }: { services: AppServices }): ReactNode {
  const [account] = useState(() => createAccountStore(services, showToast));
  const phase = useStore(account, (state) => state.phase);
  useEffect(() => account.getState().start(), [account]);

  return (
    <AppFrame>
      <AccountContext value={account}>
        <ErrorBoundary>{renderPhase(phase)}</ErrorBoundary>
      </AccountContext>
    </AppFrame>
  );
}

function renderPhase(phase: AccountPhase): ReactNode {
  switch (phase.name) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return <SignInScreen isBusy={false} error={phase.error} />;
    case 'signingIn':
      return <SignInScreen isBusy />;
    case 'deleting':
      return <DeletionScreen uid={phase.uid} error={phase.error} />;
    case 'signedIn':
      return (
        <SessionContext key={phase.session.uid} value={phase.session}>
          <RootNavigator />
        </SessionContext>
      );
  }
}
