import { doc, getDoc } from 'firebase/firestore';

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
  getReservationPath,
} from './support/productWrites';

const { clients } = setUpRulesEnvironment();
const product = buildOwnedProduct({ sku: 'ab-1' });
const reservationPath = getReservationPath(product);
const duplicate = buildOwnedProduct({ sku: 'AB-1' });

it('denies a SKU without its reservation', () =>
  expectDenied(commit(clients.owner, buildProductWrite(product))));

it("denies a SKU with another SKU's reservation", () => {
  const writes = {
    ...buildWritesWithReservation(product),
    ...buildProductWrite(product, { sku: 'cd-2' }),
  };

  return expectDenied(commit(clients.owner, writes));
});

it.each(['otherSeller', 'signedOut'])("denies %s a reservation of the owner's SKU", (client) =>
  expectDenied(
    commit(clients[client], { [reservationPath]: { ownerId: OTHER_SELLER_ID, productId: 'p1' } }),
  ),
);

it('allows an imported batch of 20 products with SKUs', () => {
  const products = Array.from({ length: 20 }, (_item, index) =>
    buildOwnedProduct({ sku: `SKU-${index}` }),
  );

  return expectAllowed(
    commit(clients.owner, Object.assign({}, ...products.map(buildWritesWithReservation))),
  );
});

it('denies an imported batch in which two products share a SKU', () =>
  expectDenied(
    commit(clients.owner, {
      ...buildWritesWithReservation(product),
      ...buildWritesWithReservation(duplicate),
    }),
  ));

describe('a reserved SKU', () => {
  beforeEach(() => commit(clients.owner, buildWritesWithReservation(product)));

  it('is denied to another product in another letter case', () =>
    expectDenied(commit(clients.owner, buildProductWrite(duplicate))));

  it('cannot be taken over', () =>
    expectDenied(commit(clients.owner, buildWritesWithReservation(duplicate))));

  it("is allowed to another seller's product", () => {
    const otherProduct = { ...duplicate, ownerId: OTHER_SELLER_ID };

    return expectAllowed(commit(clients.otherSeller, buildWritesWithReservation(otherProduct)));
  });

  it('cannot be freed while its product has it', () =>
    expectDenied(commit(clients.owner, { [reservationPath]: null })));

  it('is freed with the deletion of its product', async () => {
    const tombstoneWrite = buildProductWrite(buildTombstone(product));
    await commit(clients.owner, { ...tombstoneWrite, [reservationPath]: null });

    await expectAllowed(commit(clients.owner, buildWritesWithReservation(duplicate)));
  });

  it('is readable by its owner', () => expectAllowed(getDoc(doc(clients.owner, reservationPath))));

  it.each(['otherSeller', 'signedOut'])('is not readable by %s', (client) =>
    expectDenied(getDoc(doc(clients[client], reservationPath))),
  );
});
