import type { PaymentTerminal, SaleDependencies } from '../../../../functions/src/sales';

export const INTERRUPTION_POINTS = ['before_send', 'after_send'] as const;
export type InterruptionPoint = (typeof INTERRUPTION_POINTS)[number];

export class InterruptionError extends Error {}

/** Returns dependencies under which a handler stops at `point`, as if its process had ended. */
export function interruptAt(
  point: InterruptionPoint,
  adapter: PaymentTerminal,
): Partial<SaleDependencies> {
  const terminal: PaymentTerminal = {
    ...adapter,
    async sendRequest(request, signal) {
      if (point === 'after_send') await adapter.sendRequest(request, signal);
      throw new InterruptionError(`interrupted at ${point}`);
    },
  };
  return { getTerminal: () => terminal };
}
