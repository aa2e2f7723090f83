export interface ReceiptRow {
  /** Unique within its list. */
  key: string;
  label: string;
  value: string;
  /** Quantity and unit price, when an item's quantity is more than 1. */
  detail?: string;
}

export interface ReceiptRefund {
  key: string;
  dateTime: string;
  itemRows: ReceiptRow[];
  /** The tax that `totalRow` includes. */
  taxRows: ReceiptRow[];
  totalRow: ReceiptRow;
}

/** A sale as display text, shared by the screen, the email and the PDF. Nothing in it is escaped. */
export interface Receipt {
  /** May be empty. */
  businessName: string;
  /** "Receipt #12", or "Receipt" until the server has numbered the sale. */
  title: string;
  /** "Paid", "Partly refunded", "Declined" and so on. */
  status: string;
  /** On the seller's clock at the time of the sale. */
  dateTime: string;
  itemRows: ReceiptRow[];
  /** The subtotal without tax, then one row per tax. */
  taxRows: ReceiptRow[];
  totalRow: ReceiptRow;
  /** The payment method, then the reference, or the cash tendered and the change. */
  paymentRows: ReceiptRow[];
  /** Completed refunds, oldest first. */
  refunds: ReceiptRefund[];
  /** The refunded sum and the remainder. Empty when nothing was refunded. */
  balanceRows: ReceiptRow[];
}
