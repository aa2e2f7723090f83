import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { expect, getTab, LONG_PRODUCT_NAME, pressButtons, test } from './support/fixtures';

async function openScreen(page: Page, name: string) {
  await getTab(page, 'Profile').click();
  await pressButtons(page, name);
}

async function chooseFile(page: Page, name: string, lines: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose file');
  const buffer = Buffer.from(lines.join('\n'));
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

test('import', async ({ page, signIn, capture }) => {
  await signIn('empty', async (seller) => {
    await seller.addTaxes([{ name: 'VAT', ratePct: 20, isDefault: true }]);
    await seller.addProducts([
      { name: 'Rye Crackers', sku: 'RY-1', priceMinor: 280, stock: 4 },
      { name: 'Fig Chutney', sku: 'FG-1', priceMinor: 450, stock: 9 },
    ]);
  });
  await openScreen(page, 'Import products');
  await capture('pick');

  await chooseFile(page, 'stock.xlsx', ['PK']);
  await expect(page.getByText("Can't import this file")).toBeVisible();
  await capture('pick-refused');

  await chooseFile(page, 'spring-stock.csv', [
    'Item name,Price,SKU,Barcode,Quantity,Supplier,Tax - VAT (20%),Tax - Bottle Levy (2%)',
    'Rye Crackers,3.10,RY-1,,24,North Mill,Y,N',
    'Fig Chutney,4.50,FG-1,,9,Orchard Lane,N,N',
    `"${LONG_PRODUCT_NAME.slice(0, 110)}",999999.99,HA-1,,1,,Y,N`,
    'Elderflower Pressé,2.80,EL-1,,36,Orchard Lane,Y,Y',
    'Walnut Loaf,4.20,,,,North Mill,N,N',
    'Gift Basket,Variable,,,,,Y,N',
    'Pear Cider,3.90,PC-1,5.4E+12,18,Orchard Lane,Y,Y',
    'Loose Leaf Tea,6.00,LT-1,,2.5,,N,N',
  ]);
  await expect(page.getByText('spring-stock.csv')).toBeVisible();
  await capture('columns');
  await page.getByRole('button', { name: 'Match more columns' }).scrollIntoViewIfNeeded();
  await capture('columns-end');

  await pressButtons(page, 'Preview import');
  await expect(page.getByText('Prices are taken to include tax')).toBeVisible();
  await capture('preview');
  for (const group of ['Rejected', 'New', 'Updated']) {
    await getTab(page, group).click();
    await page.mouse.wheel(0, 2000);
    await capture(`preview-${group.toLowerCase()}`);
  }

  await pressButtons(page, /^Import \d+ products/);
  await expect(page.getByText('Import complete')).toBeVisible();
  await capture('result');
});

test('import with unknown columns', async ({ page, context, signIn, capture }) => {
  await signIn('empty');
  await openScreen(page, 'Import products');
  await chooseFile(page, 'artikel.csv', ['Artikel;Preis;Bestand', 'Vase;24;1.000', 'Krug;18;40']);
  await expect(page.getByText('artikel.csv')).toBeVisible();
  await capture('columns-unknown');

  await page.getByTestId('picker-Name').selectOption('0');
  await page.getByTestId('picker-Price').selectOption('1');
  await page.getByTestId('picker-Stock count').selectOption('2');
  await page.getByTestId('picker-Number format').scrollIntoViewIfNeeded();
  await capture('columns-number-format');

  await page.getByTestId('picker-Number format').selectOption(',');
  await pressButtons(page, 'Preview import');
  await getTab(page, 'Rejected').click();
  await capture('preview-empty-group');

  await context.setOffline(true);
  await pressButtons(page, 'Import 2 products');
  await expect(page.getByText('Import complete')).toBeVisible();
  await capture('result-offline');
});

test('import progress', { tag: '@not-small' }, async ({ page, signIn, capture }) => {
  await signIn('empty');
  await openScreen(page, 'Import products');
  const lines = Array.from({ length: 2000 }, (_item, index) => `Button ${index},0.40`);
  await chooseFile(page, 'haberdashery.csv', ['Name,Price', ...lines]);
  await pressButtons(page, 'Preview import');
  // Each upload fails after a delay, which slows the import and keeps it out of the emulator.
  await page.route(/documents:(batchGet|commit)/, async (route) => {
    await setTimeout(3_000);
    await route.abort();
  });
  await pressButtons(page, 'Import 2,000 products');
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible({ timeout: 60_000 });
  await capture('progress');

  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('the disk is full', 'QuotaExceededError');
    };
  });
  await expect(page.getByText('Import paused')).toBeVisible({ timeout: 60_000 });
  await capture('progress-paused');

  await pressButtons(page, 'Stop import');
  await capture('stop-confirmation');
  await pressButtons(page, 'Stop import');
  await expect(page.getByText('Import stopped')).toBeVisible({ timeout: 60_000 });
  await capture('result-stopped');
});

test('export', async ({ page, context, signIn, capture }) => {
  await signIn('empty', (seller) => seller.addProducts([{ name: 'Tea' }, { name: 'Jam' }]));
  await openScreen(page, 'Export');
  await expect(page.getByRole('button', { name: /^Export \d+ products/ })).toBeVisible();
  await capture('export');

  await page.getByTestId('picker-Period').selectOption('custom');
  await page.getByRole('button', { name: 'Export sales' }).scrollIntoViewIfNeeded();
  await capture('export-dates');

  await page.getByTestId('picker-Period').selectOption('lastQuarter');
  await context.setOffline(true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await capture('export-offline');
});

test('export with nothing to export', async ({ page, signIn, capture }) => {
  await signIn('empty');
  await openScreen(page, 'Export');
  await pressButtons(page, 'Export sales');
  await expect(page.getByText('No sales in this period')).toBeVisible();
  await capture('export-empty');
});

test('export with an unsynced sale', async ({ page, signIn, capture }) => {
  await signIn('empty', (seller) => seller.addProducts([{ name: 'Tea' }]));
  await page.route('**/recordCashSale', () => {});
  await getTab(page, 'Checkout').click();
  await pressButtons(page, 'Add Tea', 'Review', 'Cash', 'Exact', 'New sale');
  await openScreen(page, 'Export');
  await page.getByText("hasn't synced yet").scrollIntoViewIfNeeded();
  await capture('export-unsynced');
});
