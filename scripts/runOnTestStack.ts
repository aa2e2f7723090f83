import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs each command in order, also after one fails. Resolves to whether all of them passed. */
async function runCommands(commands: string[][], signal?: AbortSignal): Promise<boolean> {
  const exitCodes: unknown[] = [];
  for (const [program = '', ...args] of commands) {
    const [exitCode] = await once(spawn(program, args, { stdio: 'inherit', signal }), 'exit');
    exitCodes.push(exitCode);
  }
  return exitCodes.every((exitCode) => exitCode === 0);
}

/**
 * Runs `commands` against a new, empty test stack, and resolves to whether all of them passed.
 * If `SNAPTILL_STACK` is set, uses that stack instead, which must be running.
 */
export async function runOnTestStack(
  commands: string[][],
  { needsPreview }: { needsPreview: boolean },
): Promise<boolean> {
  const isStackRunning = process.env.SNAPTILL_STACK !== undefined;
  // The stack's modules read this variable as they load.
  process.env.SNAPTILL_STACK ??= 'test';
  const { runStack } = await import('../dev/stack/runStack');
  const { startPreviewBuild } = await import('../dev/stack/startPreviewBuild');
  if (isStackRunning) return runCommands(commands);

  let hasPassed = false;
  await runStack({ startApp: needsPreview ? startPreviewBuild : undefined }, async ({ signal }) => {
    hasPassed = await runCommands(commands, signal);
  });
  return hasPassed && !process.exitCode;
}
