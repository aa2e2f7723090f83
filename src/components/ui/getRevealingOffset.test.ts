import { getRevealingOffset } from './getRevealingOffset';

const VIEWPORT_HEIGHT = 300;
const field = { top: 400, bottom: 500 };

it('keeps the offset when the field is visible', () => {
  expect(getRevealingOffset(field, 250, VIEWPORT_HEIGHT)).toBe(250);
});

it('aligns a field below the viewport with its bottom edge', () => {
  expect(getRevealingOffset(field, 0, VIEWPORT_HEIGHT)).toBe(200);
});

it('aligns a field above the viewport with its top edge', () => {
  expect(getRevealingOffset(field, 450, VIEWPORT_HEIGHT)).toBe(400);
});

it('keeps the offset inside a field that is taller than the viewport', () => {
  expect(getRevealingOffset({ top: 400, bottom: 900 }, 520, VIEWPORT_HEIGHT)).toBe(520);
});
