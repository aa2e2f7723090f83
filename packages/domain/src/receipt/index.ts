export * from './buildReceipt';
export * from './formatLocalDateTime';
export type * from './Receipt';
export * from './renderReceiptHtml';
export * from './renderReceiptText';
