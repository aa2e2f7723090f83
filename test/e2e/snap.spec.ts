import { setSnapsBalance } from '../support/setSnapsBalance';
import { expect, getButton, test } from './support/fixtures';

const HAVE_ENOUGH_DATA = 4;

test('snaps a product after an ad, and shows its photo after a reload', async ({
  page,
  signIn,
}) => {
  await signIn('empty', (seller) => setSnapsBalance(seller.uid, 2));
  await expect(page.getByText('No products yet')).toBeVisible();

  await getButton(page, 'Snap').click();
  // The countdown follows the video's position, so this shows that the clip plays.
  await expect(page.getByText(/Camera opens in [1-3] s/)).toBeVisible();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  // In a browser, expo-camera reports ready before it has the frame that a photo needs.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await getButton(page, 'Take photo').click();
  const name = await page.getByRole('textbox', { name: 'Name', exact: true }).inputValue();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await page.reload();
  await expect(getButton(page, '1 snap')).toBeVisible();
  const thumbnail = page.getByRole('button', { name }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 384);
});
