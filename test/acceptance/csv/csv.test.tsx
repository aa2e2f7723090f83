import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { getDeviceDate, getPeriodRange } from '../../../src/stores/csv/exportPeriods';
import {
  createShop,
  fill,
  goBack,
  launchApp,
  openTab,
  pickOption,
  press,
} from '../../support/acceptance';

async function openFromProfile(shop, buttonName) {
  const app = await launchApp(shop);
  await openTab('Profile');
  await press(buttonName);
  return app;
}

async function chooseFile(app, content, name = 'stock.csv') {
  const bytes = Buffer.from(content);
  app.services.csvFiles.pickFile.mockResolvedValueOnce({
    name,
    byteCount: bytes.length,
    readBytes: async () => new Uint8Array(bytes),
  });
  await press('Choose file');
}

async function previewFile(shop, text) {
  const app = await openFromProfile(shop, 'Import products');
  await chooseFile(app, text);
  await press('Preview import');
  await screen.findByText('Prices are taken to include tax');
  return app;
}

async function confirmImport() {
  await press(/^Import \d+ products?$/);
  await screen.findByText('Import complete');
}

async function getSharedFile({ services: { csvFiles } }) {
  await waitFor(() => expect(csvFiles.shareFile).toHaveBeenCalled());
  const [fileName, text] = csvFiles.shareFile.mock.lastCall;
  return { fileName, text };
}

