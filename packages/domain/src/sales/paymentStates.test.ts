import { transactionStatusSchema } from '../schemas/transaction';
import { canTransition } from './paymentStates';

const statuses = transactionStatusSchema.options;

it.each(['paid', 'cancelled'])('never leaves %s', (from) => {
  expect(statuses.filter((to) => canTransition(from, to))).toEqual([]);
});

it.each([
  ['awaiting_payment', ['draft', 'declined']],
  ['declined', ['awaiting_payment']],
  ['cancelled', ['draft', 'awaiting_payment', 'declined']],
])('enters %s only from %j', (to, expected) => {
  expect(statuses.filter((from) => canTransition(from, to))).toEqual(expected);
});
