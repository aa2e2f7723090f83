import type { TransactionStatus } from '../schemas/transaction';

const NEXT_STATUSES: Record<TransactionStatus, readonly TransactionStatus[]> = {
  // Cash and a zero total are paid without the terminal.
  draft: ['awaiting_payment', 'paid', 'cancelled'],
  awaiting_payment: ['paid', 'declined', 'cancelled'],
  // An approval that arrives after the timeout pays a declined sale.
  declined: ['awaiting_payment', 'paid', 'cancelled'],
  paid: [],
  cancelled: [],
};

export function canTransition(from: TransactionStatus, to: TransactionStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}