describe('import', () => {
  it('fills an empty inventory', async () => {
    const shop = await createShop();
    const vat = await shop.addTax({ isDefault: true });
    const app = await launchApp(shop);

    await press('Import from a spreadsheet');
    await chooseFile(app, 'Name,Price,SKU,Stock\nPlum Jam,4.25,007,9');
    await press('Preview import');
    await confirmImport();
    await press('View products');

    expect(await screen.findByText('Plum Jam')).toBeVisible();
    expect(await shop.readDocuments('products')).toMatchObject([
      { name: 'Plum Jam', priceMinor: 425, sku: '007', stock: 9, taxIds: [vat.id] },
    ]);
  });

  it('previews new, updated and rejected rows without writing', async () => {
    const shop = await createShop();
    await shop.addProduct({ name: 'Coffee', sku: 'C-1', priceMinor: 1200 });

    await previewFile(shop, 'Name,Price,SKU\nCoffee,13,C-1\nTea,2,\nHamper,Variable,');

    expect(await screen.findByText('Row 4')).toBeVisible();
    expect(screen.getByText(/no fixed price/)).toBeVisible();
    expect(screen.getByRole('tab', { name: 'New 1' })).toBeVisible();
    await press('Updated 1', 'tab');
    expect(await screen.findByText('Price: $12.00 → $13.00')).toBeVisible();
    expect(await shop.readDocuments('products')).toMatchObject([{ priceMinor: 1200 }]);
  });

  it("applies a file's tax once the seller adds it", async () => {
    await previewFile(await createShop(), 'Name,Price,Tax - GST (5%)\nTea,2,Y\nBread,3,N');

    await press('Add tax');
    await fill('Name', 'GST');
    await fill(/^Rate/, '5');
    await press(/^Save/);

    expect(await screen.findByLabelText('GST 5% 1 product')).toBeVisible();
    expect(screen.getByLabelText('No tax 1 product')).toBeVisible();
  });

  it('reads the columns and the number format that the seller chose', async () => {
    const app = await openFromProfile(await createShop(), 'Import products');
    await chooseFile(app, 'Artikel;Preis\nSofa;1.250');
    expect(await screen.findByRole('button', { name: 'Preview import' })).toBeDisabled();

    await pickOption('Name', '0');
    await pickOption('Price', '1');
    await pickOption('Number format', ',');
    await press('Preview import');

    expect(await screen.findByText('$1,250.00')).toBeVisible();
  });

  it('has nothing to import from the same file again', async () => {
    const text = 'Name,Price,Stock\nTea,2,5\nJam,3,';
    const app = await previewFile(await createShop(), text);
    await confirmImport();

    await press('Import another file');
    await chooseFile(app, text);
    await press('Preview import');

    expect(await screen.findByRole('tab', { name: 'Unchanged 2' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('refuses a file that is not UTF-8, with the remedy', async () => {
    const app = await openFromProfile(await createShop(), 'Import products');

    await chooseFile(app, Buffer.from('Name,Price\nCafé,2', 'latin1'));

    expect(await screen.findByText(/isn't UTF-8.*save it as “CSV UTF-8”/)).toBeVisible();
  });

  it('goes back one step at a time', async () => {
    await previewFile(await createShop(), 'Name,Price\nTea,2');

    await goBack();
    expect(await screen.findByLabelText('Step 2 of 3: Columns')).toBeVisible();
    await goBack();
    expect(await screen.findByLabelText('Step 1 of 3: File')).toBeVisible();
    await goBack();
    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeVisible();
  });

  it('delivers an offline import after a restart', async () => {
    const shop = await createShop();
    const app = await previewFile(shop, 'Name,Price\nTea,2\nJam,3');
    await app.setOnline(false);
    await confirmImport();

    await app.restart();
    await screen.findByText('Jam');
    await app.setOnline(true);

    await waitFor(async () => expect(await shop.readDocuments('products')).toHaveLength(2));
  });

  it('shares the rejected rows', async () => {
    const app = await previewFile(await createShop(), 'Name,Price\nTea,2\nJam,-3');

    await press('Share list');

    expect((await getSharedFile(app)).text).toMatch(/\n3,Jam,The price “-3” is negative/);
  });
});

describe('export', () => {
  it('shares products as a file that imports back unchanged', async () => {
    const shop = await createShop();
    const vat = await shop.addTax();
    await shop.addProduct({ name: '=1+1', barcode: '0036000291452', taxIds: [vat.id] });
    const app = await openFromProfile(shop, 'Export');

    await press('Export 1 product');
    const { text } = await getSharedFile(app);
    await goBack();
    await press('Import products');
    await chooseFile(app, text);
    await press('Preview import');

    expect(await screen.findByRole('tab', { name: 'Unchanged 1' })).toBeVisible();
  });

  it("shares the chosen period's sales and refunds", async () => {
    const shop = await createShop();
    const { id: taxId, name, ratePct } = await shop.addTax();
    const line = { nameSnapshot: 'Tea', unitPriceMinor: 1200, qty: 2 };
    const utcOffsetMinutes = -new Date().getTimezoneOffset();
    const recordSale = (paidAt) =>
      shop.call('recordCashSale', {
        ...shop.buildOrder([{ ...line, taxSnapshot: [{ taxId, name, ratePct }] }]),
        utcOffsetMinutes,
        tenderedMinor: 2400,
        paidAt,
      });
    await recordSale(Date.UTC(2020, 0, 15));
    const sale = await recordSale(Date.now());
    await shop.call('refundSale', {
      transactionId: sale.id,
      refundId: randomUUID(),
      selections: [{ lineIndex: 0, qty: 1 }],
      restock: false,
      utcOffsetMinutes,
    });
    const app = await openFromProfile(shop, 'Export');

    await pickOption('Period', 'thisYear');
    await press('Export sales');

    const { fileName, text } = await getSharedFile(app);
    const today = getDeviceDate(Date.now());
    expect(fileName).toBe(`sales-${today.slice(0, 4)}-01-01-to-${today}.csv`);
    expect(text.trim().split('\r\n')).toEqual([
      expect.stringContaining('Net,Tax - VAT,Total tax,Total'),
      expect.stringContaining('Sale,2,Cash,USD,20.00,4.00,4.00,24.00'),
      expect.stringContaining('Refund,2,Cash,USD,-10.00,-2.00,-2.00,-12.00'),
    ]);
  });

  it('says so when the period has no sales', async () => {
    const app = await openFromProfile(await createShop(), 'Export');

    await press('Export sales');

    expect(await screen.findByText('No sales in this period')).toBeVisible();
    expect(app.services.csvFiles.shareFile).not.toHaveBeenCalled();
  });

  it('refuses dates in the wrong order', async () => {
    await openFromProfile(await createShop(), 'Export');

    await pickOption('Period', 'custom');
    await pickOption('To month', getPeriodRange('lastYear', Date.now()).fromLocalDate);

    expect(await screen.findByText(/first date is after the last/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export sales' })).toBeDisabled();
  });

  it('needs a connection for sales', async () => {
    const app = await openFromProfile(await createShop(), 'Export');

    await app.setOnline(false);

    expect(await screen.findByText(/export sales when you're back online/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export sales' })).toBeDisabled();
  });
});
