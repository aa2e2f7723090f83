import type { EndpointRequest, Transaction } from '@snaptill/domain';

import type { SaleContext } from '../SaleContext';
import { loadSale } from '../storage/loadSale';
import { resolveSale } from './resolveSale';

export async function checkPayment(
  context: SaleContext,
  uid: string,
  { transactionId }: EndpointRequest<'checkPayment'>,
): Promise<Transaction> {
  return resolveSale(context, await loadSale(context, uid, transactionId));
}
