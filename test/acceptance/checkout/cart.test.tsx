import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as TextModule from '../../../src/components/ui/Text';
import { createShop, fill, launchApp, openTab, press } from '../../support/acceptance';
import { pressAll } from '../../support/checkout/checkoutActions';
import { fakeCamera } from '../../support/native/mocks/expoCamera';

const UPC_A_CODE = '711719814153';
const UNKNOWN_CODE = '4006381333931';

// Every visible string passes through `Text`, so its calls show what a change re-renders.
jest.mock('../../../src/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../../src/components/ui/Text').Text),
}));

async function launchShop() {
  const shop = await createShop();
  const vat = await shop.addTax({ isDefault: true });
  await Promise.all([
    shop.addProduct({ name: 'Coffee', priceMinor: 1200, taxIds: [vat.id], barcode: UPC_A_CODE }),
    shop.addProduct({ name: 'Bread', priceMinor: 500, category: 'Bakery' }),
  ]);
  const app = await launchApp(shop);
  await openTab('Checkout');
  await screen.findByRole('button', { name: 'Add Coffee' });
  return app;
}

async function openPicker() {
  await press('Search products');
  return within(await screen.findByTestId('product-picker'));
}

async function submitSearch(text: string) {
  const field = await screen.findByLabelText('Name, SKU or barcode');
  await act(async () => void fireEvent(field, 'submitEditing', { nativeEvent: { text } }));
}

async function scanBarcode(code: string) {
  await screen.findByTestId('camera');
  await act(async () => fakeCamera.emitBarcode(code));
}

/** Returns how often each string is rendered during `action`. */
function countRenderedTexts(action: () => void) {
  const renderText = jest.mocked(TextModule.Text).mockClear();
  act(action);
  const renderCounts: Record<string, number> = {};
  for (const [{ children }] of renderText.mock.calls) {
    renderCounts[String(children)] = (renderCounts[String(children)] ?? 0) + 1;
  }
  return renderCounts;
}

describe('cart', () => {
  it('check 6: shows the total, each tax and the subtotal', async () => {
    await launchShop();

    await pressAll('Add Coffee', 'Increase Coffee', 'Add Bread');

    expect(await screen.findByLabelText('VAT $4.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total $29.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subtotal (excl. tax) $25.00')).toBeOnTheScreen();
  });

  it('has the same lines and total after a restart', async () => {
    const app = await launchShop();
    await pressAll('Add Coffee', 'Add Coffee', 'Add Bread');

    await app.restart();
    await openTab('Checkout');

    expect(await screen.findByLabelText('Quantity of Coffee: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total $29.00')).toBeOnTheScreen();
  });

  it('takes a typed quantity after refusing one out of range', async () => {
    await launchShop();
    await pressAll('Add Bread', 'Quantity of Bread: 1');
    await fill('Quantity', '10000');
    await press('Save');
    expect(screen.getByText('Enter a quantity between 1 and 9,999.')).toBeOnTheScreen();

    await fill('Quantity', '12');
    await press('Save');

    expect(screen.getByLabelText('Total $60.00')).toBeOnTheScreen();
  });

  it('undoes clearing', async () => {
    await launchShop();
    await pressAll('Add Coffee', 'Add Bread', 'Clear cart');
    await screen.findByText('Add products to start a sale');

    await press('Undo');

    expect(screen.getByLabelText('Total $17.00')).toBeOnTheScreen();
  });

  it('adds a custom amount with its note and the default tax', async () => {
    await launchShop();
    await pressAll('Custom amount', 'Add to cart');
    expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();

    await fill('Note', 'Delivery');
    await pressAll('6', '00', 'Add to cart');

    expect(await screen.findByLabelText('Quantity of Delivery: 1')).toBeOnTheScreen();
    expect(await screen.findByLabelText('VAT $1.00')).toBeOnTheScreen();
  });

  it('filters the picker by category', async () => {
    await launchShop();
    const picker = await openPicker();

    await press('Bakery');

    expect(picker.getByRole('button', { name: 'Add Bread' })).toBeOnTheScreen();
    expect(picker.queryByRole('button', { name: 'Add Coffee' })).toBeNull();
  });
});

describe('renders', () => {
  it('a quantity change re-renders only its row and tile, the totals and the badge', async () => {
    await launchShop();
    await pressAll('Add Coffee', 'Add Bread');
    const increaseButton = screen.getByRole('button', { name: 'Increase Bread' });

    const renderCounts = countRenderedTexts(() => fireEvent.press(increaseButton));

    const rowAndTile = { Bread: 2, B: 2, 2: 2, '$5.00': 1, '$5.00 each': 1, '$10.00': 1 };
    const summary = { 'Subtotal (excl. tax)': 1, '$20.00': 1, VAT: 1, '$2.00': 1, Total: 1 };
    const totals = { ...summary, '$22.00': 2, '3 items': 1, Review: 1 };
    const badgeAndTab = { 3: 1, Checkout: 1 };
    expect(renderCounts).toEqual({ ...rowAndTile, ...totals, ...badgeAndTab });
  });

  it("adding from the picker re-renders no other product's tile or row", async () => {
    await launchShop();
    await press('Add Coffee');
    const tile = await (await openPicker()).findByRole('button', { name: 'Add Bread' });

    const renderCounts = countRenderedTexts(() => fireEvent.press(tile));

    // The tile in the picker, the tile on the Checkout tab and the new row.
    expect(renderCounts.Bread).toBe(3);
    expect(renderCounts.Coffee).toBeUndefined();
  });
});

describe('barcodes', () => {
  it('adds a code that is held in view once, offline and in its EAN-13 form', async () => {
    const app = await launchShop();
    await app.setOnline(false);
    await press('Scan barcodes');
    await screen.findByTestId('camera');

    act(() => [1, 2, 3].forEach(() => fakeCamera.emitBarcode(`0${UPC_A_CODE}`)));

    expect(screen.getByRole('button', { name: 'Review' })).toHaveAccessibilityValue({
      text: '1 item, $12.00',
    });
  });

  it('creates the product for an unknown code, then adds it to the cart', async () => {
    await launchShop();
    await press('Scan barcodes');
    await scanBarcode(UNKNOWN_CODE);

    await press('Create product');
    await fill('Name', 'Pen');
    await fill(/^Selling price/, '2.50');
    await press(/^Save/);

    expect(await screen.findByLabelText('Quantity of Pen: 1')).toBeOnTheScreen();
  });

  it('adds the product whose code is entered in search', async () => {
    await launchShop();
    const picker = await openPicker();

    await submitSearch(UPC_A_CODE);

    expect(picker.getByRole('button', { name: 'Review' })).toHaveAccessibilityValue({
      text: '1 item, $12.00',
    });
  });

  it('offers to create the product for an unknown code entered in search', async () => {
    await launchShop();
    await openPicker();

    await submitSearch(UNKNOWN_CODE);
    await press('Create product');

    expect(await screen.findByDisplayValue(UNKNOWN_CODE)).toBeOnTheScreen();
  });
});
