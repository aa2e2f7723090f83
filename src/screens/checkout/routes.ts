import { CashScreen } from './CashScreen';
import { CustomAmountScreen } from './CustomAmountScreen';
import { ReviewOrderScreen } from './ReviewOrderScreen';
import { ScanItemsScreen } from './ScanItemsScreen';

export type CheckoutRoutes = Record<
  'ScanItems' | 'CustomAmount' | 'ReviewOrder' | 'Cash',
  undefined
>;

export const checkoutScreens = {
  ScanItems: ScanItemsScreen,
  CustomAmount: CustomAmountScreen,
  ReviewOrder: ReviewOrderScreen,
  Cash: CashScreen,
};
