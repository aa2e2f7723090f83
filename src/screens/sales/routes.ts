import { ReceiptScreen } from './ReceiptScreen';
import { RefundScreen } from './RefundScreen';
import { SalesReportScreen } from './SalesReportScreen';

export type SalesRoutes = {
  /** `isNewSale` is set straight after a payment, and adds the change due and New sale. */
  Receipt: { transactionId: string; isNewSale?: boolean };
  Refund: { transactionId: string };
  SalesReport: undefined;
};

export const salesScreens = {
  Receipt: ReceiptScreen,
  Refund: RefundScreen,
  SalesReport: SalesReportScreen,
};
