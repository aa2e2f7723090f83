import { randomUUID } from 'node:crypto';

import { buildCatalogIndex } from '@snaptill/domain';
import { createStore } from 'zustand';

import { AppError } from '../../services/AppError';
import { createRecognizer } from './createRecognizer';

const SUGGESTION = { name: 'Honey', description: '', category: '', priceMinor: 850 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server fails with each of `errorCodes` in turn, and then succeeds. */
function setUpRecognizer(...errorCodes) {
  const requests = [];
  const product = { id: 'tea', name: 'Tea', category: 'Drinks' };
  const recognizer = createRecognizer({
    api: {
      async call(_name, request) {
        const errorCode = errorCodes[requests.push(request) - 1];
        if (errorCode) throw new AppError(errorCode, 'test');
        return SUGGESTION;
      },
    },
    catalog: createStore(() => ({ index: buildCatalogIndex([product]) })),
    connection: createStore(() => ({ assertOnline() {} })),
    services: { device: { createId: randomUUID }, photos: { readPhotoBase64: async () => 'jpeg' } },
  });

  async function recognize() {
    const outcome = recognizer.recognizePhoto('photo.jpg').catch((error) => error.code);
    await jest.runAllTimersAsync();
    return outcome;
  }
  const countRequestIds = () => new Set(requests.map(({ requestId }) => requestId)).size;
  return { recognize, requests, countRequestIds };
}

it("sends the photo and the seller's categories", async () => {
  const { recognize, requests } = setUpRecognizer();

  await recognize();

  expect(requests).toMatchObject([{ photoBase64: 'jpeg', categories: ['Drinks'] }]);
});

it('retries a lost response with the same requestId', async () => {
  const { recognize, countRequestIds } = setUpRecognizer('offline', 'recognition_in_progress');

  expect(await recognize()).toEqual(SUGGESTION);
  expect(countRequestIds()).toBe(1);
});

it('keeps the requestId for the seller’s retry after its own have failed', async () => {
  const { recognize, countRequestIds } = setUpRecognizer('offline', 'offline', 'offline');

  expect([await recognize(), await recognize()]).toEqual(['offline', SUGGESTION]);
  expect(countRequestIds()).toBe(1);
});

it('takes a new requestId after a refunded failure', async () => {
  const { recognize, countRequestIds } = setUpRecognizer('recognition_failed');

  expect([await recognize(), await recognize()]).toEqual(['recognition_failed', SUGGESTION]);
  expect(countRequestIds()).toBe(2);
});
