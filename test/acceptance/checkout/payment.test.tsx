import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createShop,
  fakeTerminal,
  goBack,
  launchApp,
  openTab,
  press,
} from '../../support/acceptance';
import {
  expectSales,
  findReceipt,
  getChargedMinor,
  launchAtWaitingForCard,
  launchCheckout,
  pressAll,
} from '../../support/checkout/checkoutActions';
import { expirePayment } from '../../support/checkout/expirePayment';

describe('card', () => {
  it('check 9: a declined payment keeps the cart, and Retry sends it again', async () => {
    const { shop } = await launchCheckout('decline');
    await pressAll('Add Coffee', 'Review', 'Collect payment');
    expect(await screen.findByText('Declined')).toBeOnTheScreen();

    await goBack();
    expect(await screen.findByLabelText('Quantity of Coffee: 1')).toBeOnTheScreen();

    await fakeTerminal.setBehavior(shop.terminalId, { payment: 'approve' });
    await pressAll('Review', 'Retry');
    await findReceipt();
    expect(await fakeTerminal.listOperations(shop.terminalId)).toMatchObject([
      { status: 'declined' },
      { status: 'approved' },
    ]);
  });

  it('check 10: an approved payment is paid, has a reference and lowers stock', async () => {
    const { shop } = await launchCheckout();

    await pressAll('Add Coffee', 'Add Coffee', 'Review', 'Collect payment');
    await findReceipt();

    const [sale] = await shop.readDocuments('transactions');
    expect(sale).toMatchObject({ status: 'paid', totalMinor: 2400 });
    expect(screen.getByText(sale!.paymentRef)).toBeOnTheScreen();
    expect(await shop.readDocuments('products')).toMatchObject([{ stock: 8 }]);
  });

  it('sells a recently sold product in 3 taps', async () => {
    const { shop } = await launchCheckout();
    await pressAll('Add Coffee', 'Review', 'Cash', 'Exact', 'New sale');
    await screen.findByText('Recently sold');

    await pressAll('Add Coffee', 'Review', 'Collect payment');

    await findReceipt();
    expect(await getChargedMinor(shop)).toBe(1200);
  });

  it('sends one terminal request when Collect payment is pressed twice', async () => {
    const { shop } = await launchCheckout();
    await pressAll('Add Coffee', 'Review');
    const button = await screen.findByRole('button', { name: 'Collect payment', disabled: false });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findReceipt();
    expect(await fakeTerminal.listOperations(shop.terminalId)).toHaveLength(1);
  });

  it('goes back from the receipt to an empty cart', async () => {
    await launchCheckout();
    await pressAll('Add Coffee', 'Review', 'Collect payment');
    await findReceipt();

    await goBack();

    expect(await screen.findByText('Add products to start a sale')).toBeOnTheScreen();
  });

  it('links to Terminals instead of collecting when none is paired', async () => {
    const shop = await createShop();
    await shop.addProduct();
    await launchApp(shop);
    await openTab('Checkout');
    await pressAll('Add Coffee', 'Review');
    expect(screen.getByRole('button', { name: 'Collect payment' })).toBeDisabled();

    await press('No terminal paired');

    expect(await screen.findByRole('heading', { name: 'Terminals' })).toBeOnTheScreen();
  });

  it('turns going back from a live payment into its cancellation', async () => {
    const { shop } = await launchAtWaitingForCard();

    await goBack();
    await press('Cancel payment');

    expect(await screen.findByRole('button', { name: 'Collect payment' })).toBeOnTheScreen();
    await expectSales(shop, [{ status: 'cancelled' }]);
  });

  it('completes a timed-out sale whose approval arrives late', async () => {
    const { shop } = await launchAtWaitingForCard('approve_late');
    await expirePayment(shop.uid);
    await screen.findByText('Terminal did not respond');

    await fakeTerminal.pressButton(shop.terminalId, 'approve');

    await findReceipt();
    expect(await getChargedMinor(shop)).toBe(1200);
  });

  it('tells a seller who is taking cash instead that the card paid late', async () => {
    const { shop } = await launchAtWaitingForCard('approve_late');
    await expirePayment(shop.uid);
    await screen.findByText('Terminal did not respond');
    await press('Cash');

    await fakeTerminal.pressButton(shop.terminalId, 'approve');

    expect(await screen.findByText('A payment went through late')).toBeOnTheScreen();
  });

  it('shows the approval that arrived while the app was killed', async () => {
    const { shop, app } = await launchAtWaitingForCard();

    await app.restart(() => fakeTerminal.pressButton(shop.terminalId, 'approve'));

    await findReceipt();
    expect(await getChargedMinor(shop)).toBe(1200);
  });

  it('returns to Waiting for card after a kill while the terminal still waits', async () => {
    const { app } = await launchAtWaitingForCard();

    await app.restart();

    expect(await screen.findByText('Waiting for card')).toBeOnTheScreen();
  });
});

