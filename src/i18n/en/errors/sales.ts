import type { SaleErrorReason } from '@snaptill/domain';

export const saleErrors: Record<SaleErrorReason, string> = {
  terminals_unconfigured: "Card payments aren't set up yet.",
  terminal_not_paired: 'Pair a terminal to take cards.',
  terminal_not_assigned: "This terminal isn't assigned to your account.",
  order_changed: 'This order changed after payment began. Review it again.',
  payment_in_progress: 'The terminal may still be working on this. Try again in a few minutes.',
  sale_not_paid: "This sale isn't paid.",
  refund_exceeds_sale: 'Some of these items were already refunded.',
  refund_pending: "An earlier refund on this sale isn't confirmed yet. Check its status first.",
};
