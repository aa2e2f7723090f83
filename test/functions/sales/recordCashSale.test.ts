import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '../../support/emulator';
import { buildLine } from './support/createShop';
import { DAY_MS, setUpSale } from './support/setUpSale';

const getProductData = async (productId) =>
  (await getAdminFirestore().doc(`products/${productId}`).get()).data();

it('records the sale at its real time', async () => {
  const { shop, payCash } = await setUpSale();
  const paidAt = shop.getTime() - 3 * DAY_MS;

  expect(await payCash({ paidAt })).toMatchObject({
    status: 'paid',
    paymentMethod: 'cash',
    tenderedMinor: 5000,
    receiptNumber: 1,
    paidAt,
    localDate: '2026-03-07',
  });
});

it('applies a replayed sale once', async () => {
  const { shop, payCash, getStock } = await setUpSale();

  await Promise.all([payCash(), payCash()]);
  await payCash();

  expect(await getStock()).toBe(8);
  expect(await shop.listSummaries()).toMatchObject([{ saleCount: 1, cashMinor: 2400 }]);
});

it('numbers card and cash receipts in one sequence', async () => {
  const { collect, payCash } = await setUpSale();
  await collect();

  expect((await payCash({ transactionId: randomUUID() })).receiptNumber).toBe(2);
});

it("dates a sale from a clock that runs ahead at the server's time", async () => {
  const { shop, payCash } = await setUpSale();

  expect((await payCash({ paidAt: Number.MAX_SAFE_INTEGER })).paidAt).toBe(shop.getTime());
});

it("keeps a currency that is no longer the profile's", async () => {
  const { shop, payCash } = await setUpSale();
  await getAdminFirestore().doc(`profiles/${shop.uid}`).set({ currency: 'GBP' });

  expect(await payCash()).toMatchObject({ status: 'paid', currency: 'EUR' });
});

it('records the cash once beside a card sale with the same id', async () => {
  const { shop, cancel, payCash } = await setUpSale();
  await cancel();

  await payCash();
  await payCash();

  expect((await shop.listSales()).map(({ status }) => status).sort()).toEqual([
    'cancelled',
    'paid',
  ]);
});

describe('the stock', () => {
  it('changes with syncedAt but not with updatedAt', async () => {
    const { product, payCash } = await setUpSale();

    await payCash();

    expect(await getProductData(product.id)).toEqual({
      ...product,
      stock: 8,
      syncedAt: expect.objectContaining({ seconds: expect.any(Number) }),
    });
  });

  it('falls by every line of a product, below zero too', async () => {
    const { product, payCash, getStock } = await setUpSale();

    await payCash({ lines: [buildLine(product, 7), buildLine(product, 5)] });

    expect(await getStock()).toBe(-2);
  });

  it.each([{ tracksStock: false }, { isDeleted: true }, { ownerId: 'another-seller' }])(
    'stays unchanged on a product with %j',
    async (fields) => {
      const { shop, payCash } = await setUpSale();
      const product = await shop.addProduct(fields);

      const sale = await payCash({ lines: [buildLine(product)] });

      expect(sale.status).toBe('paid');
      expect(await getProductData(product.id)).toEqual(product);
    },
  );

  it('is not created for a missing product', async () => {
    const { product, payCash } = await setUpSale();
    const productId = randomUUID();

    await payCash({ lines: [{ ...buildLine(product), productId }] });

    expect(await getProductData(productId)).toBeUndefined();
  });

  it('is not needed for a custom amount', async () => {
    const { payCash } = await setUpSale();
    const line = { nameSnapshot: 'Gift wrap', unitPriceMinor: 300, qty: 1, taxSnapshot: [] };

    expect(await payCash({ lines: [line] })).toMatchObject({ status: 'paid', totalMinor: 300 });
  });
});
