import type { Page } from '@playwright/test';

import { expirePayment } from '../support/checkout/expirePayment';
import {
  expect,
  getButton,
  getTab,
  LONG_PRODUCT_NAME,
  pressButtons,
  test,
} from './support/fixtures';
import { showJarToCamera } from './support/showJarToCamera';

const CART_PRODUCT_NAMES = ['Baguette', 'Blueberry muffin', 'Blueberry muffin', 'Butter croissant'];

async function fillCart(page: Page, isSmall: boolean) {
  await getTab(page, 'Checkout').click();
  const names = isSmall ? [LONG_PRODUCT_NAME, ...CART_PRODUCT_NAMES] : CART_PRODUCT_NAMES;
  for (const name of names) await pressButtons(page, `Add ${name}`);
}

async function startCardPayment(page: Page) {
  await pressButtons(page, 'Collect payment');
  await expect(page.getByText('Waiting for card')).toBeVisible();
}

/** Replaces the browser's barcode reader with one that sees `globalThis.codeInView`. */
function installBarcodeDetector(page: Page) {
  return page.addInitScript(`
    globalThis.BarcodeDetector = class {
      async detect() {
        const boundingBox = { x: 0, y: 0, width: 1, height: 1 };
        const rawValue = globalThis.codeInView;
        return rawValue ? [{ format: 'ean_13', rawValue, boundingBox }] : [];
      }
    };`);
}

function showBarcode(page: Page, code: string) {
  return page.evaluate((codeInView) => void Object.assign(globalThis, { codeInView }), code);
}

test('cart', async ({ page, signIn, capture, isSmall }) => {
  await signIn('demo');
  await getTab(page, 'Checkout').click();
  await expect(page.getByRole('button', { name: 'Add Baguette' })).toBeVisible();
  await capture('cart-empty');
  await fillCart(page, isSmall);
  await capture('cart');
  await pressButtons(page, /^Quantity of Baguette/);
  await page.getByLabel('Quantity', { exact: true }).fill('12000');
  await pressButtons(page, 'Save');
  await capture('quantity-invalid');
  await pressButtons(page, 'Remove from cart');
  await page.getByText('Total', { exact: true }).scrollIntoViewIfNeeded();
  await capture('cart-undo');

  await pressButtons(page, 'Custom amount');
  await pressButtons(page, 'Add to cart');
  await capture('custom-amount-zero');
  await pressButtons(page, ...(isSmall ? '99999999' : '450'));
  await page.getByLabel('Note').fill('Gift wrapping');
  await capture('custom-amount');
  await pressButtons(page, 'Add to cart');
  await capture('cart-custom-amount');
});

test('picker', async ({ page, signIn, capture, isSmall }) => {
  await signIn('demo');
  await fillCart(page, isSmall);
  await pressButtons(page, 'All products');
  await capture('picker');
  await pressButtons(page, 'Drinks');
  await capture('picker-category');
  const searchField = page.getByLabel('Name, SKU or barcode', { exact: true });
  await searchField.fill('beans');
  await capture('picker-no-results');
  await searchField.fill('4006381333931');
  await searchField.press('Enter');
  await pressButtons(page, 'All');
  await capture('picker-unknown-code');
});

test('new account', async ({ page, signIn, capture }) => {
  await signIn('empty');
  await getTab(page, 'Checkout').click();
  await expect(page.getByRole('button', { name: 'Charge an amount' })).toBeVisible();
  await capture('no-products');
  await pressButtons(page, 'Search products');
  await expect(page.getByLabel('Name, SKU or barcode', { exact: true })).toBeFocused();
  await capture('picker-no-products');
  await pressButtons(page, 'Close');
  await pressButtons(page, 'Charge an amount');
  await pressButtons(page, '8', '00', 'Add to cart', 'Review');
  await capture('review-no-terminal');
});

test('free sale', { tag: '@not-small' }, async ({ page, signIn, capture }) => {
  await signIn('empty', (seller) => seller.addProducts([{ name: 'Sample', priceMinor: 0 }]));
  await getTab(page, 'Checkout').click();
  await pressButtons(page, 'Add Sample', 'Review');
  await capture('review-zero-total');
});

