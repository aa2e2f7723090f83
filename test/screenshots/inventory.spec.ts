import type { Page } from '@playwright/test';

import { getAdminFirestore } from '../support/emulator';
import { deleteServerProducts } from '../sync/support/devices';
import { expect, getButton, test } from './support/fixtures';
import { showJarToCamera } from './support/showJarToCamera';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function openFirstProduct(page: Page, query = '') {
  await getField(page, 'Search name, SKU or barcode').fill(query);
  await page
    .getByRole('button', { name: new RegExp(`${query}.*, €`, 'i') })
    .first()
    .click();
}

test('empty account', async ({ page, signIn, capture }) => {
  const seller = await signIn('empty');
  await expect(page.getByText('No products yet')).toBeVisible();
  await capture('empty');

  await getButton(page, 'Add manually').click();
  await capture('form-new');
  await getField(page, 'Stock').fill('2.5');
  await getButton(page, 'Save').click();
  await capture('form-errors');
  await getField(page, 'Name').fill('Tap water');
  await getField(page, 'Selling price').fill('0');
  await getField(page, 'Stock').fill('');
  await page.getByTestId('picker-Category').selectOption({ label: 'New category…' });
  await capture('form-zero-price');
  await getButton(page, 'Back').click();
  await capture('form-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('No tax applies')).toBeVisible();
  await capture('detail-no-taxes');

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete product').click();
  await capture('form-delete');
  await getButton(page, 'Delete').click();
  await seller.addTaxes([{}]);
  await expect(page.getByText('Product deleted')).toBeHidden();
  await getButton(page, 'Pair a card terminal').scrollIntoViewIfNeeded();
  await capture('checklist');
});

test('list', async ({ page, signIn, capture }) => {
  await signIn('demo');
  await expect(page.getByText('Baguette')).toBeAttached();
  await capture('list');
  await getButton(page, /^Low:/).click();
  await capture('list-low');
  await getButton(page, /^Out:/).click();
  await capture('list-out');
  await getButton(page, /^Products:/).click();
  await getField(page, 'Search name, SKU or barcode').fill('zucchini');
  await capture('no-results');
  await openFirstProduct(page, 'Baguette');
  await capture('detail-check-stock');
});

test('product', async ({ page, context, signIn, capture, isSmall }) => {
  const seller = await signIn('demo');
  await openFirstProduct(page, isSmall ? 'Anniversary' : 'Lemonade');
  await capture('detail');
  await page.getByRole('heading', { name: 'Details' }).evaluate((node) => node.scrollIntoView());
  await capture('detail-scrolled');

  await getButton(page, 'Edit').click();
  await capture('form-edit');
  const sku = await getField(page, 'SKU').inputValue();
  await getField(page, 'SKU').fill(seller.products.find((other) => other.sku !== sku)!.sku!);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Another product already has this SKU.').first()).toBeVisible();
  await capture('form-duplicate-sku');
  await getField(page, 'SKU').fill(sku);
  await expect(page.getByText('Another product already has this SKU.')).toHaveCount(0);
  await getButton(page, 'Delete product').scrollIntoViewIfNeeded();
  await capture('form-scrolled');

  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Sugar Tax' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Exempt from: Sugar Tax')).toBeVisible();
  await capture('detail-exempt-pending');
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await getField(page, 'Search name, SKU or barcode').fill(isSmall ? '' : 'le');
  await expect(getButton(page, /Waiting to sync$/)).toBeVisible();
  await capture('list-pending');
});

test('barcode scanner', async ({ page, signIn, capture }) => {
  await showJarToCamera(page);
  await signIn('empty');
  await getButton(page, 'Add manually').click();
  await getButton(page, 'Scan barcode').click();
  await expect(page.getByText('Point the camera at a barcode')).toBeVisible();
  await capture('form-scanner');
});

test('deleted on another device', { tag: '@not-small' }, async ({ page, signIn, capture }) => {
  const seller = await signIn('empty', (seller) => seller.addProducts([{ name: 'Scone' }]));
  await openFirstProduct(page);
  const { id, ownerId } = seller.products[0]!;
  await getAdminFirestore()
    .doc(`products/${id}`)
    .set({ id, ownerId, isDeleted: true, updatedAt: Date.now(), syncedAt: new Date() });
  await expect(page.getByText('deleted on another device')).toBeVisible();
  await capture('detail-deleted');
});

test('first sync', { tag: '@not-small' }, async ({ page, context, signIn, capture }) => {
  const products = Array.from({ length: 100 }, (_, index) => ({ name: `Seed packet ${index}` }));
  const isProductQuery = (postData: string | null) => postData?.includes('%22products%22');
  let allowedQueryCount = 0;
  await context.route('**/Listen/channel*', (route) => {
    // A request that is never answered holds the download where it is.
    if (!isProductQuery(route.request().postData()) || allowedQueryCount-- > 0) route.fallback();
  });

  const { uid } = await signIn('empty', (seller) => seller.addProducts(products));
  await expect(page.getByText('Getting your products')).toBeVisible();
  await capture('first-sync-loading');
  await context.setOffline(true);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('first-sync-offline');

  allowedQueryCount = 1;
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText(/ of 100/)).toBeVisible();
  await capture('first-sync-progress');
  await context.setOffline(true);
  await expect(page.getByText("Couldn't get all your products")).toBeVisible();
  await capture('first-sync-interrupted');
  await deleteServerProducts(uid);
});
