import { getAppliedTaxes, getDefaultTaxIds, getExemptTaxes } from './productTaxes';

const vat = { id: 'vat', name: 'VAT', ratePct: 20, isActive: true, isDefault: true };
const sugar = { id: 'sugar', name: 'Sugar Tax', ratePct: 5, isActive: true, isDefault: false };
const inactive = { id: 'levy', name: 'Levy', ratePct: 1, isActive: false, isDefault: true };
const taxes = [vat, sugar, inactive];

it('applies only the active taxes in taxIds', () => {
  expect(getAppliedTaxes(['vat', 'levy'], taxes)).toEqual([
    { taxId: 'vat', name: 'VAT', ratePct: 20 },
  ]);
});

it('exempts from the active taxes that are not in taxIds', () => {
  expect(getExemptTaxes(['vat'], taxes)).toEqual([sugar]);
});

it('omits an inactive tax from the defaults', () => {
  expect(getDefaultTaxIds(taxes)).toEqual(['vat']);
});
