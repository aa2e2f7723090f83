import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { currentStack } from '../../../dev/stack/currentStack';
import { createVideoAdPlayer } from '../../../src/services/ads/createVideoAdPlayer';
import { createUnavailableBilling } from '../../../src/services/billing/createUnavailableBilling';
import { getPhotoBase64 } from '../../fakes/createMemoryPhotoStore';
import { createRecognizerClient } from '../../fakes/recognizer/client';
import { createShop, launchApp, press } from '../../support/acceptance';
import { fakeCamera } from '../../support/native/mocks/expoCamera';
import { fakeVideo } from '../../support/native/mocks/expoVideo';
import { setSnapsBalance } from '../../support/setSnapsBalance';

const HONEY = { name: 'Honey', description: 'In a jar.', category: 'Pantry', priceMinor: 850 };

const recognizer = createRecognizerClient(currentStack.urls.fakeRecognizer);

afterEach(() => jest.restoreAllMocks());

/** Launches with a camera whose picture is recognized as `HONEY`. The ad threshold is 3. */
async function launchWithBalance(snapsBalance, overrides = {}) {
  const shop = await createShop();
  await setSnapsBalance(shop.uid, snapsBalance);
  const uri = `file:///cache/${randomUUID()}.jpg`;
  const photoBase64 = getPhotoBase64(uri);
  fakeCamera.setPicture({ uri });
  await recognizer.setPhotoSuggestion(photoBase64, HONEY);
  const app = await launchApp(shop, overrides);
  // Shown after the first sync, by when the listener that reports the balance is running too.
  await screen.findByText('No products yet');
  return { shop, photoBase64, app };
}

async function getServerBalance(shop) {
  const [profile] = await shop.readDocuments('profiles');
  return profile.snapsBalance;
}

function createAdPlayer() {
  return createVideoAdPlayer(async () => ({ source: 'ad.mp4', durationSeconds: 60 }));
}

async function takeSnap() {
  await press('Snap');
  await press('Take photo');
}

describe('Snap', () => {
  it('saves a product with its photo in three taps', async () => {
    const { shop, app } = await launchWithBalance(10);

    await press('Snap');
    await press('Take photo');
    await press('Save');

    await waitFor(async () => {
      const [photoPath = 'missing'] = await app.services.photos.listPhotoPaths(shop.uid);
      expect(await shop.readDocuments('products')).toMatchObject([{ ...HONEY, photoPath }]);
    });
  });

  it('goes straight back to the camera on "Snap another"', async () => {
    await launchWithBalance(10);
    await takeSnap();
    await press('Save');

    await press('Snap another');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('check 7: below the threshold the ad plays first, and the snap fills the form', async () => {
    const { shop } = await launchWithBalance(2, { adPlayer: createAdPlayer() });

    await press('Snap');
    await screen.findByTestId('video');
    expect(screen.queryByTestId('camera')).toBeNull();
    act(() => fakeVideo.emit('playToEnd'));
    await press('Take photo');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Honey');
    expect(screen.getByLabelText('Selling price')).toHaveDisplayValue('8.50');
    expect(await getServerBalance(shop)).toBe(1);
  });

  it('plays no ad at the threshold', async () => {
    const { app } = await launchWithBalance(3);

    await takeSnap();

    await screen.findByText('Add Product');
    expect(app.services.adPlayer.show).not.toHaveBeenCalled();
  });

  it('opens the camera if the ad fails to play', async () => {
    await launchWithBalance(2, { adPlayer: createAdPlayer() });
    await press('Snap');
    await screen.findByTestId('video');

    await act(async () => fakeVideo.emit('statusChange', { status: 'error' }));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('check 8: a failed recognition shows an error and costs no snap', async () => {
    const { shop, photoBase64 } = await launchWithBalance(10);
    await recognizer.setPhotoMode(photoBase64, 'fail');

    await takeSnap();

    expect(await screen.findByText(/No snap was used/)).toBeVisible();
    expect(await getServerBalance(shop)).toBe(10);
  });

  it('keeps the photo when the seller adds manually after a failure', async () => {
    const { shop, app, photoBase64 } = await launchWithBalance(10);
    await recognizer.setPhotoMode(photoBase64, 'no_product');
    await takeSnap();

    await press('Add manually');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeVisible();
    expect(await app.services.photos.listPhotoPaths(shop.uid)).toHaveLength(1);
  });

  it('recovers the suggestion for the last snap when the response is lost', async () => {
    const { shop, photoBase64 } = await launchWithBalance(1);
    const sendRequest = fetch;
    let isResponseLost = false;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await sendRequest(url, options);
      if (isResponseLost || !String(url).endsWith('recognizeProduct')) return response;
      isResponseLost = true;
      throw new TypeError('fetch failed');
    });

    await takeSnap();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Honey');
    expect(isResponseLost).toBe(true);
    expect(await recognizer.listPrompts(photoBase64)).toHaveLength(1);
    expect(await getServerBalance(shop)).toBe(0);
  });

  it('check 11: a denied camera shows the explanation and "Add manually"', async () => {
    await launchWithBalance(10);
    fakeCamera.setPermission('denied');

    await press('Snap');

    expect(await screen.findByText(/needs the camera/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add manually' })).toBeVisible();
  });

  it('says "You\'re offline" without a connection', async () => {
    const { app } = await launchWithBalance(10);
    await app.setOnline(false);

    await press('Snap');

    expect(await screen.findByText("You're offline")).toBeVisible();
  });
});

describe('snaps balance', () => {
  it('offers a pack at zero without an ad, and opens the camera once it is bought', async () => {
    const { app } = await launchWithBalance(0);
    await press('Snap');

    await press(/^Buy 25 snaps/);

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    expect(app.services.adPlayer.show).not.toHaveBeenCalled();
  });

  it('says that purchases are unavailable with the production billing', async () => {
    await launchWithBalance(10, { billing: createUnavailableBilling() });

    await press('10 snaps');

    expect(await screen.findByText(/Purchases aren't available/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Buy \d/ })).toBeNull();
  });

  it('pages the history back to the first entry', async () => {
    await launchWithBalance(42);
    await press('42 snaps');
    await press('Snaps history');
    const list = await screen.findByTestId('snap-history');
    expect(screen.queryByText('Welcome gift')).toBeNull();

    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 2000 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });

    expect(await screen.findByText('Welcome gift')).toBeVisible();
  });
});
