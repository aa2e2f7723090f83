import { createStore } from 'zustand';

import { watchBulkUpload } from './watchBulkUpload';

let changes;
let setPendingCount;

beforeEach(() => {
  jest.useFakeTimers();
  changes = [];
  const store = createStore(() => ({ pendingProductIds: new Set() }));
  setPendingCount = (count) => store.setState({ pendingProductIds: new Set(Array(count).keys()) });
  watchBulkUpload(store, (isUploading) => changes.push(isUploading));
});
afterEach(() => jest.useRealTimers());

it('ignores a few edits', () => {
  setPendingCount(3);

  expect(changes).toEqual([]);
});

it('reports the steps of an import as one upload', () => {
  for (const count of [250, 0, 250, 0]) {
    setPendingCount(count);
    jest.advanceTimersByTime(1_500);
  }
  jest.runAllTimers();

  expect(changes).toEqual([true, false]);
});
