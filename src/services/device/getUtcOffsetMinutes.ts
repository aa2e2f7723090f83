/** Returns how far the device's clock is ahead of UTC at `time`: -360 for UTC−6. */
export function getUtcOffsetMinutes(time: number): number {
  // Subtracts from 0, because negating an offset of 0 gives -0.
  return 0 - new Date(time).getTimezoneOffset();
}
