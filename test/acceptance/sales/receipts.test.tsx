import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { currentStack } from '../../../dev/stack/currentStack';
import { createInboxClient, REJECTED_DOMAIN } from '../../fakes/smtp/client';
import {
  answerConfirmation,
  createShop,
  fakeTerminal,
  fill,
  launchApp,
  openTab,
  press,
} from '../../support/acceptance';
import { seedCardSale } from '../../support/seedCardSale';
import {
  BREAD,
  COFFEE,
  dropResponses,
  openFirstReceipt,
  openSales,
  sellByCard,
  sellForCash,
} from './salesSetUp';

const inbox = createInboxClient(currentStack.urls.fakeInbox);

async function sendEmail(address) {
  await fill("Customer's email", address);
  await press('Send receipt');
}

async function confirmRefund(amount) {
  await press(`Refund ${amount}`);
  await answerConfirmation('Confirm refund');
}

describe('receipt', () => {
  it('shows an offline cash sale at once, and its number once it syncs', async () => {
    const shop = await createShop();
    await shop.addProduct({ name: 'Coffee', priceMinor: 1200 });
    const app = await launchApp(shop);
    await screen.findByText('Coffee');
    await app.setOnline(false);
    await openTab('Checkout');
    await press(/^Add Coffee/);
    await press(/^Review/);
    await press('Cash');
    await press('$20.00');
    await press('Complete sale');

    await screen.findByText(/Saved on this phone/);
    expect(screen.getByLabelText('Change due $8.00')).toBeVisible();
    await app.setOnline(true);

    expect(await screen.findByText('Receipt #1')).toBeVisible();
  });

  it('keeps its values and time after the price, tax and currency change', async () => {
    const shop = await createShop();
    const tax = await shop.addTax();
    const product = await shop.addProduct({ taxIds: [tax.id] });
    const taxSnapshot = [{ taxId: tax.id, name: tax.name, ratePct: tax.ratePct }];
    await sellForCash(shop, [{ ...COFFEE, productId: product.id, taxSnapshot }], {
      paidAt: Date.parse('2026-03-03T01:00:00Z'),
      utcOffsetMinutes: -360,
    });
    await shop.addProduct({ ...product, name: 'Latte', priceMinor: 9900 });
    await shop.addTax({ ...tax, name: 'GST', ratePct: 5 });
    await shop.db.doc(`profiles/${shop.uid}`).update({ currency: 'EUR' });

    await openFirstReceipt(shop);

    expect(screen.getByLabelText('Coffee, 2 × $12.00, $24.00')).toBeVisible();
    expect(screen.getByLabelText('VAT 20% $4.00')).toBeVisible();
    expect(screen.getByText(/^Mar 2, 2026, 7:00\sPM$/)).toBeVisible();
  });

  it('shows a declined sale with its reason and nothing to pass on as a receipt', async () => {
    const shop = await createShop();
    await seedCardSale(shop, 'declined', { status: 'declined', declineReason: 'no_response' });
    await openSales(shop);

    await press(/Declined/);

    expect(await screen.findByText(/Terminal did not respond/)).toBeVisible();
    expect(screen.getByText('Not a receipt')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Email receipt|Share|Refund/ })).toBeNull();
  });

  it('is emailed to the address that replaces an invalid and a refused one', async () => {
    const shop = await createShop();
    const address = `${randomUUID()}@example.com`;
    await sellForCash(shop, [COFFEE]);
    await openFirstReceipt(shop);
    await press('Email receipt');
    await sendEmail('sam@');
    await screen.findByText('Enter an address like name@example.com.');
    await sendEmail(`sam@${REJECTED_DOMAIN}`);
    await screen.findByText(/The email couldn't be sent/);

    await sendEmail(address);

    await screen.findByText('Receipt sent');
    expect(await inbox.listMessages(address)).toEqual([
      expect.objectContaining({ text: expect.stringContaining('Total: $24.00') }),
    ]);
  });

  it('is shared as a PDF in which a product name stays text', async () => {
    const shop = await createShop();
    await sellForCash(shop, [{ ...BREAD, nameSnapshot: '<b>Tea</b>' }]);
    const app = await openFirstReceipt(shop);

    await press('Share');

    expect(app.services.pdfSharer.sharePdf).toHaveBeenCalledWith(
      'receipt-1.pdf',
      expect.stringContaining('&lt;b&gt;Tea&lt;/b&gt;'),
    );
  });
});

