import { screen, waitFor, within } from '@testing-library/react-native';

import { AppError } from '../../../src/services/AppError';
import { createMemoryPhotoStore } from '../../fakes/createMemoryPhotoStore';
import {
  answerConfirmation,
  buildCredential,
  createShop,
  fakeTerminal,
  fill,
  goBack,
  launchApp,
  openTab,
  pickOption,
  press,
} from '../../support/acceptance';

const LINE = { nameSnapshot: 'Coffee', unitPriceMinor: 1200, qty: 1, taxSnapshot: [] };

async function openFromProfile(shop, buttonName, services?) {
  const app = await launchApp(shop, services);
  await openTab('Profile');
  await press(buttonName);
  return app;
}

describe('sign-in', () => {
  it('creates the profile on first use', async () => {
    await launchApp();

    await press('Continue');
    await openTab('Profile');

    expect(await screen.findByText('Test Seller')).toBeVisible();
  });

  it('signs in on Retry after the service failed', async () => {
    const requestCredential = jest
      .fn()
      .mockRejectedValueOnce(new AppError('sign_in_failed', 'test'))
      .mockResolvedValue(buildCredential());
    await launchApp(undefined, { signInProvider: { requestCredential } });
    await press('Continue');
    await screen.findByText(/couldn't sign you in/);

    await press('Retry');

    expect(await screen.findByRole('tab', { name: 'Inventory' })).toBeVisible();
  });

  it("shows the next seller none of the last one's data", async () => {
    const shop = await createShop();
    await shop.addProduct({ name: 'Coffee' });
    await launchApp(shop);
    await screen.findByText('Coffee');
    await openTab('Profile');
    await press('Sign out');
    await answerConfirmation('Sign out');

    await press('Continue');

    expect(await screen.findByText('No products yet')).toBeVisible();
  });
});

describe('profile', () => {
  it('shows a saved business name', async () => {
    await openFromProfile(await createShop(), 'Edit profile');

    await fill('Business name', 'Corner Bakery');
    await press('Save');

    expect(await screen.findByText('Corner Bakery')).toBeVisible();
  });

  it('changes the currency after a confirmation', async () => {
    await openFromProfile(await createShop(), 'Edit profile');

    await pickOption('Currency', 'EUR');
    await press('Save');
    await answerConfirmation('Change currency');

    expect(await screen.findByLabelText('Currency Euro (EUR)')).toBeVisible();
  });

  it('refuses a currency with other decimals while products exist', async () => {
    const shop = await createShop();
    await shop.addProduct({ name: 'Coffee' });
    await openFromProfile(shop, 'Edit profile');
    await screen.findByText('Coffee', { includeHiddenElements: true });

    await pickOption('Currency', 'JPY');
    await press('Save');

    expect(await screen.findByText(/different number of decimals/)).toBeVisible();
  });

  it('keeps typed text when going back is not confirmed', async () => {
    await openFromProfile(await createShop(), 'Edit profile');
    await fill('Business name', 'Corner Bakery');

    await goBack();
    await answerConfirmation('Keep editing');

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Corner Bakery');
  });
});

describe('taxes', () => {
  it('lists an added tax with its rate', async () => {
    await openFromProfile(await createShop(), 'Taxes');
    await screen.findByText('No taxes — prices carry no tax');

    await press('Add tax');
    await fill('Name', 'QST');
    await fill('Rate', '9,975');
    await press('Save');

    expect(await screen.findByText('9.975%')).toBeVisible();
  });

  it('refuses a rate above 100', async () => {
    await openFromProfile(await createShop(), 'Taxes');

    await press('Add tax');
    await fill('Rate', '101');
    await press('Save');

    expect(await screen.findByText('Enter a rate between 0 and 100.')).toBeVisible();
  });

  it('refuses a name that differs only in letter case', async () => {
    const shop = await createShop();
    await shop.addTax({ name: 'VAT' });
    await openFromProfile(shop, 'Taxes');

    await press('Add tax');
    await fill('Name', 'vat');
    await fill('Rate', '5');
    await press('Save');

    expect(await screen.findByText('You already have a tax with this name.')).toBeVisible();
  });

  it('deletes an unused tax', async () => {
    const shop = await createShop();
    await shop.addTax({ name: 'VAT' });
    await openFromProfile(shop, 'Taxes');

    await press('Edit VAT');
    await press('Delete tax');
    await answerConfirmation('Delete');

    expect(await screen.findByText('No taxes — prices carry no tax')).toBeVisible();
  });

  it('refuses to delete a tax that a sale references', async () => {
    const shop = await createShop();
    const { id: taxId, name, ratePct } = await shop.addTax({ name: 'VAT' });
    const order = shop.buildOrder([{ ...LINE, taxSnapshot: [{ taxId, name, ratePct }] }]);
    await shop.call('recordCashSale', { ...order, tenderedMinor: 1200, paidAt: Date.now() });
    await openFromProfile(shop, 'Taxes');

    await press('Edit VAT');
    await press('Delete tax');
    await answerConfirmation('Delete');

    expect(await screen.findByText(/on past sales/)).toBeVisible();
  });
});

describe('terminals', () => {
  it('shows a paired terminal as Online', async () => {
    const shop = await createShop();
    await shop.assignTerminal();
    await openFromProfile(shop, 'Terminals');

    await press('Pair Counter terminal');

    expect(within(await screen.findByTestId('paired-terminal')).getByText('Online')).toBeVisible();
  });

  it('offers an unpaired terminal for pairing again', async () => {
    const shop = await createShop();
    await shop.pairTerminal();
    await openFromProfile(shop, 'Terminals');

    await press('Unpair');
    await answerConfirmation('Unpair');

    expect(await screen.findByRole('button', { name: 'Pair Counter terminal' })).toBeVisible();
  });
});

describe('account deletion', () => {
  async function deleteAccount(shop, services?) {
    const app = await openFromProfile(shop, 'Delete account', services);
    await press('Delete account');
    await answerConfirmation('Delete everything');
    return app;
  }

  it('leaves nothing on the device', async () => {
    const shop = await createShop();
    await shop.addProduct();

    const app = await deleteAccount(shop);

    await screen.findByText('Your account was deleted');
    expect((await app.services.storage.getAllKeys()).join()).not.toContain(shop.uid);
  });

  it('resumes at the next launch after an interruption', async () => {
    const deleteAllPhotos = jest.fn().mockRejectedValueOnce(new Error('interrupted'));
    const app = await deleteAccount(await createShop(), {
      photos: { ...createMemoryPhotoStore(), deleteAllPhotos },
    });
    await screen.findByText("Deletion didn't finish");

    await app.restart();

    await screen.findByRole('button', { name: 'Continue' });
    expect(deleteAllPhotos).toHaveBeenCalledTimes(2);
  });

  it('is refused while a payment is unresolved', async () => {
    const shop = await createShop();
    await shop.pairTerminal();
    await fakeTerminal.setBehavior(shop.terminalId, { payment: 'manual' });
    const payment = shop.call('collectPayment', {
      ...shop.buildOrder([LINE]),
      attemptId: 'attempt',
    });
    await waitFor(async () =>
      expect(await fakeTerminal.listOperations(shop.terminalId)).toHaveLength(1),
    );

    await deleteAccount(shop);

    expect(await screen.findByText("Your account wasn't deleted")).toBeVisible();
    await fakeTerminal.pressButton(shop.terminalId, 'decline');
    await payment;
  });
});
