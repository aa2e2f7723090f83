import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  condition: () => unknown,
  { timeoutMs = 45_000 } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`false after ${timeoutMs} ms: ${String(condition)}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
