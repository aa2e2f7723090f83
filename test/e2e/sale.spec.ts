import { currentStack } from '../../dev/stack/currentStack';
import { expect, getButton, getTab, test } from './support/fixtures';
import { signInThroughPage } from './support/signInThroughPage';

test('a new seller takes a card payment and finds it in Sales', async ({ page, context }) => {
  const press = (name: string | RegExp) => getButton(page, name).click();
  const fill = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  const getText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();

  await test.step('sign in', () => signInThroughPage(page));

  await test.step('add a default tax', async () => {
    await getTab(page, 'Profile').click();
    await press('Taxes');
    await press('Add tax');
    await fill('Name', 'VAT');
    await fill('Rate', '20');
    await page.getByRole('switch', { name: 'Default' }).check();
    await press('Save');
    await expect(getButton(page, 'Edit VAT')).toBeVisible();
    await press('Back');
  });

  await test.step('pair the terminal', async () => {
    await press('Terminals');
    await press('Pair Counter terminal');
    await expect(getText('Paired terminal')).toBeVisible();
    await press('Back');
  });

  await test.step('add a product', async () => {
    await getTab(page, 'Inventory').click();
    await press('Add manually');
    await fill('Name', 'Mug');
    await fill('Selling price', '12.00');
    await fill('Stock', '5');
    await press('Save');
    await expect(getButton(page, 'Edit')).toBeVisible();
    await press('Back');
  });

  await test.step('collect the payment', async () => {
    await getTab(page, 'Checkout').click();
    await press('Add Mug');
    await press('Increase Mug');
    await press('Review');
    await press('Collect payment');
    await expect(getText('Waiting for card')).toBeVisible();
  });

  await test.step('approve it on the terminal', async () => {
    const devPage = await context.newPage();
    await devPage.goto(currentStack.urls.devServer);
    await expect(devPage.getByText('$24.00').first()).toBeVisible();
    await getButton(devPage, 'Approve').click();
    await page.bringToFront();
  });

  await test.step('read the receipt', async () => {
    await expect(getButton(page, 'New sale')).toBeVisible();
    await expect(getText(/^[0-9A-F]{12}$/), 'payment reference').toBeVisible();
    await expect(getText(/\$4\.00$/), 'VAT').toBeVisible();
    await press('New sale');
  });

  await getTab(page, 'Sales').click();
  await expect(getButton(page, /^2 × Mug, .*24\.00, Paid, Card/)).toBeVisible();
  await getTab(page, 'Inventory').click();
  await expect(getButton(page, /^Mug, .*3 left/)).toBeVisible();
});
