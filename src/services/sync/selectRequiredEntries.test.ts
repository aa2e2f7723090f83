import { buildProduct } from '../../../test/support/buildProduct';
import { selectRequiredEntries } from './selectRequiredEntries';

const mirror = {
  getRecord: (id) => (id === 'jam' ? { value: buildProduct({ id, sku: 'OLD' }) } : undefined),
};

function buildCreate(productId, sku?) {
  return { kind: 'create', productId, product: buildProduct({ id: productId, sku }) };
}

function buildUpdate(productId, changedFields = {}) {
  return { kind: 'update', productId, changedFields };
}

function buildSale(...productIds) {
  return { kind: 'sale', sale: { lines: productIds.map((productId) => ({ productId })) } };
}

function selectForTea(entries) {
  return selectRequiredEntries(entries, new Set(['tea']), mirror);
}

it('omits the edits of other products', () => {
  const teaEdits = [buildCreate('tea'), buildUpdate('tea')];

  expect(selectForTea([buildCreate('oil'), ...teaEdits, buildUpdate('oil')])).toEqual(teaEdits);
});

it('includes the earlier edit that frees a required SKU', () => {
  const entries = [buildUpdate('jam', { sku: 'NEW' }), buildCreate('tea', 'old')];

  expect(selectForTea(entries)).toEqual(entries);
});

it('includes a sale before a required edit, with the products that the sale needs', () => {
  const entries = [buildCreate('oil'), buildSale('oil', 'tea'), buildUpdate('tea')];

  expect(selectForTea(entries)).toEqual(entries);
});

it('omits a sale after the last required edit', () => {
  const teaCreate = buildCreate('tea');

  expect(selectForTea([teaCreate, buildSale('tea')])).toEqual([teaCreate]);
});
