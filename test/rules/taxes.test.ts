import { buildTaxDocument, getTaxNameReservationId, MAX_TAX_NAME_LENGTH } from '@snaptill/domain';
import { doc, getDoc } from 'firebase/firestore';

import {
  commit,
  expectAllowed,
  expectDenied,
  OTHER_SELLER_ID,
  OWNER_ID,
  setUpRulesEnvironment,
} from './support/environment';

const { clients } = setUpRulesEnvironment();
const vat = {
  id: 'vat',
  ownerId: OWNER_ID,
  name: 'VAT',
  ratePct: 20,
  isActive: true,
  isDefault: false,
  createdAt: 1_000,
};

const getReservationPath = (tax) => `taxNameReservations/${getTaxNameReservationId(tax)}`;
const buildWrite = (tax) => ({ [`taxes/${tax.id}`]: buildTaxDocument(tax) });
const buildWritesWithReservation = (tax) => ({
  ...buildWrite(tax),
  [getReservationPath(tax)]: { ownerId: tax.ownerId, taxId: tax.id },
});

describe('creating a tax', () => {
  it.each([0, 1.005, 8.875, 99.999, 100])('is allowed to its owner at %d%%', (ratePct) =>
    expectAllowed(commit(clients.owner, buildWritesWithReservation({ ...vat, ratePct }))),
  );

  it.each(['otherSeller', 'signedOut'])('is denied to %s', (client) =>
    expectDenied(commit(clients[client], buildWritesWithReservation(vat))),
  );

  it('is denied without a name reservation', () =>
    expectDenied(commit(clients.owner, buildWrite(vat))));

  it.each([
    ['an unknown field', { isCompound: true }],
    ['a blank name', { name: ' ' }],
    ['a long name', { name: 'x'.repeat(MAX_TAX_NAME_LENGTH + 1) }],
    ['a negative rate', { ratePct: -0.001 }],
    ['a rate above 100', { ratePct: 100.001 }],
    ['a rate with four decimals', { ratePct: 8.8751 }],
    ['a rate that is text', { ratePct: '20' }],
    ['an isActive that is not a boolean', { isActive: 1 }],
    ['an isDefault that is not a boolean', { isDefault: null }],
  ])('is denied with %s', (_description, fields) =>
    expectDenied(commit(clients.owner, buildWritesWithReservation({ ...vat, ...fields }))),
  );
});

describe('an existing tax', () => {
  const duplicate = { ...vat, id: 'duplicate', name: 'vat' };
  beforeEach(() => commit(clients.owner, buildWritesWithReservation(vat)));

  it('can be deactivated by its owner', () =>
    expectAllowed(commit(clients.owner, buildWrite({ ...vat, isActive: false }))));

  it.each(['otherSeller', 'signedOut'])('cannot be edited by %s', (client) =>
    expectDenied(commit(clients[client], buildWrite({ ...vat, isActive: false }))),
  );

  it.each(['owner', 'otherSeller'])('cannot be given another ownerId by %s', (client) =>
    expectDenied(
      commit(clients[client], buildWritesWithReservation({ ...vat, ownerId: OTHER_SELLER_ID })),
    ),
  );

  it('keeps its createdAt', () =>
    expectDenied(commit(clients.owner, buildWrite({ ...vat, createdAt: 1 }))));

  it('can be deleted only by the server', () =>
    expectDenied(commit(clients.owner, { 'taxes/vat': null })));

  it('blocks its name in another letter case', () =>
    expectDenied(commit(clients.owner, buildWrite(duplicate))));

  it('cannot have its name taken over', () =>
    expectDenied(commit(clients.owner, buildWritesWithReservation(duplicate))));

  it('keeps its name reserved', () =>
    expectDenied(commit(clients.owner, { [getReservationPath(vat)]: null })));

  it('frees its name when renamed', async () => {
    const renameWrites = buildWritesWithReservation({ ...vat, name: 'Old VAT' });
    await commit(clients.owner, { ...renameWrites, [getReservationPath(vat)]: null });

    await expectAllowed(commit(clients.owner, buildWritesWithReservation(duplicate)));
  });

  it.each(['otherSeller', 'signedOut'])('hides its reservation from %s', (client) =>
    expectDenied(getDoc(doc(clients[client], getReservationPath(vat)))),
  );
});
