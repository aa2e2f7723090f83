import { buildDemoCatalog } from '../../dev/demoShop/buildDemoCatalog';
import { getAdminFirestore } from '../support/emulator';
import { seedProducts } from '../support/seedCatalog';
import { expect, test } from './support/fixtures';
import { signInThroughPage } from './support/signInThroughPage';

test('the session survives a reload', async ({ page }) => {
  const uid = await signInThroughPage(page);

  await page.reload();
  // Only a user who is still signed in can receive a product that the device has never stored.
  await seedProducts(getAdminFirestore(), buildDemoCatalog(uid, Date.now()).products);

  await expect(page.getByText('Avocado')).toBeVisible();
});
