import fc from 'fast-check';

import { TERMINAL_MODES } from '../fakes/terminal';
import { INTERRUPTION_POINTS } from '../functions/sales/support/interruptions';

export const PAYMENT_TIMEOUT_MS = 400;
export const PRODUCT_PRICES = [99, 250, 1349, 4999, 12_000];

const stepArbitrary = fc.record({
  action: fc.constantFrom('collect', 'double_tap', 'cancel_meanwhile', ...INTERRUPTION_POINTS),
  behavior: fc.record({
    payment: fc.constantFrom(...TERMINAL_MODES),
    // A partial reversal needs the seller's manual check, which reconciliation cannot replace.
    reversal: fc.constantFrom(...TERMINAL_MODES.filter((mode) => mode !== 'partial')),
    delayMs: fc.nat(3 * PAYMENT_TIMEOUT_MS),
  }),
  cancelDelayMs: fc.nat(PAYMENT_TIMEOUT_MS),
});

const scenarioArbitrary = fc.record({
  items: fc.array(
    fc.record({
      productIndex: fc.nat(PRODUCT_PRICES.length - 1),
      qty: fc.integer({ min: 1, max: 4 }),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  /** The first Collect payment and its Retries. */
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
  ending: fc.constantFrom('leave', 'cancel', 'pay_cash', 'refund'),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof stepArbitrary>;
export type Scenario = ValueOf<typeof scenarioArbitrary>;

/** The seed fixes the scenarios; the interleaving of their concurrent calls varies between runs. */
export function generateScenarios(seed: number, count: number): Scenario[] {
  return fc.sample(scenarioArbitrary, { seed, numRuns: count, unbiased: true });
}
