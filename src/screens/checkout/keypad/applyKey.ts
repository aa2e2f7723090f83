export const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', 'delete'],
] as const;

export type KeypadKey = (typeof KEY_ROWS)[number][number];

/** Digits enter from the right, as on a till: 1, 2, 5, 0 is 1250 minor units. */
export function applyKey(amountMinor: number, key: KeypadKey): number {
  return key === 'delete' ? Math.floor(amountMinor / 10) : Number(`${amountMinor}${key}`);
}
