import type { PurchaseVerifier } from '../../functions/src/purchases/PurchaseVerifier';

/** The billing stand-in returns tokens with this prefix. */
const DEV_TOKEN_PREFIX = 'dev-';

/** Confirms the billing stand-in's tokens, and passes every other token to `verifier`. */
export function acceptDevTokens(verifier: PurchaseVerifier): PurchaseVerifier {
  return {
    ...verifier,
    verifyPurchase: async (receipt) =>
      receipt.token.startsWith(DEV_TOKEN_PREFIX)
        ? { quantity: 1 }
        : verifier.verifyPurchase(receipt),
  };
}
