import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CheckoutRoutes } from '../screens/checkout/routes';
import type { CsvRoutes } from '../screens/csv/routes';
import type { InventoryRoutes } from '../screens/inventory/routes';
import type { ProfileRoutes } from '../screens/profile/routes';
import type { SalesRoutes } from '../screens/sales/routes';
import type { SnapRoutes } from '../screens/snap/routes';

export type TabRoutes = Record<'Inventory' | 'Checkout' | 'Sales' | 'Profile', undefined>;

export type StackRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & InventoryRoutes &
  SnapRoutes &
  CheckoutRoutes &
  SalesRoutes &
  CsvRoutes &
  ProfileRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type StackNavigation = ScreenProps<keyof StackRoutes>['navigation'];
