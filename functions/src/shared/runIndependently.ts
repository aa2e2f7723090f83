/** Runs every task in order, also after one fails, then throws the failures together. */
export async function runIndependently(tasks: (() => Promise<unknown>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const task of tasks) {
    await task().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${tasks.length} tasks failed`);
  }
}
