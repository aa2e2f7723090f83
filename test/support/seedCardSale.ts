import { randomUUID } from 'node:crypto';

import {
  buildTransaction,
  type PaymentAttempt,
  type Transaction,
  type TransactionLine,
} from '@snaptill/domain';

import { getUtcOffsetMinutes } from '../../src/services/device/getUtcOffsetMinutes';
import { getAdminFirestore } from './emulator';

const LINES: TransactionLine[] = [
  { nameSnapshot: 'Gift hamper', unitPriceMinor: 4200, qty: 1, taxSnapshot: [] },
];

/** Stores a card sale with one attempt, in a state that only a terminal fault or time produces. */
export async function seedCardSale(
  { uid, terminalId }: { uid: string; terminalId: string },
  attemptStatus: PaymentAttempt['status'],
  fields: Partial<Transaction>,
): Promise<Transaction> {
  const { createdAt = Date.now(), currency = 'EUR', lines = LINES } = fields;
  const utcOffsetMinutes = getUtcOffsetMinutes(createdAt);
  const order = { transactionId: randomUUID(), lines, currency, utcOffsetMinutes };
  const sale = {
    ...buildTransaction(order, { ownerId: uid, businessName: 'Demo shop' }, createdAt),
    terminalId,
    attempts: [{ id: randomUUID(), terminalId, status: attemptStatus, startedAt: createdAt }],
    hasUnresolvedAttempt: attemptStatus === 'open' || attemptStatus === 'reversing',
    ...fields,
  };
  await getAdminFirestore().doc(`transactions/${sale.id}`).set(sale);
  return sale;
}
