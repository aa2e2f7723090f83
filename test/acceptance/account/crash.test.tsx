import { screen } from '@testing-library/react-native';

import { createMemoryPhotoStore } from '../../fakes/createMemoryPhotoStore';
import { createShop, launchApp, openTab, press } from '../../support/acceptance';

it('keeps the cart through a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const shop = await createShop();
  await shop.addProduct({ name: 'Coffee', priceMinor: 1200 });
  const getPhotoUri = jest.fn(() => {
    throw new Error('render error');
  });
  await launchApp(shop, { photos: { ...createMemoryPhotoStore(), getPhotoUri } });
  await openTab('Checkout');
  await press('Add Coffee');
  await shop.addProduct({ name: 'Tea', photoPath: 'tea.jpg' });
  await screen.findByText('Something went wrong');
  getPhotoUri.mockImplementation(() => 'file:///tea.jpg');

  await press('Reopen Snaptill');
  await openTab('Checkout');

  expect(await screen.findByLabelText('Total $12.00')).toBeVisible();
});
