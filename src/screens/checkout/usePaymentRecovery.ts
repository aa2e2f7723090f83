import { useEffect, useRef } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../hooks/useSession';
import { isLivePhase } from '../../stores/checkout/PaymentState';
import { usePaidAfterCancelDialog } from './usePaidAfterCancelDialog';

/** Opens Review order whenever a payment is live without it, as after a restart. */
function useLivePaymentRedirect(): void {
  const navigation = useAppNavigation();
  const isLive = useSessionStore('payment', (state) => isLivePhase(state.phase));
  const { payment } = useSession();
  // The approval can arrive between the creation of the stores and the first render.
  const wasPaidAtLaunchRef = useRef(payment.getState().phase === 'paid');

  useEffect(() => {
    const isReviewNeeded = isLive || wasPaidAtLaunchRef.current;
    wasPaidAtLaunchRef.current = false;
    if (!isReviewNeeded) return;
    const { routes } = navigation.getState();
    if (routes.length === 1) navigation.navigate('Tabs', { screen: 'Checkout' });
    navigation.navigate('ReviewOrder', undefined, { pop: true });
  }, [isLive, navigation]);
}

/** Mounted once above the tabs. Brings the seller back to card payments that need them. */
export function usePaymentRecovery(): void {
  useLivePaymentRedirect();
  usePaidAfterCancelDialog();
}
