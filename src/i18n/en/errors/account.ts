import type { AccountErrorReason } from '@snaptill/domain';

export const accountErrors: Record<AccountErrorReason, string> = {
  profile_missing: "Your account isn't set up yet. Sign out, then sign in again.",
  tax_in_use: "This tax is on past sales, so it can't be deleted. Turn it off instead.",
  payment_unresolved: "A card payment or refund isn't confirmed yet. Check it in Sales first.",
  no_snaps: "You're out of snaps.",
  photo_too_large: 'That photo is too large. No snap was used.',
  photo_invalid: "That photo couldn't be read. No snap was used.",
  recognition_unconfigured: "Photo recognition isn't set up yet. No snap was used.",
  recognition_timeout: 'Recognition took too long. No snap was used.',
  recognition_overloaded: 'Recognition is busy. Try again in a moment. No snap was used.',
  recognition_failed: "We couldn't recognise this photo. No snap was used.",
  recognition_no_product: "We couldn't see a product. Move closer and try again. No snap was used.",
  recognition_price_out_of_range: "We couldn't suggest a sensible price. No snap was used.",
  recognition_in_progress: "We're still looking at this photo. Try again in a moment.",
  purchases_unconfigured: "Purchases aren't set up yet.",
  purchase_invalid: "The store didn't confirm this purchase.",
  purchase_already_used: 'This purchase was already added to another account.',
  purchase_unverified: "We couldn't reach the store. Your snaps will arrive once it answers.",
  email_unconfigured: "Email isn't set up yet. Share the receipt instead.",
  email_limit_reached: "You've sent today's limit of 500 receipts. Share the receipt instead.",
  email_failed: "The email couldn't be sent. Check the address and try again.",
};
