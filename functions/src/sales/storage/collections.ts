export const TRANSACTIONS = 'transactions';
export const REFUNDS = 'refunds';
export const SALES_SUMMARIES = 'salesSummaries';
export const RECEIPT_COUNTERS = 'receiptCounters';
export const TERMINALS = 'terminals';
export const TERMINAL_ASSIGNMENTS = 'terminalAssignments';

/** The collections that hold a seller's sales data. Every document has an `ownerId`. */
export const SALE_COLLECTIONS = [
  TRANSACTIONS,
  REFUNDS,
  SALES_SUMMARIES,
  RECEIPT_COUNTERS,
  TERMINALS,
  TERMINAL_ASSIGNMENTS,
] as const;
