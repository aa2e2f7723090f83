import { applyKey } from './applyKey';

it.each([
  [12, '5', 125],
  [12, '00', 1200],
  [0, '00', 0],
  [125, 'delete', 12],
  [0, 'delete', 0],
] as const)('turns %d with the key %s into %d', (amountMinor, key, expected) => {
  expect(applyKey(amountMinor, key)).toBe(expected);
});
