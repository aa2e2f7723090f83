import { act, screen, waitFor } from '@testing-library/react-native';

import {
  answerConfirmation,
  createShop,
  fill,
  goBack,
  launchApp,
  openTab,
  pickOption,
  press,
} from '../../support/acceptance';
import { fakeCamera } from '../../support/native/mocks/expoCamera';

async function openEditForm(productName = 'Coffee') {
  await press(new RegExp(`^${productName},`));
  await press('Edit');
  await screen.findByText('Edit Product');
}

async function fillNewProduct(name = 'Tea') {
  await press('Add manually');
  await fill('Name', name);
  await fill('Selling price', '2.50');
}

/** Waits until the server's only live product matches `fields`. */
function expectSavedProduct(shop, fields) {
  return waitFor(async () => {
    const products = await shop.readDocuments('products');
    expect(products.filter(({ isDeleted }) => !isDeleted)).toMatchObject([fields]);
  });
}

function getRowNames() {
  return screen
    .queryAllByRole('button', { name: /, \$/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('Inventory', () => {
  it('check 1: a new account has no products and 10 snaps', async () => {
    await launchApp();

    await press('Continue');

    expect(await screen.findByText('No products yet')).toBeVisible();
    expect(screen.getByRole('button', { name: '10 snaps' })).toBeVisible();
  });

  it('keeps the checklist dismissed after a restart', async () => {
    const app = await launchApp(await createShop());
    await press('Dismiss checklist');

    await app.restart();

    await screen.findByText('No products yet');
    expect(screen.queryByText('Get ready to sell')).toBeNull();
  });

  it('narrows the list by stat card and by search', async () => {
    const shop = await createShop();
    await shop.addProduct({ name: 'Bagel', stock: 20 });
    await shop.addProduct({ name: 'Café', stock: 0 });
    await shop.addProduct({ name: 'Milk', stock: 5 });
    await shop.addProduct({ name: 'Scone', stock: -1 });
    await shop.addProduct({ name: 'Tea', stock: 0, tracksStock: false });
    await launchApp(shop);

    await press('Low: 1');
    expect(getRowNames()).toEqual(['Milk']);
    await press('Out: 2');
    expect(getRowNames()).toEqual(['Café', 'Scone']);
    await fill(/^Search/, 'cafe');
    await waitFor(() => expect(getRowNames()).toEqual(['Café']));
  });

  it('flags a negative stock', async () => {
    const shop = await createShop();
    await shop.addProduct({ stock: -1 });

    await launchApp(shop);

    expect(await screen.findByText('Check stock')).toBeVisible();
  });
});

describe('taxes on a product', () => {
  it('check 2: a default tax is ticked on a new product', async () => {
    const shop = await createShop();
    await shop.addTax({ name: 'VAT', isDefault: true });
    await shop.addTax({ name: 'Sugar Tax' });
    await launchApp(shop);

    await press('Add manually');

    expect(await screen.findByRole('checkbox', { name: 'VAT' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Sugar Tax' })).not.toBeChecked();
  });

  it('check 3: a tax that is switched off is not listed', async () => {
    const shop = await createShop();
    const vat = await shop.addTax({ name: 'VAT' });
    await shop.addTax({ name: 'Sugar Tax' });
    await shop.addProduct({ taxIds: [vat.id] });
    await launchApp(shop);
    await openTab('Profile');
    await press('Taxes');
    await press(/VAT/, 'switch');
    await screen.findByRole('switch', { name: /VAT/, checked: false });
    await goBack();
    await openTab('Inventory');

    await openEditForm();

    expect(screen.getByRole('checkbox', { name: 'Sugar Tax' })).toBeVisible();
    await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'VAT' })).toBeNull());
  });

  it('check 4: 12.00 with VAT 20% splits into 10.00 and 2.00', async () => {
    const shop = await createShop();
    await shop.addTax({ name: 'VAT', ratePct: 20, isDefault: true });
    await launchApp(shop);
    await fillNewProduct();
    await fill('Selling price', '12.00');
    await screen.findByRole('checkbox', { name: 'VAT' });

    await press('Save');

    expect(await screen.findByLabelText('VAT 20% $2.00')).toBeVisible();
    expect(screen.getByLabelText('Net price $10.00')).toBeVisible();
    expect(screen.getByLabelText('Tax included $2.00')).toBeVisible();
    expect(screen.getByLabelText('Selling price $12.00')).toBeVisible();
  });

  it('check 5: an active tax that is not ticked is listed as exempt', async () => {
    const shop = await createShop();
    await shop.addTax({ name: 'VAT' });
    await shop.addTax({ name: 'Sugar Tax' });
    await launchApp(shop);
    await fillNewProduct();

    await press('VAT', 'checkbox');
    await press('Save');

    expect(await screen.findByText('Exempt from: Sugar Tax')).toBeVisible();
  });

  it('keeps an inactive tax through an edit', async () => {
    const shop = await createShop();
    const inactiveTax = await shop.addTax({ name: 'Levy', isActive: false, createdAt: 1 });
    const vat = await shop.addTax({ name: 'VAT' });
    await shop.addProduct({ taxIds: [inactiveTax.id] });
    await launchApp(shop);
    await openEditForm();

    await press('VAT', 'checkbox');
    await press('Save');

    await expectSavedProduct(shop, { taxIds: [inactiveTax.id, vat.id] });
  });
});

describe('the product form', () => {
  it('check 12: an offline price edit is saved locally and syncs later', async () => {
    const shop = await createShop();
    await shop.addProduct({ priceMinor: 1200 });
    const app = await launchApp(shop);
    await openEditForm();
    await app.setOnline(false);

    await fill('Selling price', '13.50');
    await press('Save');
    await screen.findByText('Waiting to sync');
    await app.restart();

    await screen.findByRole('button', { name: /^Coffee, \$13\.50, .*Waiting to sync/ });
    await expectSavedProduct(shop, { priceMinor: 1200 });
    await app.setOnline(true);
    await expectSavedProduct(shop, { priceMinor: 1350 });
  });

  it('does not undo a sale that another device made during the edit', async () => {
    const shop = await createShop();
    const { id: productId } = await shop.addProduct({ stock: 2 });
    await launchApp(shop);
    await openEditForm();
    const line = { productId, nameSnapshot: 'Coffee', unitPriceMinor: 1, qty: 1, taxSnapshot: [] };
    const sale = { ...shop.buildOrder([line]), tenderedMinor: 1, paidAt: Date.now() };
    await shop.call('recordCashSale', sale);
    await screen.findAllByText('1 left', { includeHiddenElements: true });

    await fill('Selling price', '13');
    await press('Save');

    await expectSavedProduct(shop, { priceMinor: 1300, stock: 1 });
  });

  it('saves the library photo, a scanned barcode and a new category', async () => {
    const shop = await createShop();
    const app = await launchApp(shop);
    await fillNewProduct();

    await press('Add photo');
    await pickOption('Category', ' new');
    await fill('New category', 'Drinks');
    await press('Scan barcode');
    await screen.findByTestId('camera');
    act(() => fakeCamera.emitBarcode('711719814153'));
    await press('Save');

    const [photoPath] = await app.services.photos.listPhotoPaths(shop.uid);
    await expectSavedProduct(shop, { photoPath, category: 'Drinks', barcode: '711719814153' });
  });

  it('refuses a SKU that differs from another only in case', async () => {
    const shop = await createShop();
    await shop.addProduct({ sku: 'ab-1' });
    await launchApp(shop);
    await screen.findByText('Coffee');
    await fillNewProduct();

    await fill('SKU', 'AB-1 ');
    await press('Save');

    const skuField = await screen.findByHintText('Another product already has this SKU.');
    expect(skuField).toHaveAccessibleName('SKU');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  });

  it('accepts the SKU of a deleted product', async () => {
    const shop = await createShop();
    await shop.addProduct({ sku: 'AB-1' });
    await launchApp(shop);
    await openEditForm();
    await press('Delete product');
    await answerConfirmation('Delete');
    await fillNewProduct('Tea');

    await fill('SKU', 'AB-1');
    await press('Save');

    await expectSavedProduct(shop, { name: 'Tea', sku: 'AB-1' });
  });

  it('offers to save a product as new if another device deleted it', async () => {
    const shop = await createShop();
    const { id, ownerId } = await shop.addProduct();
    await launchApp(shop);
    await openEditForm();
    const tombstone = { id, ownerId, isDeleted: true, updatedAt: Date.now(), syncedAt: new Date() };
    await shop.db.doc(`products/${id}`).set(tombstone);
    await screen.findByText('No products yet', { includeHiddenElements: true });

    await fill('Name', 'Espresso');
    await press('Save');
    await answerConfirmation('Save as new');

    expect(await screen.findByRole('heading', { name: 'Espresso' })).toBeVisible();
  });

  it('deletes the photo of a discarded form', async () => {
    const shop = await createShop();
    const app = await launchApp(shop);
    await press('Add manually');
    await press('Add photo');
    await screen.findByRole('button', { name: 'Remove photo' });

    await goBack();
    await answerConfirmation('Discard');

    await waitFor(async () =>
      expect(await app.services.photos.listPhotoPaths(shop.uid)).toEqual([]),
    );
  });
});