describe('a card that paid although it was cancelled offline', () => {
  async function cancelOfflineAndReconnect() {
    const { shop, app } = await launchAtWaitingForCard();
    await app.setOnline(false);
    await pressAll('Cancel', 'Cancel payment');
    await app.restart(() => fakeTerminal.pressButton(shop.terminalId, 'approve'));
    await app.setOnline(true);
  }

  it('is offered for a refund', async () => {
    await cancelOfflineAndReconnect();

    await press('Open receipt to refund');

    expect(await screen.findByRole('button', { name: /^Refund/ })).toBeOnTheScreen();
  });

  it('clears the cart if the seller keeps the payment', async () => {
    await cancelOfflineAndReconnect();

    await press('Keep it and clear the cart');
    await openTab('Checkout');

    expect(await screen.findByText('Add products to start a sale')).toBeOnTheScreen();
  });
});

describe('cash', () => {
  it('sells a recently sold product in 4 taps', async () => {
    const { shop } = await launchCheckout();
    await pressAll('Add Coffee', 'Review', 'Cash', 'Exact', 'New sale');
    await screen.findByText('Recently sold');

    await pressAll('Add Coffee', 'Review', 'Cash', 'Exact');

    await findReceipt();
    await expectSales(shop, [{ status: 'paid' }, { status: 'paid', tenderedMinor: 1200 }]);
  });

  it('shows the change for a typed amount, and refuses too little', async () => {
    await launchCheckout();
    await pressAll('Add Coffee', 'Review', 'Cash', '5', '00');
    expect(screen.getByLabelText('Still due $7.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Complete sale' })).toBeDisabled();

    await press('0');

    expect(screen.getByLabelText('Change due $38.00')).toBeOnTheScreen();
  });

  it('takes cash offline, and the sale reaches the server once after a restart', async () => {
    const { shop, app } = await launchCheckout();
    await pressAll('Add Coffee', 'Review');
    await screen.findByRole('button', { name: 'Collect payment', disabled: false });
    await app.setOnline(false);
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    await pressAll('Cash', '$20.00', 'Complete sale');
    await findReceipt();

    await app.restart();
    await app.setOnline(true);

    await expectSales(shop, [{ status: 'paid', paymentMethod: 'cash', tenderedMinor: 2000 }]);
    await waitFor(async () =>
      expect(await shop.readDocuments('products')).toMatchObject([{ stock: 9 }]),
    );
  });

  it('cancels the declined card sale that it replaces', async () => {
    const { shop } = await launchCheckout('decline');
    await pressAll('Add Coffee', 'Review', 'Collect payment');
    await screen.findByText('Declined');

    await pressAll('Cash', 'Exact');

    await expectSales(shop, [{ status: 'cancelled' }, { status: 'paid', paymentMethod: 'cash' }]);
  });

  it('is not asked for a zero total, which completes without a terminal', async () => {
    const shop = await createShop();
    await shop.addProduct({ priceMinor: 0 });
    await launchApp(shop);
    await openTab('Checkout');

    await pressAll('Add Coffee', 'Review', 'Complete sale');

    await expectSales(shop, [{ status: 'paid', totalMinor: 0 }]);
  });
});
