/**
 * Returns the scroll offset nearest to `offset` that shows the content from `top` to `bottom`.
 * Content that is taller than `viewportHeight` fills the viewport.
 */
export function getRevealingOffset(
  { top, bottom }: { top: number; bottom: number },
  offset: number,
  viewportHeight: number,
): number {
  const alignedOffsets = [top, bottom - viewportHeight];
  return Math.min(Math.max(offset, Math.min(...alignedOffsets)), Math.max(...alignedOffsets));
}
