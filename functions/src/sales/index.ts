export { createSaleFunctions, saleHandlers, type SaleEndpointName } from './createSaleFunctions';
export type { PaymentTerminal } from './PaymentTerminal';
export { hasUnresolvedPayment, reconcileSales } from './reconcileSales';
export { createSaleContext, type SaleContext, type SaleDependencies } from './SaleContext';
export { SALE_COLLECTIONS } from './storage/collections';
export { assignTerminal, revokeTerminal } from './terminals/assignments';
