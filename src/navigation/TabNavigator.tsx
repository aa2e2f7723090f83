import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { usePaymentRecovery } from '../screens/checkout/usePaymentRecovery';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SalesScreen } from '../screens/sales/SalesScreen';
import { usePaymentNotices } from '../screens/sales/usePaymentNotices';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Holds the hooks that follow payments, so that their updates do not re-render the tabs. */
function PaymentObserver(): null {
  usePaymentRecovery();
  usePaymentNotices();
  return null;
}

export function TabNavigator(): ReactNode {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Inventory" component={InventoryScreen} />
        <Tab.Screen name="Checkout" component={CheckoutScreen} />
        <Tab.Screen name="Sales" component={SalesScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <PaymentObserver />
    </>
  );
}
