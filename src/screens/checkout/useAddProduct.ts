import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';

type AddProduct = (product: { id: string; name: string }) => boolean;

/** Returns a function that adds one unit to the cart, with a haptic and an announcement. */
export function useAddProduct(): AddProduct {
  const { cart } = useSession();
  return useCallback<AddProduct>(
    ({ id, name }) => {
      if (!cart.getState().addProduct(id)) return false;
      void impactAsync(ImpactFeedbackStyle.Light);
      AccessibilityInfo.announceForAccessibility(t('checkout.cart.added', { name }));
      return true;
    },
    [cart],
  );
}
