import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { buildSaleSummary } from '@snaptill/domain';

import { buildLine } from '../../dev/demoShop/planDemoSales';
import { recordSale } from '../../dev/demoShop/recordSale';
import type { Seller } from '../e2e/support/createSeller';
import { REJECTED_DOMAIN } from '../fakes/smtp/client';
import { getAdminFirestore } from '../support/emulator';
import { seedCardSale } from '../support/seedCardSale';
import { expect, getTab, test } from './support/fixtures';

const NOT_SMALL = { tag: '@not-small' };
const FIRESTORE_LISTEN_URL = '**/Listen/channel*';

/** Unlike `pressButtons`, this takes the first match, which in a list is the newest sale. */
function pressFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 280);
  await page.mouse.wheel(0, distance);
}

/** Leaves every request to `url` unanswered until the returned function is called. */
async function delayRequests(page: Page, url: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

/** Records a sale of the last three products, which in the small project include the longest. */
function recordThreeLineSale(seller: Seller, paymentMethod: 'card' | 'cash') {
  const lines = seller.products
    .slice(-3)
    .map((product, index) => buildLine(product, 3 - index, seller.taxes));
  return recordSale(seller.uid, { time: Date.now(), paymentMethod, lines });
}

async function openReceipt(page: Page, receiptNumber: number | undefined) {
  await getTab(page, 'Sales').click();
  await pressFirstButton(page, new RegExp(`#${receiptNumber}$`));
  await waitForText(page, `Receipt #${receiptNumber}`);
}

test('list and report', async ({ page, signIn, capture }) => {
  await signIn('demo');
  await getTab(page, 'Sales').click();
  await waitForText(page, 'Takings');
  await capture('today');
  await pressFirstButton(page, '30 days');
  await capture('30-days');
  await scrollDown(page, 900);
  await capture('list');
  await scrollDown(page, -900);
  await pressFirstButton(page, '7 days');
  await pressFirstButton(page, 'Open the sales report');
  await capture('report');
  await scrollDown(page, 620);
  await capture('report-breakdown');
});

test('empty, then two currencies', async ({ page, signIn, capture }) => {
  const seller = await signIn('empty');
  await getTab(page, 'Sales').click();
  await waitForText(page, 'No sales yet');
  await capture('empty');

  await seedCardSale(seller, 'declined', { status: 'declined', declineReason: 'card_refused' });
  await waitForText(page, 'No sales in this period');
  await capture('no-takings');
  await pressFirstButton(page, 'Open the sales report');
  await capture('report-empty');
  await pressFirstButton(page, 'Back');

  const lines = [{ nameSnapshot: 'Postcard', unitPriceMinor: 250, qty: 2, taxSnapshot: [] }];
  const sale = await recordSale(seller.uid, { time: Date.now(), paymentMethod: 'cash', lines });
  const poundSale = { ...sale, id: randomUUID(), currency: 'GBP', receiptNumber: 2 };
  await getAdminFirestore().doc(`transactions/${poundSale.id}`).set(poundSale);
  await getAdminFirestore().collection('salesSummaries').add(buildSaleSummary(poundSale));
  await waitForText(page, 'Takings in GBP');
  await capture('two-currencies');
});

test('loading, offline and error', NOT_SMALL, async ({ page, context, signIn, capture }) => {
  const seller = await signIn('demo');
  await getTab(page, 'Sales').click();
  await waitForText(page, 'Takings');
  const release = await delayRequests(page, FIRESTORE_LISTEN_URL);
  await scrollDown(page, 5_000);
  await capture('loading-more');
  await page.reload();
  await getTab(page, 'Sales').click();
  await capture('loading');
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await capture('offline-not-loaded');

  await context.setOffline(false);
  release();
  await page.reload();
  await getTab(page, 'Sales').click();
  await waitForText(page, 'Takings');
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await capture('offline');
  await pressFirstButton(page, /, Paid, /);
  await pressFirstButton(page, 'Refund');
  await capture('refund-offline');

  await context.setOffline(false);
  const malformedSale = { ownerId: seller.uid, createdAt: Date.now() };
  await getAdminFirestore().collection('transactions').add(malformedSale);
  await page.reload();
  await getTab(page, 'Sales').click();
  await waitForText(page, "Couldn't load this");
  await capture('error');
});

test('needs attention', async ({ page, signIn, capture }) => {
  await page.route('**/reconcileAccount', (route) => route.fulfill({ json: { result: {} } }));
  const seller = await signIn('demo');
  await getTab(page, 'Sales').click();
  await seedCardSale(seller, 'declined', { status: 'declined', declineReason: 'card_refused' });
  await pressFirstButton(page, /Gift hamper.*Declined/);
  await capture('receipt-declined');
  await pressFirstButton(page, 'Back');

  await seedCardSale(seller, 'not_reversed', { status: 'cancelled', notice: 'reversal_failed' });
  await waitForText(page, 'Refund this card on the terminal');
  await capture('notice');
  await pressFirstButton(page, 'View sale');
  await capture('receipt-cancelled');
  await pressFirstButton(page, 'Back');

  await seedCardSale(seller, 'open', { status: 'awaiting_payment' });
  await pressFirstButton(page, /^Waiting for card/);
  await capture('receipt-awaiting');
  await pressFirstButton(page, 'Back');

  const unknownOutcome = { declineReason: 'no_response', notice: 'needs_manual_check' } as const;
  await seedCardSale(seller, 'open', { status: 'declined', ...unknownOutcome });
  await pressFirstButton(page, 'OK');
  await scrollDown(page, -2_000);
  await capture('needs-attention');
  await pressFirstButton(page, 'Record result');
  await capture('record-result');
});

test('new sale', async ({ page, context, signIn, capture }) => {
  await signIn('demo');
  async function reviewOrder() {
    await getTab(page, 'Checkout').click();
    await pressFirstButton(page, /^Add (?!products)/);
    await pressFirstButton(page, /^Review/);
  }

  await reviewOrder();
  await pressFirstButton(page, 'Collect payment');
  await waitForText(page, 'Paid by card');
  await capture('receipt-card');
  await pressFirstButton(page, 'New sale');

  await context.setOffline(true);
  await reviewOrder();
  await pressFirstButton(page, 'Cash');
  await pressFirstButton(page, /^€[\d,]+\.00/);
  await page.getByRole('button', { name: 'Complete sale' }).click();
  await waitForText(page, 'Saved on this phone');
  await capture('receipt-cash-offline');
  await pressFirstButton(page, 'Email receipt');
  await capture('email-offline');
  await pressFirstButton(page, 'Close');
  await pressFirstButton(page, 'New sale');
  await getTab(page, 'Sales').click();
  await capture('unsynced');
});

test('email and share', async ({ page, signIn, capture }) => {
  const sale = await recordThreeLineSale(await signIn('demo'), 'card');
  await openReceipt(page, sale.receiptNumber);
  await capture('receipt');
  await pressFirstButton(page, 'Email receipt');
  const field = page.getByLabel("Customer's email");
  await field.fill('sam@');
  await pressFirstButton(page, 'Send receipt');
  await capture('email-invalid');

  await field.fill(`sam@${REJECTED_DOMAIN}`);
  const release = await delayRequests(page, '**/emailReceipt');
  await pressFirstButton(page, 'Send receipt');
  await capture('email-sending');
  release();
  await waitForText(page, "The email couldn't be sent");
  await capture('email-failed');

  await field.fill('sam@example.com');
  await pressFirstButton(page, 'Send receipt');
  await waitForText(page, 'Receipt sent');
  await capture('email-sent');
  await pressFirstButton(page, 'Done');

  const popup = page.waitForEvent('popup');
  await pressFirstButton(page, 'Share');
  await capture('shared-document', await popup);
});

test('refund', async ({ page, signIn, capture, terminal }) => {
  const seller = await signIn('demo');
  const sale = await recordThreeLineSale(seller, 'card');
  async function confirmRefund() {
    await pressFirstButton(page, /^Refund €/);
    await pressFirstButton(page, 'Confirm refund');
  }

  await openReceipt(page, sale.receiptNumber);
  await pressFirstButton(page, 'Refund');
  await capture('refund-whole');
  await pressFirstButton(page, 'Choose items');
  await pressFirstButton(page, /^Increase/);
  await pressFirstButton(page, /^Quantity of/);
  await capture('refund-quantity');
  await pressFirstButton(page, 'Cancel');
  await page.getByRole('switch', { name: 'Return to stock' }).click();
  await capture('refund-items');

  await terminal.setBehavior(seller.terminalId, { reversal: 'manual' });
  await pressFirstButton(page, /^Refund €/);
  await capture('refund-confirm');
  await pressFirstButton(page, 'Confirm refund');
  await expect.poll(() => terminal.listOperations(seller.terminalId)).toHaveLength(1);
  await capture('refund-waiting');
  await terminal.pressButton(seller.terminalId, 'decline');
  await waitForText(page, 'Refund failed');
  await capture('refund-failed');

  await pressFirstButton(page, 'Try again');
  await page.route('**/refundSale', (route) => route.abort());
  await confirmRefund();
  await waitForText(page, 'Connection lost');
  await capture('refund-interrupted');
  await page.unroute('**/refundSale');
  await terminal.setBehavior(seller.terminalId, { reversal: 'approve' });
  // A failed call makes the app reconnect, and it refuses to send while that lasts.
  await expect(async () => {
    await pressFirstButton(page, 'Try again');
    await expect(page.getByText('Connection lost')).toBeHidden({ timeout: 1_000 });
  }).toPass();
  await waitForText(page, 'Returned to stock');
  await capture('refund-done');
  await pressFirstButton(page, 'Done');
  await capture('receipt-partly-refunded');
  await scrollDown(page, 2_000);
  await capture('receipt-refunds');

  // Without a reference the server cannot reverse the charge, so the refund stays pending.
  await getAdminFirestore().doc(`transactions/${sale.id}`).update({ paymentRef: '' });
  await pressFirstButton(page, 'Refund');
  await confirmRefund();
  await waitForText(page, 'Refund on the terminal');
  await capture('refund-unknown');
});
