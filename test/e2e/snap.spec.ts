import { setSnapsBalance } from '../support/setSnapsBalance';
import { expect, test } from './support/fixtures';

test('snaps a product after an ad, and shows its photo after a reload', async ({
  page,
  signIn,
}) => {
  await signIn('empty', (seller) => setSnapsBalance(seller.uid, 2));

  await page.getByRole('button', { name: 'Snap', exact: true }).click();
  // The countdown follows the video's position, so this shows that the clip plays.
  await expect(page.getByText(/Camera opens in [12] s/)).toBeVisible();
  await page.getByRole('button', { name: 'Take photo' }).click();
  const name = await page.getByRole('textbox', { name: 'Name', exact: true }).inputValue();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: '1 snap' })).toBeVisible();
  const thumbnail = page.getByRole('button', { name }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 384);
});
