import { createScanFilter, OUT_OF_VIEW_MS } from './createScanFilter';

let time = 0;
const createFilter = () => createScanFilter(() => time);

it('accepts a code once while it stays in view', () => {
  const filter = createFilter();

  const results = Array.from({ length: 10 }, () => {
    time += 500;
    return filter.isNewScan('A');
  });

  expect(results.filter(Boolean)).toHaveLength(1);
});

it('accepts a code again after it has been out of view', () => {
  const filter = createFilter();
  filter.isNewScan('A');

  time += OUT_OF_VIEW_MS + 1;

  expect(filter.isNewScan('A')).toBe(true);
});

it('accepts each of two codes in view once', () => {
  expect(['A', 'B', 'A', 'B'].filter(createFilter().isNewScan)).toEqual(['A', 'B']);
});

it('treats the UPC-A and EAN-13 forms as one code', () => {
  expect(['711719814153', '0711719814153'].filter(createFilter().isNewScan)).toHaveLength(1);
});

it('ignores the last code if it is still in view when the camera restarts', () => {
  const filter = createFilter();
  filter.isNewScan('A');
  time += 60_000;

  filter.holdLastCode();

  expect(filter.isNewScan('A')).toBe(false);
});