test('scanner', async ({ page, signIn, capture }) => {
  await showJarToCamera(page);
  await installBarcodeDetector(page);
  const { products } = await signIn('demo');
  await getTab(page, 'Checkout').click();
  await getButton(page, 'Add Baguette').waitFor();
  await pressButtons(page, 'Scan barcodes');
  await capture('scan');
  await showBarcode(page, products.find((product) => product.barcode)!.barcode!);
  await expect(page.getByText('Move it away and back')).toBeVisible();
  await capture('scan-added');
  await showBarcode(page, '4006381333931');
  await expect(page.getByText('No product has this code')).toBeVisible();
  await capture('scan-unknown-code');
});

test('camera denied', async ({ page, signIn, capture }) => {
  await page.addInitScript(`navigator.permissions.query = async () => ({ state: 'denied' });`);
  await signIn('empty');
  await getTab(page, 'Checkout').click();
  await pressButtons(page, 'Scan barcodes');
  await capture('scan-denied');
});

test('card payment', async ({ page, signIn, capture, terminal, isSmall }) => {
  const { terminalId } = await signIn('demo');
  const answerTerminal = (button: 'approve' | 'decline') =>
    expect(() => terminal.pressButton(terminalId, button)).toPass();
  await terminal.setBehavior(terminalId, { payment: 'manual' });
  await fillCart(page, isSmall);
  await pressButtons(page, 'Review');
  await expect(getButton(page, 'Collect payment')).toBeEnabled();
  await capture('review');
  await startCardPayment(page);
  await capture('waiting');
  await pressButtons(page, 'Cancel');
  await capture('confirm-cancel');
  await pressButtons(page, 'Keep waiting');
  await answerTerminal('decline');
  await expect(page.getByRole('heading', { name: 'Declined' })).toBeVisible();
  await capture('declined');
  await pressButtons(page, 'Retry');
  await answerTerminal('approve');
  await page.getByRole('heading', { name: 'Approved' }).waitFor();
  await capture('approved');
  await getButton(page, 'New sale').waitFor();
});

test('lost connection', async ({ page, context, signIn, capture, terminal, isSmall }) => {
  const { terminalId } = await signIn('demo');
  await terminal.setBehavior(terminalId, { payment: 'manual' });
  await fillCart(page, isSmall);
  await pressButtons(page, 'Review');
  await startCardPayment(page);
  await expect
    .poll(() => terminal.listOperations(terminalId))
    .toContainEqual(expect.objectContaining({ status: 'pending' }));
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture('waiting-offline');
  await pressButtons(page, 'Cancel', 'Cancel payment');
  await capture('cancel-queued');
  await page.getByText("The cancellation isn't confirmed yet").waitFor({ state: 'hidden' });
  await capture('review-offline');
  await terminal.pressButton(terminalId, 'approve');
  await context.setOffline(false);
  await expect(page.getByText('A cancelled card payment went through')).toBeVisible();
  await capture('paid-after-cancel');
});

test('unknown outcome', async ({ page, signIn, capture, terminal, isSmall }) => {
  const seller = await signIn('demo');
  await terminal.setBehavior(seller.terminalId, { payment: 'silent' });
  await fillCart(page, isSmall);
  await pressButtons(page, 'Review');
  await startCardPayment(page);
  await expirePayment(seller.uid);
  await expect(page.getByText('Terminal did not respond')).toBeVisible();
  await capture('no-response');
  // An unanswered call holds each of the next two states on screen.
  await page.route(/\/(collect|cancel)Payment$/, () => {});
  await pressButtons(page, 'Retry');
  await capture('checking');
  await pressButtons(page, 'Cancel', 'Cancel payment');
  await capture('cancelling');
  await terminal.setBehavior(seller.terminalId, { payment: 'approve' });
});

test('cash', async ({ page, signIn, capture, isSmall }) => {
  await signIn('demo');
  await fillCart(page, isSmall);
  await pressButtons(page, 'Review', 'Cash');
  await capture('cash');
  await pressButtons(page, '5', '00');
  await capture('cash-short');
  await page.getByRole('button', { name: /^€/ }).last().click();
  await capture('cash-change');
});
