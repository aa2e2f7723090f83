import { randomBytes, randomUUID } from 'node:crypto';

import { computeOrderTotals, suggestTenders, type Transaction } from '@snaptill/domain';

import {
  createSaleContext,
  saleHandlers,
  type PaymentTerminal,
  type SaleContext,
} from '../../functions/src/sales';
import { getUtcOffsetMinutes } from '../../src/services/device/getUtcOffsetMinutes';
import { getAdminFirestore } from '../../test/support/emulator';
import { getTerminalId } from '../accounts/createAccount';
import type { PlannedSale } from './planDemoSales';

export const DEMO_CURRENCY = 'EUR';

/** Approves at once, whatever the fake terminal is set to. */
const approvingTerminal: PaymentTerminal = {
  getStatus: async () => 'online',
  sendRequest: async () => ({
    type: 'approved',
    reference: {
      id: randomBytes(6).toString('hex').toUpperCase(),
      timestamp: new Date().toISOString(),
    },
  }),
  queryOutcome: async () => ({ type: 'not_found' }),
  abortPayment: async () => {},
};

function createContextAt(time: number): SaleContext {
  const db = getAdminFirestore();
  return createSaleContext({ db, getTerminal: () => approvingTerminal, getTime: () => time });
}

export async function pairOwnTerminal(uid: string): Promise<void> {
  const request = { terminalId: getTerminalId(uid) };
  await saleHandlers.pairTerminal(createContextAt(Date.now()), uid, request);
}

/** Runs `sale` through the functions' own handlers, with the clock set to its time. */
export async function recordSale(uid: string, sale: PlannedSale): Promise<Transaction> {
  const { time, paymentMethod, lines, refund } = sale;
  const context = createContextAt(time);
  const transactionId = `${uid}-${randomUUID()}`;
  const utcOffsetMinutes = getUtcOffsetMinutes(time);
  const order = { transactionId, lines, currency: DEMO_CURRENCY, utcOffsetMinutes };

  const { totalMinor } = computeOrderTotals(lines);
  const tenderedMinor = suggestTenders(totalMinor, DEMO_CURRENCY)[1] ?? totalMinor;
  const transaction =
    paymentMethod === 'cash'
      ? await saleHandlers.recordCashSale(context, uid, { ...order, tenderedMinor, paidAt: time })
      : await saleHandlers.collectPayment(context, uid, { ...order, attemptId: randomUUID() });

  if (refund) {
    const allLines = lines.map(({ qty }, lineIndex) => ({ lineIndex, qty }));
    await saleHandlers.refundSale(context, uid, {
      transactionId,
      refundId: `${uid}-${randomUUID()}`,
      selections: refund === 'full' ? allLines : [{ lineIndex: 0, qty: 1 }],
      restock: true,
      utcOffsetMinutes,
    });
  }
  return transaction;
}