describe('refund', () => {
  afterEach(() => jest.restoreAllMocks());

  it('returns the whole card payment in a partial and then a full refund', async () => {
    const shop = await createShop();
    await sellByCard(shop, [COFFEE, BREAD]);
    await openFirstReceipt(shop);
    await press('Refund');
    await press('Choose items');
    await press('Increase Coffee');
    await confirmRefund('$12.00');
    await press('Done');
    await screen.findByRole('heading', { name: 'Partly refunded' });

    await press('Refund');
    await confirmRefund('$17.00');
    await press('Done');

    expect(await screen.findByLabelText('Total after refunds $0.00')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Refunded' })).toBeVisible();
    const operations = await fakeTerminal.listOperations(shop.terminalId);
    expect(operations.map((operation) => operation.approvedMinor)).toEqual([2900, 1200, 1700]);
  });

  it('returns the items to stock on request', async () => {
    const shop = await createShop();
    const product = await shop.addProduct({ stock: 10 });
    await sellForCash(shop, [{ ...COFFEE, productId: product.id }]);
    await openFirstReceipt(shop);
    await press('Refund');

    await press('Return to stock', 'switch');
    await confirmRefund('$24.00');

    await screen.findByText('Returned to stock');
    expect(await shop.readDocuments('products')).toEqual([expect.objectContaining({ stock: 10 })]);
  });

  it('gives the reason for a refusal, and succeeds on Try again', async () => {
    const shop = await createShop();
    await sellByCard(shop, [BREAD]);
    await fakeTerminal.setBehavior(shop.terminalId, { reversal: 'decline' });
    await openFirstReceipt(shop);
    await press('Refund');
    await confirmRefund('$5.00');
    await screen.findByText('The bank refused the refund. Nothing was refunded.');
    await fakeTerminal.setBehavior(shop.terminalId, { reversal: 'approve' });

    await press('Try again');
    await confirmRefund('$5.00');

    expect(await screen.findByLabelText('Refunded $5.00')).toBeVisible();
  });

  it('shows a refund as done although its response was lost', async () => {
    const shop = await createShop();
    await sellForCash(shop, [BREAD]);
    await openFirstReceipt(shop);
    await press('Refund');
    dropResponses('refundSale');

    await confirmRefund('$5.00');

    expect(await screen.findByText('Hand this amount back to the customer.')).toBeVisible();
    expect(await shop.readDocuments('refunds')).toHaveLength(1);
  });

  it('shows on the receipt although the connection drops before any snapshot', async () => {
    const shop = await createShop();
    await sellForCash(shop, [BREAD]);
    const app = await openFirstReceipt(shop);
    await press('Refund');
    const realFetch = fetch;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      if (String(url).endsWith('/refundSale')) await app.setOnline(false);
      return realFetch(url, options);
    });

    await confirmRefund('$5.00');
    await press('Done');

    expect(await screen.findByLabelText('Total refunded -$5.00')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  });

  it('refuses a typed quantity above what was sold', async () => {
    const shop = await createShop();
    await sellForCash(shop, [COFFEE]);
    await openFirstReceipt(shop);
    await press('Refund');
    await press('Choose items');
    await press('Quantity of Coffee: 0');

    await fill('Quantity', '3');
    await press('Save');

    expect(screen.getByText('Enter a quantity between 1 and 2.')).toBeVisible();
  });

  it('is unavailable offline', async () => {
    const shop = await createShop();
    await sellForCash(shop, [BREAD]);
    const app = await openFirstReceipt(shop);
    await app.setOnline(false);

    await press('Refund');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Refund $5.00' })).toBeDisabled(),
    );
    expect(screen.getByText('Refunds need a connection.')).toBeVisible();
  });
});
