import { MAX_LINE_COUNT, MAX_LINE_QTY } from '@snaptill/domain';

import {
  BREAD,
  COFFEE,
  flushPromises,
  openCheckout,
  VAT,
} from '../../../test/support/checkout/openCheckout';

async function openCart(...productIds: string[]) {
  const checkout = await openCheckout();
  for (const productId of productIds) checkout.getCart().addProduct(productId);
  return checkout;
}

describe('editing', () => {
  it('merges a repeated product into one line', async () => {
    const { getCart } = await openCart(COFFEE.id, BREAD.id, COFFEE.id);

    expect(getCart().lines).toMatchObject([
      { id: COFFEE.id, qty: 2 },
      { id: BREAD.id, qty: 1 },
    ]);
  });

  it('reads no other product of the catalogue', async () => {
    const { getCart, session } = await openCart();
    const { index } = session.catalog.getState();
    const getSortedEntries = jest.fn();
    Object.defineProperty(index, 'sortedEntries', { get: getSortedEntries });
    const getEntry = jest.spyOn(index.entriesById, 'get');

    getCart().addProduct(COFFEE.id);
    getCart().setQty(COFFEE.id, 5);

    expect(getEntry.mock.calls).toEqual([[COFFEE.id]]);
    expect(getSortedEntries).not.toHaveBeenCalled();
  });

  it('refuses to pass the quantity limit', async () => {
    const { getCart, notices } = await openCart(COFFEE.id);
    getCart().setQty(COFFEE.id, MAX_LINE_QTY);

    expect(getCart().addProduct(COFFEE.id)).toBe(false);
    expect(notices).toMatchObject([{ title: 'A line can have 9,999 items at most.' }]);
  });

  it.each([-1, 1.5, MAX_LINE_QTY + 1, NaN])('keeps the quantity when given %p', async (qty) => {
    const { getCart } = await openCart(COFFEE.id);

    getCart().setQty(COFFEE.id, qty);

    expect(getCart().itemCount).toBe(1);
  });

  it('refuses to pass the line limit', async () => {
    const { getCart, notices } = await openCart();
    for (let index = 0; index < MAX_LINE_COUNT; index++)
      getCart().addCustomAmount({ priceMinor: 1, note: '' });

    expect(getCart().addProduct(COFFEE.id)).toBe(false);
    expect(notices[0]?.title).toContain('250 lines');
  });

  it('gives a custom amount the default taxes and no product', async () => {
    const { getCart } = await openCart();

    getCart().addCustomAmount({ priceMinor: 600, note: '  ' });

    expect(getCart().lines[0]?.productId).toBeUndefined();
    expect(getCart().lines[0]).toMatchObject({
      nameSnapshot: 'Custom amount',
      taxSnapshot: [{ taxId: VAT.id }],
    });
  });

  it('reports an edit that could not be stored', async () => {
    const { getCart, storage, notices } = await openCart();
    storage.remainingWriteCount = 0;

    getCart().addProduct(COFFEE.id);
    await flushPromises();

    expect(notices).toMatchObject([
      { tone: 'error', title: expect.stringContaining("Couldn't save") },
    ]);
  });
});

describe('undo', () => {
  it('restores a removed line at its index', async () => {
    const { getCart } = await openCart(COFFEE.id, BREAD.id);
    const { lines } = getCart();
    getCart().setQty(COFFEE.id, 0);

    getCart().undoRemoval();

    expect(getCart().lines).toEqual(lines);
  });

  it('restores a cleared cart at the current prices', async () => {
    const { getCart, saveProduct } = await openCart(COFFEE.id);
    getCart().clear();
    saveProduct({ ...COFFEE, priceMinor: 1500 });

    getCart().undoRemoval();

    expect(getCart().totals.totalMinor).toBe(1500);
  });

  it('is withdrawn by the next edit', async () => {
    const { getCart } = await openCart(COFFEE.id);
    getCart().clear();
    getCart().addProduct(BREAD.id);

    getCart().undoRemoval();

    expect(getCart().lines).toMatchObject([{ id: BREAD.id }]);
  });
});

describe('following the catalogue', () => {
  it('takes a new price', async () => {
    const { getCart, saveProduct } = await openCart(COFFEE.id, COFFEE.id);

    saveProduct({ ...COFFEE, priceMinor: 1500 });

    expect(getCart().totals.totalMinor).toBe(3000);
  });

  it('keeps its lines when only stock changes', async () => {
    const { getCart, saveProduct } = await openCart(COFFEE.id);
    const { lines } = getCart();

    saveProduct({ ...COFFEE, stock: 1 });

    expect(getCart().lines).toBe(lines);
  });

  it('drops a deactivated tax from products and custom amounts', async () => {
    const { getCart, session } = await openCart(COFFEE.id);
    getCart().addCustomAmount({ priceMinor: 600, note: '' });

    session.taxes.setState({ taxes: [{ ...VAT, isActive: false }] });

    expect(getCart().totals.taxLines).toEqual([]);
  });

  it('removes a deleted product and names it', async () => {
    const { getCart, deleteProduct, notices } = await openCart(COFFEE.id, BREAD.id);

    deleteProduct(COFFEE.id);

    expect(getCart().lines).toMatchObject([{ id: BREAD.id }]);
    expect(notices).toMatchObject([
      { title: 'Coffee was deleted, so it was taken out of the cart.' },
    ]);
  });

  it('keeps a missing product while the catalogue is still downloading', async () => {
    const { getCart, deleteProduct, session } = await openCart(COFFEE.id);
    session.catalog.setState({ firstSync: { status: 'loading', loadedCount: 0 } });

    deleteProduct(COFFEE.id);

    expect(getCart().itemCount).toBe(1);
  });
});

it('refuses a custom amount until the default taxes are known', async () => {
  const checkout = await openCart();
  checkout.session.taxes.setState({ status: 'loading', taxes: [] });

  expect(checkout.getCart().addCustomAmount({ priceMinor: 600, note: '' })).toBe(false);
});

it('has the same transaction, lines and totals after a restart', async () => {
  const checkout = await openCart(COFFEE.id, COFFEE.id, BREAD.id);
  checkout.getCart().addCustomAmount({ priceMinor: 600, note: 'Delivery' });
  const { transactionId, lines, totals } = checkout.getCart();

  const restarted = await checkout.restart();

  expect(restarted.getCart()).toMatchObject({ transactionId, lines, totals });
});
