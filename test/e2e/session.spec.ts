import { expect, test } from './support/fixtures';
import { signInThroughPage } from './support/signInThroughPage';

test('the session survives a reload', async ({ page }) => {
  await signInThroughPage(page);

  await page.reload();

  // The header shows Online only after Firestore has accepted the restored user's token.
  await expect(page.getByText('Online', { exact: true })).toBeVisible();
  await expect(page.getByText('No products yet')).toBeVisible();
});
