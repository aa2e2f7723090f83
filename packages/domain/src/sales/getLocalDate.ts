/** Returns the YYYY-MM-DD date at `time` on a clock that is `utcOffsetMinutes` ahead of UTC. */
export function getLocalDate(time: number, utcOffsetMinutes: number): string {
  return new Date(time + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}
