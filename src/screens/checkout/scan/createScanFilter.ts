import { normalizeBarcode } from '@snaptill/domain';

/** Longer than the camera's pauses between reports of a code that stays in view. */
export const OUT_OF_VIEW_MS = 1_500;

export interface ScanFilter {
  /** Records a frame with `code`, and returns true if the code has just come into view. */
  isNewScan(code: string): boolean;
  /** Treats the last code as still in view, because a restarted camera saw no frames meanwhile. */
  holdLastCode(): void;
}

export function createScanFilter(getTime: () => number): ScanFilter {
  const seenTimesByCode = new Map<string, number>();
  let lastCode: string | undefined;

  return {
    isNewScan(code) {
      lastCode = normalizeBarcode(code);
      const seenAt = seenTimesByCode.get(lastCode) ?? -Infinity;
      seenTimesByCode.set(lastCode, getTime());
      return getTime() - seenAt > OUT_OF_VIEW_MS;
    },
    holdLastCode() {
      if (lastCode !== undefined) seenTimesByCode.set(lastCode, getTime());
    },
  };
}
