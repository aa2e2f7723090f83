import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '../../support/emulator';
import { seedTaxes } from '../../support/seedCatalog';
import { createTestSeller } from '../../support/testSeller';
import { listOwned, recordSale } from './support';

async function addTax({ uid }, name = 'VAT') {
  const tax = {
    id: randomUUID(),
    ownerId: uid,
    name,
    ratePct: 20,
    isActive: true,
    isDefault: false,
    createdAt: 0,
  };
  await seedTaxes(getAdminFirestore(), [tax]);
  return tax.id;
}

it('deletes only the given tax and its name reservation', async () => {
  const seller = await createTestSeller();
  const [taxId, keptTaxId] = [await addTax(seller), await addTax(seller, 'Sugar Tax')];

  await seller.call('deleteTax', { taxId });

  expect(await listOwned('taxes', seller)).toMatchObject([{ id: keptTaxId }]);
  expect(await listOwned('taxNameReservations', seller)).toMatchObject([{ taxId: keptTaxId }]);
});

it('succeeds when repeated', async () => {
  const seller = await createTestSeller();
  const taxId = await addTax(seller);
  await seller.call('deleteTax', { taxId });

  expect(await seller.call('deleteTax', { taxId })).toEqual({});
});

it('refuses a tax that a sale references', async () => {
  const seller = await createTestSeller();
  const taxId = await addTax(seller);
  await recordSale(seller, { taxSnapshot: [{ taxId, name: 'VAT', ratePct: 20 }] });

  await expect(seller.call('deleteTax', { taxId })).rejects.toMatchObject({ reason: 'tax_in_use' });
  expect(await listOwned('taxes', seller)).toHaveLength(1);
});

it("refuses another seller's tax", async () => {
  const [owner, otherSeller] = [await createTestSeller(), await createTestSeller()];
  const taxId = await addTax(owner);

  await expect(otherSeller.call('deleteTax', { taxId })).rejects.toMatchObject({
    reason: 'not_found',
  });
  expect(await listOwned('taxes', owner)).toHaveLength(1);
});
