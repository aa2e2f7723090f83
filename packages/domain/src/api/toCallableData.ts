/** Drops undefined fields. The callable protocol sends them as null, which optional fields reject. */
export function toCallableData(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}
