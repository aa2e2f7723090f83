import * as limits from '@snaptill/domain';
import { Timestamp } from 'firebase/firestore';

import {
  commit,
  expectAllowed,
  expectDenied,
  OTHER_SELLER_ID,
  setUpRulesEnvironment,
} from './support/environment';
import {
  buildOwnedProduct,
  buildProductWrite,
  buildTombstone,
  buildWritesWithReservation,
} from './support/productWrites';

const { clients } = setUpRulesEnvironment();
const product = buildOwnedProduct();
const editedProduct = { ...product, priceMinor: 300, updatedAt: product.updatedAt + 1 };

const buildText = (length) => 'x'.repeat(length);
const buildIds = (count) => Array.from({ length: count }, (_item, index) => `tax-${index}`);

describe('creating a product', () => {
  it('is allowed to its owner', () =>
    expectAllowed(commit(clients.owner, buildProductWrite(product))));

  it.each(['otherSeller', 'signedOut'])('is denied to %s', (client) =>
    expectDenied(commit(clients[client], buildProductWrite(product))),
  );

  it('is allowed with every field at its limit', () => {
    const largestProduct = buildOwnedProduct({
      name: '茶'.repeat(limits.MAX_PRODUCT_NAME_LENGTH),
      sku: buildText(limits.MAX_CODE_LENGTH),
      barcode: buildText(limits.MAX_CODE_LENGTH),
      category: '🍵'.repeat(limits.MAX_CATEGORY_LENGTH / 2),
      description: `a\n${buildText(limits.MAX_DESCRIPTION_LENGTH - 2)}`,
      photoPath: 'photo-1.jpg',
      priceMinor: limits.MAX_PRICE_MINOR,
      stock: -limits.MAX_STOCK,
      tracksStock: false,
      lowStockThreshold: limits.MAX_STOCK,
      taxIds: buildIds(limits.MAX_TAX_COUNT),
    });

    return expectAllowed(commit(clients.owner, buildWritesWithReservation(largestProduct)));
  });

  it.each([
    ['an unknown field', { isFeatured: true }],
    ['an id that is not the document id', { id: 'another-id' }],
    ['no name', { name: undefined }],
    ['a blank name', { name: '  ' }],
    ['a long name', { name: buildText(limits.MAX_PRODUCT_NAME_LENGTH + 1) }],
    ['a long barcode', { barcode: buildText(limits.MAX_CODE_LENGTH + 1) }],
    ['a long category', { category: buildText(limits.MAX_CATEGORY_LENGTH + 1) }],
    ['a long description', { description: buildText(limits.MAX_DESCRIPTION_LENGTH + 1) }],
    ['a null category', { category: null }],
    ['a photoPath with a directory', { photoPath: '../photo.jpg' }],
    ['a negative price', { priceMinor: -1 }],
    ['a price past the limit', { priceMinor: limits.MAX_PRICE_MINOR + 1 }],
    ['a fractional price', { priceMinor: 2.5 }],
    ['a fractional stock', { stock: 0.5 }],
    ['a tracksStock that is not a boolean', { tracksStock: 'no' }],
    ['a negative lowStockThreshold', { lowStockThreshold: -1 }],
    ['too many taxIds', { taxIds: buildIds(limits.MAX_TAX_COUNT + 1) }],
    ['a tax id that is not a string', { taxIds: [1] }],
    ['a tax id with a slash', { taxIds: ['a/b'] }],
    ['a createdAt that is not an integer', { createdAt: 'today' }],
    ['no updatedAt', { updatedAt: undefined }],
    ['no lastEditId', { lastEditId: undefined }],
    ['no syncedAt', { syncedAt: undefined }],
    ["a syncedAt from the device's clock", { syncedAt: Timestamp.fromMillis(1_000) }],
  ])('is denied with %s', (_description, overrides) =>
    expectDenied(commit(clients.owner, buildProductWrite(product, overrides))),
  );
});

describe('an existing product', () => {
  beforeEach(() => commit(clients.owner, buildProductWrite(product)));

  it('can be edited by its owner', () =>
    expectAllowed(commit(clients.owner, buildProductWrite(editedProduct))));

  it.each(['otherSeller', 'signedOut'])('cannot be edited by %s', (client) =>
    expectDenied(commit(clients[client], buildProductWrite(editedProduct))),
  );

  it.each(['owner', 'otherSeller'])('cannot be given another ownerId by %s', (client) =>
    expectDenied(
      commit(clients[client], buildProductWrite(editedProduct, { ownerId: OTHER_SELLER_ID })),
    ),
  );

  it('keeps its createdAt', () =>
    expectDenied(commit(clients.owner, buildProductWrite(editedProduct, { createdAt: 1 }))));

  it('cannot be given an invalid price', () =>
    expectDenied(commit(clients.owner, buildProductWrite(editedProduct, { priceMinor: -1 }))));

  it('refuses a replay of the write that created it', () =>
    expectDenied(commit(clients.owner, buildProductWrite(product))));

  it('refuses an edit with an earlier updatedAt', () =>
    expectDenied(commit(clients.owner, buildProductWrite(editedProduct, { updatedAt: 1 }))));

  it('can be replaced with a tombstone by its owner', () =>
    expectAllowed(commit(clients.owner, buildProductWrite(buildTombstone(product)))));

  it.each(['otherSeller', 'signedOut'])('cannot be replaced with a tombstone by %s', (client) =>
    expectDenied(commit(clients[client], buildProductWrite(buildTombstone(product)))),
  );

  it('cannot be deleted without a tombstone', () =>
    expectDenied(commit(clients.owner, { [`products/${product.id}`]: null })));

  it('cannot be restored from its tombstone', async () => {
    await commit(clients.owner, buildProductWrite(buildTombstone(product)));

    await expectDenied(commit(clients.owner, buildProductWrite(product, { updatedAt: 9_000 })));
  });
});
