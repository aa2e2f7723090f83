import { randomUUID } from 'node:crypto';

import { buildCashTransaction } from '@snaptill/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saleHandlers } from '../../../functions/src/sales';
import { FIRST_PAGE_SIZE } from '../../../src/stores/sales/createSalesHistoryStore';
import {
  answerConfirmation,
  createShop,
  fakeTerminal,
  openTab,
  press,
} from '../../support/acceptance';
import { seedCardSale } from '../../support/seedCardSale';
import {
  BREAD,
  buildLocalOrder,
  COFFEE,
  createLostResponseContext,
  dropResponses,
  openSales,
  sellByCard,
  sellForCash,
} from './salesSetUp';

const DAY_MS = 24 * 60 * 60_000;
/** What the FlashList mock measures for every item. */
const ROW_HEIGHT = 60;

function scrollToEnd() {
  const height = ROW_HEIGHT * (FIRST_PAGE_SIZE + 3);
  fireEvent.scroll(screen.getByTestId('sales-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: height - 844 },
      contentSize: { width: 390, height },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
}

afterEach(() => jest.restoreAllMocks());

describe('list', () => {
  it('leads a new seller to Checkout', async () => {
    await openSales(await createShop());

    await press('Start a sale');

    expect(await screen.findByText('Add products to start a sale')).toBeVisible();
  });

  it('loads older sales at the end of the first page', async () => {
    const shop = await createShop();
    const batch = shop.db.batch();
    for (let receiptNumber = 1; receiptNumber <= FIRST_PAGE_SIZE + 2; receiptNumber++) {
      const cashSale = { ...shop.buildOrder([BREAD]), tenderedMinor: 0, paidAt: receiptNumber };
      const sale = buildCashTransaction(cashSale, { ownerId: shop.uid, businessName: '' });
      batch.set(shop.db.doc(`transactions/${sale.id}`), { ...sale, receiptNumber });
    }
    await batch.commit();
    await openSales(shop);
    await screen.findByText(new RegExp(`#${FIRST_PAGE_SIZE + 2}$`));

    await waitFor(() => {
      scrollToEnd();
      expect(screen.getByText(/#1$/)).toBeVisible();
    });
  });
});

describe('summary', () => {
  it("equals the sum of the period's receipts", async () => {
    const shop = await createShop();
    await sellByCard(shop, [{ ...COFFEE, productId: 'coffee' }, BREAD]);
    await sellForCash(shop, [BREAD], { paidAt: Date.now() - 3 * DAY_MS });
    await sellForCash(shop, [COFFEE], { paidAt: Date.now() - 10 * DAY_MS });
    await seedCardSale(shop, 'declined', { status: 'declined', currency: 'USD' });
    await openSales(shop);
    await screen.findByLabelText('Takings $29.00');

    await press('7 days');
    await press('Open the sales report');

    expect(await screen.findByLabelText('Card, 85%, $29.00')).toBeVisible();
    expect(screen.getByLabelText('Cash, 15%, $5.00')).toBeVisible();
    expect(screen.getByText('2 sales · $17.00 average')).toBeVisible();
    expect(screen.getByLabelText('VAT $4.00')).toBeVisible();
    expect(screen.getByLabelText('Coffee, 2 sold, $24.00')).toBeVisible();
  });

  it('keeps two currencies apart', async () => {
    const shop = await createShop();
    await sellForCash(shop, [COFFEE]);
    await sellForCash(shop, [BREAD], { currency: 'JPY' });

    await openSales(shop);

    expect(await screen.findByLabelText('Takings in USD $24.00')).toBeVisible();
    expect(screen.getByLabelText('Takings in JPY ¥500')).toBeVisible();
  });

  it('counts a cash sale once while both the outbox and the server have it', async () => {
    const shop = await createShop();
    await shop.addProduct({ name: 'Coffee', priceMinor: 1200 });
    await sellForCash(shop, [BREAD]);
    const app = await openSales(shop);
    await screen.findByLabelText('Takings $5.00');
    await openTab('Checkout');
    await press(/^Add Coffee/);
    await app.setOnline(false);
    await press(/^Review/);
    await press('Cash');
    await press('Exact');
    await press('New sale');
    await openTab('Sales');
    await screen.findByText('Not synced');
    expect(screen.getByLabelText('Takings $17.00')).toBeVisible();
    dropResponses('recordCashSale');

    await app.setOnline(true);

    await screen.findByText(/#2$/);
    expect(await screen.findByLabelText('Takings $17.00')).toBeVisible();
    expect(screen.getByText('2 sales · $8.50 average')).toBeVisible();
  });
});

describe('needs attention', () => {
  /** Opens Sales once the reconciliation at launch can no longer resolve what a test adds. */
  async function openSalesAfterReconciliation(shop) {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await openSales(shop);
    const findCallIndex = () =>
      fetchSpy.mock.calls.findIndex(([url]) => String(url).endsWith('/reconcileAccount'));
    await waitFor(() => expect(findCallIndex()).not.toBe(-1));
    await fetchSpy.mock.results[findCallIndex()].value;
  }

  it('finds a late approval with Check status, and tells the seller once', async () => {
    const shop = await createShop();
    await shop.pairTerminal();
    await openSalesAfterReconciliation(shop);
    const order = { ...buildLocalOrder(shop, [BREAD]), attemptId: randomUUID() };
    await saleHandlers.collectPayment(createLostResponseContext(shop), shop.uid, order);
    await screen.findByText('Payment not confirmed');

    await press('Check status');
    await screen.findByText('A payment went through late');
    await answerConfirmation('View sale');

    expect(await screen.findByText('Receipt #1')).toBeVisible();
    await waitFor(async () => {
      const [sale] = await shop.readDocuments('transactions');
      expect(sale).not.toHaveProperty('notice');
    });
  });

  it("records the result that the seller read in the terminal's history", async () => {
    const shop = await createShop();
    await fakeTerminal.setBehavior(shop.terminalId, { payment: 'offline' });
    await seedCardSale(shop, 'open', {
      status: 'declined',
      currency: 'USD',
      createdAt: Date.now() - 2 * DAY_MS,
      notice: 'needs_manual_check',
    });
    await openSales(shop);
    await screen.findByText('Check a payment on your terminal');
    await answerConfirmation('OK');

    await press('Record result');
    await press('The card was charged');

    expect(
      await screen.findByRole('button', { name: /^Gift hamper, \$42.00, Paid/ }),
    ).toBeVisible();
  });

  it('completes a pending refund with Check status', async () => {
    const shop = await createShop();
    const sale = await sellByCard(shop, [BREAD]);
    await openSalesAfterReconciliation(shop);
    await saleHandlers.refundSale(createLostResponseContext(shop), shop.uid, {
      transactionId: sale.id,
      refundId: randomUUID(),
      selections: [{ lineIndex: 0, qty: 1 }],
      restock: false,
      utcOffsetMinutes: sale.utcOffsetMinutes,
    });
    await screen.findByText('Refund not confirmed');

    await press('Check status');

    expect(await screen.findByRole('button', { name: /^Bread, \$5.00, Refunded/ })).toBeVisible();
    expect(await screen.findByLabelText('Refunds $5.00')).toBeVisible();
  });
});
