import { createAdPlayback } from './createAdPlayback';

const AD = { source: 'ad.mp4', durationSeconds: 20 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPlayback(loadAd) {
  const store = createAdPlayback(loadAd);
  const onEnd = jest.fn();
  void store.getState().play().then(onEnd);
  await jest.advanceTimersByTimeAsync(0);
  return { ...store.getState(), store, onEnd };
}

it.each([
  ['there is no ad', async () => undefined],
  ['loading fails', () => Promise.reject(new Error('test'))],
])('resolves at once if %s', async (_name, loadAd) => {
  const { onEnd } = await startPlayback(loadAd);

  expect(onEnd).toHaveBeenCalled();
});

it.each([
  ['loading never ends', () => new Promise(() => {})],
  ['the video never starts', async () => AD],
])('resolves within 5 s if %s', async (_name, loadAd) => {
  const { onEnd } = await startPlayback(loadAd);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(onEnd).toHaveBeenCalled();
});

it('resolves within 5 s if the player keeps reporting one position', async () => {
  const { reportPosition, onEnd } = await startPlayback(async () => AD);

  for (let second = 0; second < 5; second++) {
    reportPosition(3);
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(onEnd).toHaveBeenCalled();
});

it('stays pending while the video advances', async () => {
  const { reportPosition, onEnd } = await startPlayback(async () => AD);

  for (let second = 1; second < 20; second++) {
    reportPosition(second);
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(onEnd).not.toHaveBeenCalled();
});

it('reports only the first outcome', async () => {
  const tracker = { trackOutcome: jest.fn() };
  const { end } = await startPlayback(async () => ({ ...AD, tracker }));

  end('completed');
  end('closed');

  expect(tracker.trackOutcome.mock.calls).toEqual([['completed']]);
});

it('drops an ad that loads after playback was closed', async () => {
  const { end, store } = await startPlayback(
    () => new Promise((resolve) => setTimeout(resolve, 1_000, AD)),
  );

  end('closed');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(store.getState().ad).toBeUndefined();
});
