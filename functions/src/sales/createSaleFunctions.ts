import type { EndpointRequest, EndpointResponse, saleEndpoints } from '@snaptill/domain';
import type { CallableOptions } from 'firebase-functions/v2/https';

import { defineCallable, type Callable } from '../shared/defineCallable';
import { acknowledgePaymentNotice } from './payments/acknowledgePaymentNotice';
import { cancelPayment } from './payments/cancelPayment';
import { checkPayment } from './payments/checkPayment';
import { collectPayment } from './payments/collectPayment';
import { recordCashSale } from './payments/recordCashSale';
import { recordPaymentResult } from './payments/recordPaymentResult';
import { refundSale } from './refunds/refundSale';
import { checkRefund, recordRefundResult } from './refunds/resolveRefund';
import { createSaleContext, type SaleContext, type SaleDependencies } from './SaleContext';
import { discoverTerminals, pairTerminal, unpairTerminal } from './terminals/pairing';

export type SaleEndpointName = keyof typeof saleEndpoints;

type SaleHandler<Name extends SaleEndpointName> = (
  context: SaleContext,
  uid: string,
  request: EndpointRequest<Name>,
) => Promise<EndpointResponse<Name>>;

export const saleHandlers: { [Name in SaleEndpointName]: SaleHandler<Name> } = {
  discoverTerminals,
  pairTerminal,
  unpairTerminal,
  collectPayment,
  cancelPayment,
  checkPayment,
  recordPaymentResult,
  acknowledgePaymentNotice,
  recordCashSale,
  refundSale,
  checkRefund,
  recordRefundResult,
};

/** Defines every sale callable. `options` carries the secrets that `getTerminal` reads. */
export function createSaleFunctions(
  dependencies: SaleDependencies,
  options: CallableOptions = {},
): Record<SaleEndpointName, Callable> {
  const context = createSaleContext(dependencies);
  const defineSaleCallable = <Name extends SaleEndpointName>(name: Name): Callable =>
    defineCallable(name, (uid, request) => saleHandlers[name](context, uid, request), options);

  const names = Object.keys(saleHandlers) as SaleEndpointName[];
  const entries = names.map((name) => [name, defineSaleCallable(name)]);
  return Object.fromEntries(entries) as Record<SaleEndpointName, Callable>;
}
