import { CommonActions, useIsFocused } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSession, useSessionStore } from '../../hooks/useSession';

/** How long Approved stays on screen. */
const APPROVED_DURATION_MS = 900;

/** Once the sale is paid, replaces every screen above the tabs with its receipt. */
export function useReceiptRedirect(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { deviceSales } = useSession();
  const paidSale = useSessionStore('payment', (state) => state.paidSale);

  useEffect(() => {
    if (!paidSale || !isFocused) return;
    const { order, cardTransaction } = paidSale;
    const receipt = {
      name: 'Receipt',
      params: { transactionId: order.transactionId, isNewSale: true },
    };
    const openReceipt = (): void =>
      navigation.dispatch((state) =>
        CommonActions.reset({ ...state, index: 1, routes: [state.routes[0]!, receipt] }),
      );

    void notificationAsync(NotificationFeedbackType.Success);
    if (!cardTransaction) return openReceipt();
    deviceSales.getState().addSale(cardTransaction);
    const timer = setTimeout(openReceipt, APPROVED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [paidSale, isFocused, navigation, deviceSales]);
}
