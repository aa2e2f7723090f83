import type { Page, Route } from '@playwright/test';

import { currentStack } from '../../dev/stack/currentStack';
import { createRecognizerClient } from '../fakes/recognizer/client';
import { setSnapsBalance } from '../support/setSnapsBalance';
import { expect, getButton, test } from './support/fixtures';
import { showJarToCamera } from './support/showJarToCamera';

const recognizer = createRecognizerClient(currentStack.urls.fakeRecognizer);

const HONEY = {
  name: 'Wildflower Honey 340 g',
  description: 'Raw honey in a glass jar.',
  category: 'Pantry',
  priceMinor: 850,
};

/** Presses `buttonName`, and holds the recognition request that follows. */
async function holdRecognition(page: Page, buttonName: string) {
  const heldRoute = new Promise<Route>((resolve) => {
    void page.route('**/recognizeProduct', resolve, { times: 1 });
  });
  await getButton(page, buttonName).click();
  const route = await heldRoute;
  return { route, photoBase64: route.request().postDataJSON().data.photoBase64 };
}

test.beforeEach(({ page }) => showJarToCamera(page));

test('snap', async ({ page, context, signIn, capture }) => {
  await signIn('demo', (seller) => setSnapsBalance(seller.uid, 2));
  await getButton(page, 'Snap').click();
  await expect(page.getByText('Camera opens in 3 s')).toBeVisible();
  await capture('ad');
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await capture('camera');

  const firstAttempt = await holdRecognition(page, 'Take photo');
  await capture('recognizing');
  await recognizer.setPhotoMode(firstAttempt.photoBase64, 'overloaded');
  await firstAttempt.route.fallback();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('failed');

  await context.setOffline(true);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('The connection dropped')).toBeVisible();
  await capture('interrupted');
  await context.setOffline(false);
  await page.getByLabel('Online').waitFor({ state: 'attached' });

  await recognizer.setPhotoSuggestion(firstAttempt.photoBase64, HONEY);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await capture('form-suggested');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Snap another')).toBeVisible();
  await capture('saved');

  await context.setOffline(true);
  await getButton(page, 'Snap another').click();
  await expect(page.getByText('Snap needs a connection')).toBeVisible();
  await capture('offline');
});

test('camera denied', async ({ page, context, signIn, capture }) => {
  // Granting one permission denies all the others.
  await context.clearPermissions();
  await context.grantPermissions(['geolocation']);
  await signIn('empty');
  await getButton(page, 'Snap').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await capture('camera-denied');
});

test('packs and history', async ({ page, context, signIn, capture }) => {
  await signIn('empty', (seller) => setSnapsBalance(seller.uid, 0));
  await getButton(page, 'Snap').click();
  await expect(page.getByText("You're out of snaps")).toBeVisible();
  await capture('no-snaps');
  await getButton(page, 'Back').click();

  await getButton(page, '0 snaps').click();
  await page.getByRole('radio', { name: /^100 snaps/ }).click();
  await capture('buy');
  await page.route('**/redeemPurchase', (route) => route.abort());
  await getButton(page, /^Buy 100 snaps/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('buy-pending');
  await page.unroute('**/redeemPurchase');
  await expect(page.getByText('100 snaps added')).toBeVisible();
  await capture('buy-done');

  await getButton(page, 'Snaps history').click();
  await expect(page.getByText('Pack bought')).toBeVisible();
  await expect(page.getByText('100 snaps added')).toBeHidden();
  await capture('history');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await expect(page.getByText('Buying snaps needs a connection.')).toBeVisible();
  await capture('buy-offline');
  await getButton(page, 'Snaps history').click();
  await capture('history-offline');
});
